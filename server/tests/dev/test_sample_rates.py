from datetime import date

from dev.sample_rates import SAMPLE_CURRENCIES, render_feed_file
from twoshores.rates.feed import parse_rows


def test_feed_parser_reads_every_sample_currency():
    rows = parse_rows(render_feed_file(date(2027, 1, 8)))

    assert [row.code for row in rows] == list(SAMPLE_CURRENCIES)


def test_weekend_has_no_rates():
    assert parse_rows(render_feed_file(date(2027, 1, 9))) == []
