import pytest


@pytest.fixture
def account(owner):
    return owner.create_account()


@pytest.fixture
def inr_account(owner):
    return owner.create_account(currency="INR")
