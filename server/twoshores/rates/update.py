"""The job that copies the feed into the rate tables."""

import time
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import islice

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from twoshores.clock import get_current_time
from twoshores.extensions import db
from twoshores.rates.feed import (
    FeedError,
    FeedRateLimitError,
    FeedRow,
    download_rows,
    format_country_name,
)
from twoshores.rates.models import BackfillDay, Currency, DailyRate

FIRST_RATE_DATE = date(1999, 1, 4)
LOOKBACK_DAYS = 7
BACKFILL_BATCH_SIZE = 60
MAX_BACKFILL_ATTEMPTS = 3
REQUEST_PAUSE_SECONDS = 0.25
SATURDAY = 5


@dataclass
class UpdateResult:
    stored_day_count: int = 0
    failed_day_count: int = 0


def update_rates() -> UpdateResult:
    """Store the recent days, newest first, and then one batch of missing history."""
    result = UpdateResult()
    today = get_current_time().date()
    oldest_recent_day = today - timedelta(days=LOOKBACK_DAYS)
    try:
        update_recent_days(list_days_descending(today, oldest_recent_day), result)
        # While the feed is down, the backfill would only use up its attempts.
        if result.stored_day_count:
            backfill_days(list_missing_days(oldest_recent_day - timedelta(days=1)), result)
    except FeedRateLimitError:
        current_app.logger.warning("The rate feed answered 429; the update stopped")
    return result


def update_recent_days(days: list[date], result: UpdateResult) -> None:
    """Only recent days add currencies, because the history is full of withdrawn ones."""
    updated_codes: set[str] = set()
    for day in days:
        rows = fetch_day(day, result) or []
        store_currencies([row for row in rows if row.code not in updated_codes])
        updated_codes |= {row.code for row in rows}
        store_rates(rows)
        db.session.commit()


def backfill_days(days: list[date], result: UpdateResult) -> None:
    codes = set(db.session.scalars(select(Currency.code)))
    for day in days:
        rows = fetch_day(day, result)
        store_rates([row for row in rows or [] if row.code in codes])
        backfill_day = db.session.get(BackfillDay, day) or BackfillDay(
            rate_date=day, attempt_count=0
        )
        backfill_day.attempt_count += 1
        backfill_day.is_complete = rows is not None
        db.session.add(backfill_day)
        db.session.commit()


def list_missing_days(newest_day: date) -> list[date]:
    """Return the next batch of weekdays on or before `newest_day`, newest first."""
    is_finished = BackfillDay.is_complete | (BackfillDay.attempt_count >= MAX_BACKFILL_ATTEMPTS)
    finished_days = set(db.session.scalars(select(BackfillDay.rate_date).where(is_finished)))
    days = list_days_descending(newest_day, FIRST_RATE_DATE)
    missing_days = (day for day in days if is_weekday(day) and day not in finished_days)
    return list(islice(missing_days, BACKFILL_BATCH_SIZE))


def list_days_descending(newest_day: date, oldest_day: date) -> list[date]:
    day_count = (newest_day - oldest_day).days + 1
    return [newest_day - timedelta(days=offset) for offset in range(day_count)]


def is_weekday(day: date) -> bool:
    return day.weekday() < SATURDAY


def fetch_day(day: date, result: UpdateResult) -> list[FeedRow] | None:
    """Return the rows of `day`, or None if the download failed, and count it in `result`."""
    time.sleep(REQUEST_PAUSE_SECONDS)
    try:
        rows = download_rows(day)
    except FeedError as error:
        current_app.logger.warning("The rates of %s were not updated: %s", day, error)
        result.failed_day_count += 1
        return None
    if rows:
        result.stored_day_count += 1
    return rows


def store_currencies(rows: list[FeedRow]) -> None:
    """Insert or update one currency per code. Several countries can share a code."""
    names = {row.code: row.currency_name for row in rows}
    for code, name in names.items():
        countries = sorted({format_country_name(row.country) for row in rows if row.code == code})
        db.session.merge(Currency(code=code, name=name, countries=countries))
    db.session.flush()


def store_rates(rows: list[FeedRow]) -> None:
    rates = {(row.code, row.rate_date): row.units_per_euro for row in rows}
    if not rates:
        return
    statement = insert(DailyRate).values([(*key, rate) for key, rate in rates.items()])
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[DailyRate.currency, DailyRate.rate_date],
            set_={DailyRate.units_per_euro: statement.excluded.units_per_euro},
            where=DailyRate.units_per_euro != statement.excluded.units_per_euro,
        )
    )
