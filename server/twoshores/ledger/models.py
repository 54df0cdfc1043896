import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKeyConstraint,
    Index,
    PrimaryKeyConstraint,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from twoshores.sync.models import Record, SyncedRow


def build_record_indexes() -> tuple[UniqueConstraint, Index]:
    return UniqueConstraint("owner_uid", "id"), Index(None, "owner_uid", "updated_at")


def build_reference(column: str, table: str) -> tuple[ForeignKeyConstraint, Index]:
    """Return a foreign key that also requires the same owner, and the index that supports it."""
    return (
        ForeignKeyConstraint(["owner_uid", column], [f"{table}.owner_uid", f"{table}.id"]),
        Index(None, "owner_uid", column, postgresql_where=text(f"{column} IS NOT NULL")),
    )


class Profile(SyncedRow):
    __tablename__ = "profiles"
    __table_args__ = (
        PrimaryKeyConstraint("owner_uid"),
        CheckConstraint("host_currency <> home_currency", name="distinct_currencies"),
    )

    host_currency: Mapped[str]
    home_currency: Mapped[str | None]
    pin_hash: Mapped[str | None]
    pin_salt: Mapped[str | None]
    pin_length: Mapped[int | None]
    created_at: Mapped[dt.datetime]

    @property
    def currencies(self) -> set[str]:
        return {self.host_currency, self.home_currency or self.host_currency}


class Account(Record):
    type_name = "account"
    __tablename__ = "accounts"
    __table_args__ = (
        *build_record_indexes(),
        CheckConstraint("NOT (shared AND private)", name="private_is_not_shared"),
    )

    name: Mapped[str]
    type: Mapped[str]
    currency: Mapped[str]
    opening_balance_minor: Mapped[int] = mapped_column(BigInteger)
    is_liability: Mapped[bool]
    shared: Mapped[bool]
    private: Mapped[bool]
    archived: Mapped[bool]


class Category(Record):
    type_name = "category"
    __tablename__ = "categories"
    __table_args__ = (*build_record_indexes(), *build_reference("parent_id", "categories"))

    name: Mapped[str]
    kind: Mapped[str]
    parent_id: Mapped[UUID | None]
    icon: Mapped[str | None]
    color: Mapped[str | None]


class Payee(Record):
    type_name = "payee"
    __tablename__ = "payees"
    __table_args__ = (
        *build_record_indexes(),
        *build_reference("last_category_id", "categories"),
        UniqueConstraint("owner_uid", "normalized_name"),
    )

    name: Mapped[str]
    normalized_name: Mapped[str]
    last_category_id: Mapped[UUID | None]
    use_count: Mapped[int]


class Budget(Record):
    type_name = "budget"
    __tablename__ = "budgets"
    __table_args__ = (
        *build_record_indexes(),
        *build_reference("category_id", "categories"),
        UniqueConstraint(
            "owner_uid", "category_id", "currency", "month", postgresql_nulls_not_distinct=True
        ),
        CheckConstraint("limit_minor > 0", name="positive_limit"),
    )

    category_id: Mapped[UUID]
    currency: Mapped[str]
    limit_minor: Mapped[int] = mapped_column(BigInteger)
    month: Mapped[str | None]


class Loan(Record):
    type_name = "loan"
    __tablename__ = "loans"
    __table_args__ = (
        *build_record_indexes(),
        *build_reference("account_id", "accounts"),
        CheckConstraint("principal_minor > 0 AND term_months > 0", name="positive_terms"),
    )

    name: Mapped[str]
    currency: Mapped[str]
    principal_minor: Mapped[int] = mapped_column(BigInteger)
    annual_rate_pct: Mapped[Decimal]
    term_months: Mapped[int]
    start_date: Mapped[dt.date]
    account_id: Mapped[UUID]
    prior_installment_count: Mapped[int]
    opening_balance_minor: Mapped[int | None] = mapped_column(BigInteger)


class Entry(Record):
    """The columns that a transaction shares with the template of a recurring rule."""

    __abstract__ = True

    type: Mapped[str]
    account_id: Mapped[UUID]
    to_account_id: Mapped[UUID | None]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    to_amount_minor: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str]
    category_id: Mapped[UUID | None]
    payee_id: Mapped[UUID | None]
    note: Mapped[str]
    is_remittance: Mapped[bool]


def build_entry_constraints() -> tuple[object, ...]:
    return (
        *build_record_indexes(),
        *build_reference("account_id", "accounts"),
        *build_reference("to_account_id", "accounts"),
        *build_reference("category_id", "categories"),
        *build_reference("payee_id", "payees"),
        CheckConstraint("amount_minor > 0 AND to_amount_minor > 0", name="positive_amounts"),
        CheckConstraint("(type = 'transfer') = (to_account_id IS NOT NULL)", name="destination"),
        CheckConstraint("account_id <> to_account_id", name="distinct_accounts"),
    )


class RecurringRule(Entry):
    type_name = "recurringRule"
    __tablename__ = "recurring_rules"
    __table_args__ = build_entry_constraints()

    frequency: Mapped[str]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date | None]
    next_due: Mapped[dt.date]
    status: Mapped[str]


class Transaction(Entry):
    type_name = "transaction"
    __tablename__ = "transactions"
    __table_args__ = (
        *build_entry_constraints(),
        *build_reference("loan_id", "loans"),
        *build_reference("recurring_id", "recurring_rules"),
    )

    date: Mapped[dt.date]
    is_adjustment: Mapped[bool]
    loan_id: Mapped[UUID | None]
    interest_minor: Mapped[int | None] = mapped_column(BigInteger)
    is_prepayment: Mapped[bool]
    recurring_id: Mapped[UUID | None]
    receipt_id: Mapped[UUID | None]
    client_request_id: Mapped[UUID]
