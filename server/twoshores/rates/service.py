"""Queries on the stored rates."""

from datetime import date
from decimal import Decimal
from http import HTTPStatus

from sqlalchemy import func, select

from twoshores.clock import get_current_time
from twoshores.errors import ApiError, ErrorCode, InvalidFieldError
from twoshores.extensions import db
from twoshores.rates.models import FEED_BASE_CURRENCY, Currency, DailyRate
from twoshores.rates.schemas import DatedRate, LatestRate, SupportedCurrency

# The feed has no row for its own base currency.
EURO = SupportedCurrency(
    code=FEED_BASE_CURRENCY,
    name="Euro",
    countries=[
        *("Austria", "Belgium", "Bulgaria", "Croatia", "Cyprus", "Estonia", "Finland"),
        *("France", "Germany", "Greece", "Ireland", "Italy", "Latvia", "Lithuania"),
        *("Luxembourg", "Malta", "Netherlands", "Portugal", "Slovakia", "Slovenia", "Spain"),
    ],
)


def require_supported_currency(attribute: str, code: str) -> None:
    if code != FEED_BASE_CURRENCY and db.session.get(Currency, code) is None:
        raise InvalidFieldError(
            attribute, f"Currency {code} is not supported", ErrorCode.CURRENCY_UNSUPPORTED
        )


def list_currencies() -> list[SupportedCurrency]:
    stored = map(SupportedCurrency.model_validate, db.session.scalars(select(Currency)))
    return sorted([EURO, *stored], key=lambda currency: currency.code)


def get_latest_rate(base: str, quote: str) -> LatestRate:
    rates = list_rates(base, quote, date.max)
    if not rates:
        message = f"No rate from {base} to {quote} is stored"
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.RATE_UNAVAILABLE, message)
    return LatestRate(base=base, quote=quote, rate=rates[0].rate, rate_date=rates[0].rate_date)


def list_rates(base: str, quote: str, start_date: date) -> list[DatedRate]:
    """Return ascending rates, beginning with the last one on or before `start_date`.

    A cross rate divides the latest euro rates of the two currencies, and has the older one's date.
    """
    legs = {code: read_leg(code, start_date) for code in {base, quote} - {FEED_BASE_CURRENCY}}
    if not legs:
        return [DatedRate(rate_date=min(start_date, get_current_time().date()), rate=Decimal(1))]

    units_per_euro = {FEED_BASE_CURRENCY: Decimal(1)}
    leg_dates: dict[str, date] = {}
    rates: dict[date, Decimal] = {}
    for day in sorted({day for leg in legs.values() for day in leg}):
        for code, leg in legs.items():
            if day in leg:
                units_per_euro[code], leg_dates[code] = leg[day], day
        if len(leg_dates) == len(legs):
            # The first quotient of a date stays, so that later rates never change the past.
            rates.setdefault(min(leg_dates.values()), units_per_euro[quote] / units_per_euro[base])
    return [DatedRate(rate_date=day, rate=rate) for day, rate in rates.items()]


def read_leg(currency: str, start_date: date) -> dict[date, Decimal]:
    """Return the units of `currency` per euro, from the last date on or before `start_date`."""
    first_date = (
        select(func.coalesce(func.max(DailyRate.rate_date), start_date))
        .where(DailyRate.currency == currency, DailyRate.rate_date <= start_date)
        .scalar_subquery()
    )
    query = select(DailyRate.rate_date, DailyRate.units_per_euro).where(
        DailyRate.currency == currency, DailyRate.rate_date >= first_date
    )
    return {row.rate_date: row.units_per_euro for row in db.session.execute(query)}
