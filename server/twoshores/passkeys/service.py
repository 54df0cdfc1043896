from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from webauthn.helpers import base64url_to_bytes, options_to_json_dict
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from twoshores.auth.ownership import find_owned_row
from twoshores.auth.rate_limits import count_client_request
from twoshores.auth.sessions import ActiveSession
from twoshores.auth.users import lock_user
from twoshores.clock import get_current_time
from twoshores.errors import ConflictError, ErrorCode, InvalidFieldError
from twoshores.extensions import db
from twoshores.passkeys import schemas
from twoshores.passkeys.challenges import CHALLENGE_LIFETIME, consume_challenge, create_challenge
from twoshores.passkeys.models import Passkey
from twoshores.passkeys.relying_party import RP_NAME, get_allowed_origins, get_rp_id

MAX_HOURLY_CHALLENGES_PER_CLIENT = 120
MAX_CREDENTIAL_ID_BYTES = 1023
TIMEOUT_MS = int(CHALLENGE_LIFETIME.total_seconds() * 1000)


def begin_registration(owner_uid: UUID, client_ip: str) -> schemas.PasskeyCreationOptions:
    count_client_request("passkey-registration", client_ip, MAX_HOURLY_CHALLENGES_PER_CLIENT)
    email = lock_user(owner_uid).email
    options = webauthn.generate_registration_options(
        rp_id=get_rp_id(),
        rp_name=RP_NAME,
        user_id=owner_uid.bytes,
        user_name=email,
        challenge=create_challenge(owner_uid),
        timeout=TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(passkey.credential_id)
            for passkey in list_passkeys(owner_uid)
        ],
    )
    return schemas.PasskeyCreationOptions.model_validate(options_to_json_dict(options))


def register_passkey(session: ActiveSession, registration: schemas.PasskeyRegistration) -> Passkey:
    lock_user(session.owner_uid)
    with refuse_invalid_credential("response"):
        verified = webauthn.verify_registration_response(
            credential=build_credential(registration),
            expected_challenge=consume_challenge(registration.response, session.owner_uid),
            expected_rp_id=get_rp_id(),
            expected_origin=get_allowed_origins(),
            require_user_verification=True,
        )
        if len(verified.credential_id) > MAX_CREDENTIAL_ID_BYTES:
            raise ValueError(f"The credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    # The commit of consume_challenge released the lock.
    lock_user(session.owner_uid)
    passkey = db.session.scalar(
        insert(Passkey)
        .values(
            owner_uid=session.owner_uid,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            device_name=session.device_name,
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    if passkey is None:
        raise ConflictError(ErrorCode.PASSKEY_EXISTS, "The credential is already registered", "id")
    db.session.commit()
    return passkey


def begin_sign_in(client_ip: str) -> schemas.PasskeyRequestOptions:
    count_client_request("passkey-sign-in", client_ip, MAX_HOURLY_CHALLENGES_PER_CLIENT)
    options = webauthn.generate_authentication_options(
        rp_id=get_rp_id(),
        challenge=create_challenge(None),
        timeout=TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return schemas.PasskeyRequestOptions.model_validate(options_to_json_dict(options))


def verify_assertion(assertion: schemas.PasskeyAssertion) -> UUID:
    """Return the uid of the passkey's owner. The caller commits the new sign count."""
    with refuse_invalid_credential("passkey"):
        challenge = consume_challenge(assertion.response, None)
        passkey = lock_passkey(assertion)
        verified = webauthn.verify_authentication_response(
            credential=build_credential(assertion),
            expected_challenge=challenge,
            expected_rp_id=get_rp_id(),
            expected_origin=get_allowed_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_current_time()
    return passkey.owner_uid


def lock_passkey(assertion: schemas.PasskeyAssertion) -> Passkey:
    has_credential_id = Passkey.credential_id == base64url_to_bytes(assertion.id)
    passkey = db.session.scalar(select(Passkey).where(has_credential_id).with_for_update())
    if passkey is None:
        raise ValueError("The credential is not registered")
    user_handle = assertion.response.user_handle
    if user_handle and base64url_to_bytes(user_handle) != passkey.owner_uid.bytes:
        raise ValueError("userHandle is not the owner of the credential")
    return passkey


def list_passkeys(owner_uid: UUID) -> Sequence[Passkey]:
    query = select(Passkey).where(Passkey.owner_uid == owner_uid).order_by(Passkey.created_at)
    return db.session.scalars(query).all()


def delete_passkey(owner_uid: UUID, passkey_id: UUID) -> None:
    """Deleting a missing passkey succeeds."""
    if find_owned_row(owner_uid, Passkey, passkey_id):
        db.session.execute(delete(Passkey).where(Passkey.id == passkey_id))
        db.session.commit()


def build_credential(
    credential: schemas.PasskeyRegistration | schemas.PasskeyAssertion,
) -> dict[str, Any]:
    """Add the two fields that webauthn requires and react-native-passkey may omit."""
    return {**credential.model_dump(by_alias=True), "rawId": credential.id, "type": "public-key"}


@contextmanager
def refuse_invalid_credential(attribute: str) -> Iterator[None]:
    try:
        yield
    # Malformed base64 or key data raises ValueError or TypeError; deep JSON, RecursionError.
    except (WebAuthnException, ValueError, TypeError, RecursionError) as error:
        raise InvalidFieldError(attribute, ascii(error), ErrorCode.INVALID_PASSKEY) from None
