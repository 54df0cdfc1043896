"""Setting, removing and resetting the PIN. Repeating any of the three changes nothing."""

import hmac
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from twoshores.auth.sessions import ActiveSession
from twoshores.auth.users import lock_user
from twoshores.clock import get_current_time
from twoshores.errors import ApiError, ErrorCode
from twoshores.extensions import db
from twoshores.ledger.models import Account, Profile
from twoshores.ledger.queries import get_profile
from twoshores.mail import send_mail
from twoshores.pin.schemas import NewPin, PinInput
from twoshores.sync.changes import ChangeSet, begin_changes

FRESH_SIGN_IN_WINDOW = timedelta(minutes=5)

RESET_SUBJECT = "Your Two Shores PIN was reset"
RESET_BODY = """\
The PIN for your private space was reset after a new sign-in. Your private accounts stay private.

If this wasn't you, someone else can sign in as you. Change your e-mail password. Then open
Settings in Two Shores, sign out the devices and remove the passkeys you don't know, and reset
your PIN.
"""


def set_pin(owner_uid: UUID, write: PinInput) -> Profile:
    changes = begin_changes(owner_uid)
    profile = get_profile(owner_uid)
    if not has_pin_hash(profile, write.pin_hash):
        require_current_pin(profile, write.current_pin_hash)
        store_pin(changes, profile, write)
    return profile


def remove_pin(owner_uid: UUID, current_pin_hash: str) -> Profile:
    """Remove the PIN, and turn the private accounts into ordinary, unshared ones."""
    changes = begin_changes(owner_uid)
    profile = get_profile(owner_uid)
    require_current_pin(profile, current_pin_hash)
    if profile.pin_hash is not None:
        # The accounts get the lower stamps, so that no sync page leaves one private without a PIN.
        changes.update_where(Account, Account.private.is_(True), private=False)
        profile.pin_hash = profile.pin_salt = profile.pin_length = None
        changes.save(profile)
        changes.commit()
    return profile


def reset_pin(session: ActiveSession, pin: NewPin) -> Profile:
    """Replace a forgotten PIN. The notice goes first, so that no reset happens without one."""
    if get_current_time() - session.created_at > FRESH_SIGN_IN_WINDOW:
        message = f"The session is older than {FRESH_SIGN_IN_WINDOW.total_seconds():.0f} seconds"
        raise ApiError(HTTPStatus.FORBIDDEN, ErrorCode.FRESH_SIGN_IN_REQUIRED, message)
    email = lock_user(session.owner_uid).email
    profile = get_profile(session.owner_uid)
    if has_pin_hash(profile, pin.pin_hash):
        return profile
    db.session.close()
    send_mail(email, RESET_SUBJECT, RESET_BODY)

    changes = begin_changes(session.owner_uid)
    profile = get_profile(session.owner_uid)
    store_pin(changes, profile, pin)
    return profile


def has_pin_hash(profile: Profile, pin_hash: str | None) -> bool:
    return profile.pin_hash is not None and hmac.compare_digest(profile.pin_hash, pin_hash or "")


def require_current_pin(profile: Profile, pin_hash: str | None) -> None:
    if profile.pin_hash is not None and not has_pin_hash(profile, pin_hash):
        message = "currentPinHash is missing or differs from the stored hash"
        raise ApiError(HTTPStatus.FORBIDDEN, ErrorCode.WRONG_PIN, message, "current_pin_hash")


def store_pin(changes: ChangeSet, profile: Profile, pin: NewPin) -> None:
    profile.pin_hash = pin.pin_hash
    profile.pin_salt = pin.pin_salt
    profile.pin_length = pin.pin_length
    changes.save(profile)
    changes.commit()
