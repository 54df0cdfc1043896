"""Queries on the stored rates."""

from twoshores.errors import ErrorCode, InvalidFieldError
from twoshores.extensions import db
from twoshores.rates.models import FEED_BASE_CURRENCY, Currency


def require_supported_currency(attribute: str, code: str) -> None:
    if code != FEED_BASE_CURRENCY and db.session.get(Currency, code) is None:
        raise InvalidFieldError(
            attribute, f"Currency {code} is not supported", ErrorCode.CURRENCY_UNSUPPORTED
        )
