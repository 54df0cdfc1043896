from datetime import date

import pytest
from sqlalchemy import select

from tests.rates.feed_server import build_file, build_line
from twoshores.extensions import db
from twoshores.rates import update
from twoshores.rates.models import Currency, DailyRate
from twoshores.rates.update import update_rates

TODAY = "2027-01-22"
RECENT_DAYS = [f"2027-01-{day}" for day in range(22, 14, -1)]


def read_rates():
    rates = db.session.scalars(select(DailyRate).order_by(DailyRate.currency, DailyRate.rate_date))
    return [(rate.currency, str(rate.rate_date), str(rate.units_per_euro)) for rate in rates]


def run_update(feed):
    """Run the job, and return the days that its backfill requested."""
    feed.requests.clear()
    update_rates()
    return feed.requested_days[len(RECENT_DAYS) :]


def test_recent_days_are_requested_first_and_then_earlier_weekdays(feed):
    feed.publish_rate(TODAY)

    update_rates()

    assert feed.requested_days == [*RECENT_DAYS, "2027-01-14", "2027-01-13", "2027-01-12"]


def test_recent_and_backfilled_rates_are_stored(feed):
    feed.publish_rate(TODAY, "91.5")
    feed.publish_rate("2027-01-13", "90")

    update_rates()

    assert read_rates() == [("INR", "2027-01-13", "90"), ("INR", TODAY, "91.5")]


def test_repeated_code_is_one_currency_with_all_its_countries(feed):
    lines = [build_line(TODAY, "655.957", "XOF", name, "CFA Franc") for name in ["TOGO", "MALI"]]
    feed.set_reply(TODAY, build_file(*lines))

    update_rates()

    assert db.session.get(Currency, "XOF").countries == ["Mali", "Togo"]
    assert read_rates() == [("XOF", TODAY, "655.957")]


def test_currency_takes_its_newest_name(feed):
    feed.publish_rate(TODAY, name="New name")
    feed.publish_rate("2027-01-21", name="Old name")

    update_rates()

    assert db.session.get(Currency, "INR").name == "New name"


def test_corrected_rate_replaces_the_stored_one(feed):
    feed.publish_rate(TODAY, "90")
    update_rates()
    feed.publish_rate(TODAY, "91")

    update_rates()

    assert read_rates() == [("INR", TODAY, "91")]


@pytest.mark.parametrize(
    ("body", "status"),
    [(build_file(build_line(TODAY, "0")), 200), ("<html></html>", 200), ("", 200), ("", 500)],
)
def test_bad_reply_leaves_stored_rates_untouched(feed, body, status):
    feed.publish_rate(TODAY, "90")
    update_rates()
    feed.set_reply(TODAY, body, status)

    update_rates()

    assert read_rates() == [("INR", TODAY, "90")]


def test_failed_day_does_not_stop_the_update(feed):
    feed.set_reply(TODAY, "", 500)
    feed.publish_rate("2027-01-21", "90")

    update_rates()

    assert read_rates() == [("INR", "2027-01-21", "90")]


def test_status_429_stops_the_update_and_keeps_its_rates(feed):
    feed.publish_rate(TODAY, "90")
    feed.set_reply("2027-01-21", "", 429)

    update_rates()

    assert feed.requested_days == [TODAY, "2027-01-21"]
    assert read_rates() == [("INR", TODAY, "90")]


def test_backfill_continues_past_days_without_rates(feed):
    feed.publish_rate(TODAY)
    run_update(feed)

    assert run_update(feed) == ["2027-01-11", "2027-01-08", "2027-01-07"]


def test_backfill_requests_a_failing_day_three_times(feed):
    feed.publish_rate(TODAY)
    feed.set_reply("2027-01-14", "", 500)

    first_days = [run_update(feed)[0] for _ in range(4)]

    assert first_days == ["2027-01-14", "2027-01-14", "2027-01-14", "2027-01-05"]


def test_backfill_waits_while_the_feed_has_no_recent_rates(feed):
    assert run_update(feed) == []


def test_backfill_ends_at_the_first_rate_date(feed, monkeypatch):
    monkeypatch.setattr(update, "FIRST_RATE_DATE", date(2027, 1, 13))
    feed.publish_rate(TODAY)

    assert [run_update(feed), run_update(feed)] == [["2027-01-14", "2027-01-13"], []]


def test_backfill_adds_no_withdrawn_currency(feed):
    feed.publish_rate(TODAY)
    feed.publish_rate("2027-01-14", code="HRK")

    update_rates()

    assert db.session.scalars(select(Currency.code)).all() == ["INR"]
