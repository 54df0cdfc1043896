from datetime import date
from decimal import Decimal

import pytest

from tests.rates.feed_server import HEADER, build_file, build_line
from twoshores.rates.feed import FeedError, download_rows, format_country_name, parse_rows

DAY = "2027-01-22"


@pytest.mark.parametrize(
    "content",
    [
        build_file(build_line(DAY, "90.125")),
        build_file(build_line(DAY, "90.125")).replace("\n", "\r\n"),
        "\ufeff" + build_file(build_line(DAY, "90.125")),
        build_file(build_line(DAY, " 90.125 ")),
        build_file(build_line(DAY, "90.125", country='"INDIA, Republic of"')),
    ],
    ids=["plain", "crlf", "byte order mark", "padding", "quoted comma"],
)
def test_file_variants_give_the_same_row(feed, content):
    feed.set_reply(DAY, content)

    [row] = download_rows(date(2027, 1, 22))

    assert (row.code, row.units_per_euro, str(row.rate_date)) == ("INR", Decimal("90.125"), DAY)


def test_request_asks_for_the_english_csv_file_in_euros(feed):
    download_rows(date(2027, 1, 22))

    [request] = feed.requests
    assert request.query_string == b"referenceDate=2027-01-22&currencyIsoCode=EUR&lang=en"
    assert request.headers["Accept"] == "text/csv"


@pytest.mark.parametrize(
    "line",
    [
        *(
            build_line(DAY, rate)
            for rate in ["N.A.", "", "0", "0.00", "-90", "NaN", "1e2", "9_0", "90,5", '"1,090"']
        ),
        build_line(DAY, code="XDR"),
        build_line(DAY, code="EUR"),
        build_line(DAY, code="Rs"),
        build_line(DAY, name="Indian\x00Rupee"),
        build_line("22/01/2027"),
        "INDIA,Indian Rupee,INR,000,9",
    ],
)
def test_unusable_line_is_skipped(line):
    rows = parse_rows(build_file(line, build_line(DAY, code="USD")))

    assert [row.code for row in rows] == ["USD"]


def test_row_dated_after_the_requested_day_is_skipped(feed):
    feed.set_reply(DAY, build_file(build_line("2072-01-22")))

    assert download_rows(date(2027, 1, 22)) == []


@pytest.mark.parametrize("text", ["", HEADER, build_file()])
def test_file_of_a_holiday_has_no_rows(text):
    assert parse_rows(text) == []


@pytest.mark.parametrize(
    ("body", "status", "message"),
    [
        ("<html><body>Maintenance</body></html>", 200, "lacks the columns"),
        (build_file(build_line(DAY)), 503, "503"),
        (b"\xff\xfe", 200, "can't decode"),
        ("#\n" * 600_000, 200, "exceeds 1048576 bytes"),
    ],
    ids=["html", "server error", "not utf-8", "too large"],
)
def test_reply_that_is_not_a_rate_file_is_an_error(feed, body, status, message):
    feed.set_reply(DAY, body, status)

    with pytest.raises(FeedError, match=message):
        download_rows(date(2027, 1, 22))


@pytest.mark.parametrize(
    ("country", "expected"),
    [
        ("UNITED ARAB EMIRATES", "United Arab Emirates"),
        ("ST. KITTS AND NEVIS", "St. Kitts and Nevis"),
        ("KOREA (Republic of)", "Korea (Republic of)"),
    ],
)
def test_country_name_gets_readable_case(country, expected):
    assert format_country_name(country) == expected
