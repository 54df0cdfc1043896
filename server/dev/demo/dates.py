"""Calendar arithmetic for the demo data."""

from calendar import monthrange
from datetime import date


def add_months(day: date, month_count: int) -> date:
    """Return the same day of another month, or that month's last day if it is shorter."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(day.day, monthrange(year, month_index + 1)[1]))


def get_history_start(today: date) -> date:
    return add_months(today.replace(day=1), -24)
