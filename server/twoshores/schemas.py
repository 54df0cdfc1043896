"""The base schema and the field types that all areas share."""

import re
from datetime import UTC, date, datetime, time
from typing import Annotated

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2099, 12, 31)
MIN_TIMESTAMP = datetime.combine(MIN_DATE, time.min, UTC)
MAX_TIMESTAMP = datetime.combine(MAX_DATE, time.max, UTC)
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
ISO_DATE = re.compile(r"\d{4}-\d{2}-\d{2}")


class ApiSchema(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        # Keeps amounts and notes out of logged exceptions.
        hide_input_in_errors=True,
    )


def reject_unstorable_text(value: object) -> object:
    """PostgreSQL cannot store a NUL or a lone surrogate."""
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValueError("text must not contain a NUL or a lone surrogate")
    return value


def require_iso_date(value: object) -> object:
    """Pydantic would also read a Unix timestamp as a date."""
    if not isinstance(value, date) and not (isinstance(value, str) and ISO_DATE.fullmatch(value)):
        raise ValueError("date must have the format YYYY-MM-DD")
    return value


def require_supported_date(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"date must be between {MIN_DATE} and {MAX_DATE}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value <= MAX_TIMESTAMP:
        raise ValueError(f"timestamp must be between {MIN_DATE} and {MAX_DATE} in UTC")
    return value.astimezone(UTC)


def normalize_email(value: str) -> str:
    """Return the lower-case ASCII form. Flask-Mail cannot deliver to a non-ASCII local part."""
    address = validate_email(value, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


# Every string that a client chooses freely must use this validator.
StorableText = BeforeValidator(reject_unstorable_text)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), StorableText
]
Note = Annotated[str, StringConstraints(max_length=200), StorableText]
Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    Field(json_schema_extra={"format": "email"}),
    StorableText,
    AfterValidator(normalize_email),
]
CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
CalendarDate = Annotated[
    date, BeforeValidator(require_iso_date), AfterValidator(require_supported_date)
]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
