"""Downloading and parsing the daily reference-rate file of Banca d'Italia."""

import csv
import io
import re
from datetime import date
from decimal import Decimal
from http import HTTPStatus
from typing import Annotated

import requests
from pydantic import BaseModel, BeforeValidator, Field, ValidationError

from twoshores.config import get_settings
from twoshores.rates.models import FEED_BASE_CURRENCY
from twoshores.schemas import CalendarDate, CurrencyCode, StorableText

REQUEST_TIMEOUT_SECONDS = 20
MAX_FILE_BYTES = 1024 * 1024
# XDR is the accounting unit of the International Monetary Fund.
EXCLUDED_CODES = {FEED_BASE_CURRENCY, "XDR"}
PLAIN_DECIMAL = re.compile(r"[0-9]{1,12}(\.[0-9]{1,12})?")
UPPERCASE_WORD = re.compile(r"\b[A-Z]{2,}\b")


class FeedError(Exception):
    """The file of one day could not be downloaded, or is not a rate file."""


class FeedRateLimitError(Exception):
    """The feed answered 429, so no further request may be sent."""


def require_plain_decimal(value: str) -> str:
    """Decimal would also accept exponents and underscores."""
    if not PLAIN_DECIMAL.fullmatch(value):
        raise ValueError("rate must be a plain decimal number")
    return value


class FeedRow(BaseModel):
    """One country's line. Each alias is a column name of the file."""

    country: Annotated[str, StorableText] = Field(alias="Country")
    currency_name: Annotated[str, StorableText] = Field(alias="Currency")
    code: CurrencyCode = Field(alias="ISO Code")
    units_per_euro: Annotated[Decimal, BeforeValidator(require_plain_decimal)] = Field(
        alias="Rate", gt=0
    )
    rate_date: CalendarDate = Field(alias="Reference date (CET)")


REQUIRED_COLUMNS = {field.alias or name for name, field in FeedRow.model_fields.items()}


def download_rows(day: date) -> list[FeedRow]:
    """Return the valid rows of `day`. Weekends, holidays and unpublished days have none."""
    try:
        with requests.get(
            str(get_settings().rates_feed_url),
            params={"referenceDate": str(day), "currencyIsoCode": FEED_BASE_CURRENCY, "lang": "en"},
            headers={"Accept": "text/csv"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            stream=True,
        ) as response:
            if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
                raise FeedRateLimitError
            response.raise_for_status()
            rows = parse_rows(read_content(response).decode("utf-8-sig"))
    except (requests.RequestException, UnicodeDecodeError, csv.Error) as error:
        raise FeedError(str(error)) from error
    # A row with a wrong date in the future would be served as the latest rate.
    return [row for row in rows if row.rate_date <= day]


def read_content(response: requests.Response) -> bytes:
    content = b""
    for chunk in response.iter_content(MAX_FILE_BYTES):
        content += chunk
        if len(content) > MAX_FILE_BYTES:
            raise FeedError(f"The file exceeds {MAX_FILE_BYTES} bytes")
    return content


def parse_rows(text: str) -> list[FeedRow]:
    """Return the valid rows of a file, without suspended currencies and malformed values."""
    lines = (line for line in io.StringIO(text, newline="") if line.strip() and line[0] != "#")
    reader = csv.DictReader(lines, restval="")
    if missing_columns := REQUIRED_COLUMNS - set(reader.fieldnames or REQUIRED_COLUMNS):
        raise FeedError(f"The file lacks the columns {', '.join(sorted(missing_columns))}")
    rows = []
    for record in reader:
        try:
            row = FeedRow.model_validate({name: record[name].strip() for name in REQUIRED_COLUMNS})
        except ValidationError:
            continue
        if row.code not in EXCLUDED_CODES:
            rows.append(row)
    return rows


def format_country_name(country: str) -> str:
    """Turn "ST. KITTS AND NEVIS" into "St. Kitts and Nevis"."""
    return UPPERCASE_WORD.sub(lambda word: word[0].capitalize(), country).replace(" And ", " and ")
