from twoshores.auth.guard import create_protected_blueprint
from twoshores.rates.schemas import (
    CurrencyList,
    CurrencyPair,
    LatestRate,
    RateHistory,
    RateHistoryQuery,
)
from twoshores.rates.service import get_latest_rate, list_currencies, list_rates

blueprint = create_protected_blueprint("rates")


@blueprint.get("/rates")
@blueprint.input(CurrencyPair, location="query", arg_name="query")
@blueprint.output(LatestRate)
def get_rate(query: CurrencyPair) -> LatestRate:
    """Get the latest rate of a currency pair."""
    return get_latest_rate(query.base, query.quote)


@blueprint.get("/rates/currencies")
@blueprint.output(CurrencyList)
def get_currencies() -> CurrencyList:
    """List the currencies that a profile can use."""
    return CurrencyList(currencies=list_currencies())


@blueprint.get("/rates/history")
@blueprint.input(RateHistoryQuery, location="query", arg_name="query")
@blueprint.output(RateHistory)
def get_rate_history(query: RateHistoryQuery) -> RateHistory:
    """List the daily rates of a currency pair.

    The list is ascending, and begins with the last rate on or before `startDate`.
    """
    rates = list_rates(query.base, query.quote, query.start_date)
    return RateHistory(base=query.base, quote=query.quote, rates=rates)
