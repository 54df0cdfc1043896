"""Single-use WebAuthn challenges. `owner_uid` is None for a sign-in."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from webauthn.helpers import base64url_to_bytes, generate_challenge, parse_client_data_json

from twoshores.clock import get_current_time
from twoshores.extensions import db
from twoshores.passkeys.models import PasskeyChallenge
from twoshores.passkeys.schemas import AuthenticatorResponse

CHALLENGE_LIFETIME = timedelta(minutes=5)


def create_challenge(owner_uid: UUID | None) -> bytes:
    challenge = generate_challenge()
    db.session.add(PasskeyChallenge(challenge=challenge, owner_uid=owner_uid))
    db.session.commit()
    return challenge


def consume_challenge(response: AuthenticatorResponse, owner_uid: UUID | None) -> bytes:
    """Delete and return the challenge that `response` answers, or raise a ValueError."""
    client_data = parse_client_data_json(base64url_to_bytes(response.client_data_json))
    challenge = db.session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.challenge == client_data.challenge,
            PasskeyChallenge.owner_uid == owner_uid,
            PasskeyChallenge.created_at > get_current_time() - CHALLENGE_LIFETIME,
        )
        .returning(PasskeyChallenge.challenge)
    )
    # The challenge stays consumed if the verification then fails.
    db.session.commit()
    if challenge is None:
        raise ValueError("The challenge is unknown, expired or used")
    return challenge
