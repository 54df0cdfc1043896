"""One resource of every kind that a URL path can name."""

from uuid import UUID

from tests.api_user import require_success
from tests.receipts.photos import upload_receipt
from twoshores.extensions import db
from twoshores.passkeys.models import Passkey


def create_resources(app, user, invite_email):
    """Return resources of `user` by the first segment of their URL path."""
    records = user.create_one_record_per_type()
    require_success(upload_receipt(user, records["transactions"]))
    with app.app_context():
        passkey = Passkey(
            owner_uid=UUID(user.uid),
            credential_id=user.uid.encode(),
            public_key=b"unused",
            sign_count=0,
            device_name="Phone",
        )
        db.session.add(passkey)
        db.session.commit()
    return records | {
        "family": require_success(user.client.post("/family/invite", json={"email": invite_email})),
        "passkeys": {"id": str(passkey.id)},
        "sessions": user.client.get("/sessions").json["sessions"][0],
        "shared": {"id": user.uid},
    }


def get_resource(resources, path):
    return resources[path.split("/")[1]]
