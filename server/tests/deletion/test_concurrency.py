from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import select

from tests.api_user import get_error, require_success
from tests.concurrency import wait_for_lock_waiter
from tests.family.sharing import post_invite
from tests.passkeys.authenticator import Authenticator, fetch_creation_options, post_passkey
from tests.pin.test_service import FIRST_PIN, reset_pin
from twoshores.auth.sessions import create_session
from twoshores.auth.users import lock_user
from twoshores.extensions import db
from twoshores.passkeys.models import Passkey

# Each function returns the request, ready to be sent.
REQUESTS = {
    "save": lambda user: partial(user.put, "payees", name="Kiosk"),
    "invite": lambda user: partial(post_invite, user, "viewer@example.com"),
    "pin reset": lambda user: partial(reset_pin, user, FIRST_PIN),
    "passkey options": lambda user: partial(user.client.post, "/passkeys/options"),
    "passkey": lambda user: partial(
        user.client.post,
        "/passkeys",
        json=Authenticator().create_registration(fetch_creation_options(user)),
    ),
}


@pytest.mark.parametrize("name", REQUESTS)
def test_request_during_the_deletion_of_its_user_is_unauthorized(app, owner, name):
    send_request = REQUESTS[name](owner)

    with ThreadPoolExecutor(1) as executor, app.app_context():
        db.session.delete(lock_user(UUID(owner.uid)))
        db.session.flush()
        request = executor.submit(send_request)
        wait_for_lock_waiter(app)
        db.session.commit()

    assert get_error(request.result()) == (401, "account_deleted", None)


def test_deletion_during_a_passkey_sign_in_does_not_deadlock(app, owner):
    require_success(post_passkey(owner, Authenticator()))

    with ThreadPoolExecutor(1) as executor, app.app_context():
        db.session.execute(select(Passkey).with_for_update())
        deletion = executor.submit(owner.client.delete, "/account")
        wait_for_lock_waiter(app)
        create_session(UUID(owner.uid), "Tablet", "Two Shores")

    assert deletion.result().status_code == 204
