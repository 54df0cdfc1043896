from datetime import date
from decimal import Decimal

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from twoshores.extensions import Base

FEED_BASE_CURRENCY = "EUR"


class Currency(Base):
    """A currency for which the feed has published a rate."""

    __tablename__ = "currencies"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    countries: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")


class DailyRate(Base):
    __tablename__ = "daily_rates"
    __table_args__ = (CheckConstraint("units_per_euro > 0", name="positive_rate"),)

    currency: Mapped[str] = mapped_column(ForeignKey("currencies.code"), primary_key=True)
    rate_date: Mapped[date] = mapped_column(primary_key=True)
    units_per_euro: Mapped[Decimal]


class BackfillDay(Base):
    """A past day that the backfill has requested. A day without rates is complete too."""

    __tablename__ = "backfill_days"

    rate_date: Mapped[date] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    is_complete: Mapped[bool]
