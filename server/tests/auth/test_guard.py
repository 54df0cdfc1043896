from io import BytesIO

from dev.settings import build_settings
from tests.api_user import ApiUser, generate_id, get_error
from twoshores import create_app
from twoshores.extensions import db


def test_no_connection_is_held_while_the_body_arrives(owner):
    checked_out_counts = []

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            checked_out_counts.append(db.engine.pool.checkedout())
            return super().readinto(buffer)

    body = ObservedBody(b'{"name": "Kiosk"}')

    response = owner.client.put(f"/payees/{generate_id()}", input_stream=body)

    assert (response.status_code, set(checked_out_counts)) == (200, {0})


def test_new_secret_key_refuses_a_token_that_was_accepted(database_url, owner):
    owner.sync()
    app = create_app(build_settings(database_url, secret_key="x" * 32))

    response = ApiUser(app, owner.uid, owner.email, owner.token).client.get("/sync")

    assert get_error(response) == (401, "unauthorized", None)
