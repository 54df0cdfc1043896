"""Invented, deterministic exchange rates, served in the format of the real feed."""

import csv
import io
import math
import zlib
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from flask import Flask, Response, request
from sqlalchemy import ARRAY, Date, Numeric, func, insert, literal, select

from twoshores.clock import get_current_time
from twoshores.extensions import db
from twoshores.rates.feed import parse_rows
from twoshores.rates.models import Currency, DailyRate
from twoshores.rates.update import is_weekday, list_days_descending, store_currencies

HISTORY_LENGTH = timedelta(days=3 * 366)
ANCHOR_DATE = date(2027, 1, 1)
FEED_HEADER = "Country,Currency,ISO Code,UIC Code,Rate,Rate convention,Reference date (CET)"
RATE_CONVENTION = "Foreign currency amount for 1 Euro."
# Each wave has a period in days, and an amplitude as a fraction of the rate.
WAVES = ((290, 0.010), (67, 0.006), (17, 0.003), (4.3, 0.0012))


class SampleCurrency(NamedTuple):
    country: str
    name: str
    anchor_rate: float
    """Units per euro around ANCHOR_DATE."""
    yearly_drift: float


SAMPLE_CURRENCIES = {
    "AED": SampleCurrency("UNITED ARAB EMIRATES", "U.A.E. Dirham", 4.26, 0.02),
    "AUD": SampleCurrency("AUSTRALIA", "Australian Dollar", 1.72, 0.015),
    "BDT": SampleCurrency("BANGLADESH", "Bangladesh Taka", 142, 0.05),
    "BRL": SampleCurrency("BRAZIL", "Brazilian Real", 6.25, 0.03),
    "CAD": SampleCurrency("CANADA", "Canadian Dollar", 1.6, 0.02),
    "CHF": SampleCurrency("SWITZERLAND", "Swiss Franc", 0.93, -0.01),
    "CNY": SampleCurrency("CHINA", "Renminbi", 8.2, 0.015),
    "EGP": SampleCurrency("EGYPT", "Egyptian Pound", 56, 0.08),
    "GBP": SampleCurrency("UNITED KINGDOM", "Pound Sterling", 0.87, 0.005),
    "IDR": SampleCurrency("INDONESIA", "Indonesian Rupiah", 19400, 0.04),
    "INR": SampleCurrency("INDIA", "Indian Rupee", 104, 0.04),
    "JPY": SampleCurrency("JAPAN", "Japanese Yen", 178, 0.03),
    "KES": SampleCurrency("KENYA", "Kenya Shilling", 151, 0.02),
    "LKR": SampleCurrency("SRI LANKA", "Sri Lanka Rupee", 356, 0.03),
    "MAD": SampleCurrency("MOROCCO", "Moroccan Dirham", 10.8, 0),
    "MXN": SampleCurrency("MEXICO", "Mexican Peso", 21.1, 0.02),
    "NGN": SampleCurrency("NIGERIA", "Naira", 1690, 0.07),
    "NPR": SampleCurrency("NEPAL", "Nepalese Rupee", 166.4, 0.04),
    "PHP": SampleCurrency("PHILIPPINES", "Philippine Peso", 68, 0.03),
    "PKR": SampleCurrency("PAKISTAN", "Pakistan Rupee", 328, 0.03),
    "PLN": SampleCurrency("POLAND", "Zloty", 4.24, -0.005),
    "SAR": SampleCurrency("SAUDI ARABIA", "Saudi Arabian Riyal", 4.35, 0.02),
    "SGD": SampleCurrency("SINGAPORE", "Singapore Dollar", 1.5, 0.005),
    "TRY": SampleCurrency("TURKEY", "Turkish Lira", 52, 0.15),
    "USD": SampleCurrency("UNITED STATES", "U.S. Dollar", 1.16, 0.02),
    "VND": SampleCurrency("VIETNAM", "Dong", 30500, 0.035),
    "ZAR": SampleCurrency("SOUTH AFRICA", "South African Rand", 19.8, 0.01),
}


def calculate_sample_rate(code: str, day: date) -> Decimal:
    """Return the units of `code` per euro on `day`, or on the Friday before a weekend."""
    while not is_weekday(day):
        day -= timedelta(days=1)
    currency = SAMPLE_CURRENCIES[code]
    day_offset = (day - ANCHOR_DATE).days
    phase = zlib.crc32(code.encode())
    variation = sum(
        amplitude * math.sin(math.tau * (day_offset + phase) / period)
        for period, amplitude in WAVES
    )
    rate = currency.anchor_rate * math.exp(currency.yearly_drift * day_offset / 365 + variation)
    return Decimal(f"{rate:.4f}")


def render_feed_file(day: date) -> str:
    output = io.StringIO()
    output.write(f"{FEED_HEADER}\n")
    if is_weekday(day):
        csv.writer(output, lineterminator="\n").writerows(
            (country, name, code, "000", calculate_sample_rate(code, day), RATE_CONVENTION, day)
            for code, (country, name, *_) in SAMPLE_CURRENCIES.items()
        )
    output.write("\n\n# These rates are invented.\n")
    return output.getvalue()


def create_feed_app() -> Flask:
    app = Flask(__name__)

    @app.get("/rates")
    def get_feed_file() -> Response:
        day = date.fromisoformat(request.args["referenceDate"])
        return Response(render_feed_file(day), mimetype="text/csv")

    return app


def store_sample_history() -> None:
    """Fill empty rate tables at once. The job would need hours for the same history."""
    if db.session.scalar(select(Currency).limit(1)):
        return
    today = get_current_time().date()
    days = list(filter(is_weekday, list_days_descending(today, today - HISTORY_LENGTH)))
    store_currencies(parse_rows(render_feed_file(days[0])))
    for code in SAMPLE_CURRENCIES:
        rates = [calculate_sample_rate(code, day) for day in days]
        rows = select(
            literal(code),
            func.unnest(literal(days, ARRAY(Date))),
            func.unnest(literal(rates, ARRAY(Numeric))),
        )
        db.session.execute(
            insert(DailyRate).from_select(["currency", "rate_date", "units_per_euro"], rows)
        )
    db.session.commit()
