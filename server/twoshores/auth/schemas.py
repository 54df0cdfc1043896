import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from twoshores.passkeys.schemas import PasskeyAssertion
from twoshores.schemas import ApiSchema, Email, StorableText, Timestamp


def normalize_code(value: object) -> object:
    """Accept a code as it is pasted or typed: in groups, or in the digits of any script."""
    if not isinstance(value, str):
        return value
    characters = "".join(value.replace("-", "").split())
    return "".join(str(unicodedata.decimal(character, character)) for character in characters)


Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code), StorableText]
Label = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=255), StorableText
]


class EmailCodeInput(ApiSchema):
    email: Email


class VerifyInput(ApiSchema):
    """Either `email` and `code`, or `passkey`."""

    email: Email | None = None
    code: Code | None = None
    passkey: PasskeyAssertion | None = None
    device_name: Label
    app_name: Label


class SignInResult(ApiSchema):
    token: str
    uid: UUID
    email: str


class Session(ApiSchema):
    id: UUID
    uid: UUID
    device_name: str
    app_name: str
    last_active_at: Timestamp
    is_current: bool


class SessionList(ApiSchema):
    sessions: list[Session]
