import pytest


@pytest.fixture
def transaction(owner):
    return owner.create_transaction(owner.create_account())
