from datetime import date
from decimal import Decimal

import pytest

from tests.api_user import ApiUser, get_error, require_success
from twoshores.extensions import db
from twoshores.rates.models import Currency, DailyRate


@pytest.fixture
def user(app):
    return ApiUser.create(app, "user@example.com")


def store_rates(app, code, rates_by_day):
    """Store the rates of days in January 2027."""
    with app.app_context():
        db.session.add(Currency(code=code, name=f"Name of {code}", countries=["Country"]))
        db.session.flush()
        for day, rate in rates_by_day.items():
            rate_date = date(2027, 1, day)
            db.session.add(
                DailyRate(currency=code, rate_date=rate_date, units_per_euro=Decimal(rate))
            )
        db.session.commit()


def get_history(user, base, quote, start_date):
    response = user.client.get(f"/rates/history?base={base}&quote={quote}&startDate={start_date}")
    return [(rate["rateDate"], rate["rate"]) for rate in require_success(response)["rates"]]


@pytest.mark.parametrize(
    ("base", "quote", "rate", "rate_date"),
    [
        ("EUR", "INR", "90", "2027-01-08"),
        ("INR", "EUR", "0.01111111111111111111111111111", "2027-01-08"),
        ("USD", "INR", "72", "2027-01-07"),
        ("INR", "INR", "1", "2027-01-08"),
        ("EUR", "IRR", "20000000", "2027-01-08"),
        ("IRR", "EUR", "0.00000005", "2027-01-08"),
    ],
)
def test_latest_rate_is_a_plain_decimal_dated_by_the_older_leg(
    app, user, base, quote, rate, rate_date
):
    store_rates(app, "INR", {7: "89", 8: "90.0000"})
    store_rates(app, "USD", {7: "1.25"})
    store_rates(app, "IRR", {8: "20000000"})

    response = user.client.get(f"/rates?base={base}&quote={quote}")

    assert response.json == {"base": base, "quote": quote, "rate": rate, "rateDate": rate_date}


def test_rate_from_euro_to_euro_is_one(user):
    assert user.client.get("/rates?base=EUR&quote=EUR").json["rate"] == "1"


@pytest.mark.parametrize("query", ["base=EUR&quote=AED", "base=AED&quote=INR"])
def test_pair_without_a_rate_is_unavailable(app, user, query):
    store_rates(app, "INR", {8: "90"})

    assert get_error(user.client.get(f"/rates?{query}")) == (404, "rate_unavailable", None)


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/rates?base=EUR", "quote"),
        ("/rates?base=euro&quote=INR", "base"),
        ("/rates/history?base=EUR&quote=INR", "startDate"),
        ("/rates/history?base=EUR&quote=INR&startDate=2027-02-30", "startDate"),
    ],
)
def test_invalid_query_names_the_field(user, path, field):
    assert get_error(user.client.get(path)) == (422, "invalid_input", field)


@pytest.mark.parametrize("path", ["/rates", "/rates/currencies", "/rates/history"])
def test_rates_require_a_session(client, path):
    assert client.get(path).status_code == 401


@pytest.mark.parametrize(
    ("start_date", "expected"),
    [
        ("2027-01-01", [("2027-01-07", "89"), ("2027-01-08", "90"), ("2027-01-11", "91")]),
        ("2027-01-08", [("2027-01-08", "90"), ("2027-01-11", "91")]),
        ("2027-01-10", [("2027-01-08", "90"), ("2027-01-11", "91")]),
        ("2027-02-01", [("2027-01-11", "91")]),
    ],
)
def test_history_begins_with_the_last_rate_on_or_before_the_start(app, user, start_date, expected):
    store_rates(app, "INR", {11: "91", 7: "89", 8: "90"})

    assert get_history(user, "EUR", "INR", start_date) == expected


def test_later_rates_of_one_leg_do_not_change_a_past_cross_rate(app, user):
    store_rates(app, "INR", {4: "80", 5: "90", 6: "95", 7: "100"})
    store_rates(app, "USD", {5: "1.25", 7: "2"})

    history = get_history(user, "USD", "INR", "2027-01-01")

    assert history == [("2027-01-05", "72"), ("2027-01-07", "50")]


def test_history_of_a_pair_without_rates_is_empty(user):
    assert get_history(user, "EUR", "INR", "2027-01-01") == []


def test_currencies_include_the_euro_and_are_sorted_by_code(app, user):
    store_rates(app, "INR", {8: "90"})
    store_rates(app, "AED", {8: "4"})

    first, euro, last = user.client.get("/rates/currencies").json["currencies"]

    assert first == {"code": "AED", "name": "Name of AED", "countries": ["Country"]}
    assert (euro["code"], euro["name"], last["code"]) == ("EUR", "Euro", "INR")
