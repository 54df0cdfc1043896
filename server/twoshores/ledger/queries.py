"""Queries that the rules of several record types share."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from twoshores.errors import ConflictError, ErrorCode, InvalidFieldError
from twoshores.extensions import db
from twoshores.ledger.models import Profile
from twoshores.sync.models import Record


def has_records(owner_uid: UUID, model: type[Record], *conditions: ColumnElement[bool]) -> bool:
    return bool(
        db.session.scalar(select(exists().where(model.owner_uid == owner_uid, *conditions)))
    )


def get_profile(owner_uid: UUID) -> Profile:
    profile = db.session.get(Profile, owner_uid)
    if profile is None:
        raise ConflictError(ErrorCode.PROFILE_REQUIRED, "PUT /profile must be called first")
    return profile


def require_currency(currency: str, expected_currencies: set[str]) -> None:
    if currency not in expected_currencies:
        message = f"currency is {currency}, expected {' or '.join(sorted(expected_currencies))}"
        raise InvalidFieldError("currency", message, ErrorCode.CURRENCY_MISMATCH)
