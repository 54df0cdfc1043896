import pytest

from tests.api_user import ApiUser
from tests.family.sharing import create_active_link
from twoshores.family import signals


@pytest.fixture
def viewer(app):
    """A signed-in user without a profile."""
    return ApiUser.create(app, "viewer@example.com")


@pytest.fixture
def active_link(owner, viewer):
    return create_active_link(owner, viewer)


@pytest.fixture
def shared_account(owner, active_link):
    return owner.create_account(name="Household", shared=True)


@pytest.fixture
def signalled_uids(monkeypatch):
    """The uid of each user to whom sharedChanged was sent."""
    uids = []
    monkeypatch.setattr(signals, "notify_user", lambda uid, _event: uids.append(str(uid)))
    return uids
