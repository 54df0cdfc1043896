from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import PlainSerializer, WithJsonSchema

from twoshores.schemas import ApiSchema, CalendarDate, CurrencyCode

Rate = Annotated[
    Decimal,
    PlainSerializer(lambda rate: format(rate.normalize(), "f"), return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]+(\.[0-9]+)?$"}),
]


class CurrencyPair(ApiSchema):
    base: CurrencyCode
    quote: CurrencyCode


class RateHistoryQuery(CurrencyPair):
    start_date: CalendarDate


class DatedRate(ApiSchema):
    rate_date: date
    rate: Rate
    """Units of the quote currency for one unit of the base currency."""


class LatestRate(DatedRate, CurrencyPair): ...


class RateHistory(CurrencyPair):
    rates: list[DatedRate]


class SupportedCurrency(ApiSchema):
    code: CurrencyCode
    name: str
    countries: list[str]


class CurrencyList(ApiSchema):
    currencies: list[SupportedCurrency]
