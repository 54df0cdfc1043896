import pytest

from tests.api_user import require_success
from tests.passkeys.authenticator import Authenticator, post_passkey


@pytest.fixture
def authenticator():
    return Authenticator()


@pytest.fixture
def passkey(owner, authenticator):
    """The passkey of `authenticator`, registered by `owner`."""
    return require_success(post_passkey(owner, authenticator))
