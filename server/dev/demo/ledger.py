"""Writes one user's records with the validation of the API, in one database transaction."""

from collections import defaultdict
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from itertools import count
from typing import Any
from uuid import UUID, uuid4

from twoshores.extensions import db
from twoshores.ledger.models import Profile
from twoshores.ledger.record_type import RecordType
from twoshores.ledger.records.accounts import ACCOUNTS
from twoshores.ledger.records.categories import CATEGORIES
from twoshores.ledger.records.transactions import TRANSACTIONS
from twoshores.ledger.service import apply_values, collect_values
from twoshores.sync.changes import begin_changes

Amount = int | Decimal


def convert_to_minor(amount: Amount) -> int:
    return round(amount * 100)


class DemoLedger:
    """Its methods take accounts and categories by name, and amounts in major units."""

    def __init__(self, owner_uid: UUID, start_date: date) -> None:
        self.changes = begin_changes(owner_uid)
        self.start_date = start_date
        self.account_ids: dict[str, UUID] = {}
        self.category_ids: dict[str, UUID] = {}
        self._balance_changes: defaultdict[str, list[tuple[date, Amount]]] = defaultdict(list)
        self._month_spending: defaultdict[tuple[str, date], Decimal] = defaultdict(Decimal)
        self._parent_names: dict[str, str] = {}
        self._sequence = count()

    def add_profile(self, **columns: Any) -> None:
        created_at = self._allocate_creation_time(self.start_date)
        self.changes.save(
            Profile(owner_uid=self.changes.owner.uid, created_at=created_at, **columns)
        )
        db.session.flush()

    def add_record(self, record_type: RecordType[Any], **fields: Any) -> UUID:
        record_id = uuid4()
        record = record_type.model(
            id=record_id,
            owner_uid=self.changes.owner.uid,
            created_at=self._allocate_creation_time(fields.get("date", self.start_date)),
        )
        values = collect_values(record_type.input_schema(**fields), is_partial=False)
        apply_values(self.changes, record_type, record, values | {"client_request_id": uuid4()})
        # Nothing refers to a transaction, so transactions can wait for one bulk insert.
        if record_type is not TRANSACTIONS:
            db.session.flush()
        return record_id

    def add_account(self, name: str, type: str, currency: str, balance: int, **fields: Any) -> None:
        self._balance_changes[name].append((self.start_date, balance))
        self.account_ids[name] = self.add_record(
            ACCOUNTS,
            name=name,
            type=type,
            currency=currency,
            opening_balance_minor=convert_to_minor(balance),
            **fields,
        )

    def add_category(self, name: str, parent: str | None = None, **fields: Any) -> None:
        parent_id = parent and self.category_ids[parent]
        self._parent_names[name] = parent or name
        self.category_ids[name] = self.add_record(
            CATEGORIES, name=name, parent_id=parent_id, **fields
        )

    def add_expense(
        self,
        day: date,
        account: str,
        amount: Amount,
        category: str | None,
        payee: str | None,
        **fields: Any,
    ) -> None:
        self._balance_changes[account].append((day, -amount))
        if category:
            self._month_spending[self._parent_names[category], day.replace(day=1)] += amount
        entry = self.build_entry("expense", account, amount, category, payee)
        self.add_record(TRANSACTIONS, date=day, **entry, **fields)

    def add_income(
        self, day: date, account: str, amount: Amount, category: str, payee: str, **fields: Any
    ) -> None:
        self._balance_changes[account].append((day, amount))
        entry = self.build_entry("income", account, amount, category, payee)
        self.add_record(TRANSACTIONS, date=day, **entry, **fields)

    def add_transfer(
        self,
        day: date,
        account: str,
        to_account: str,
        amount: Amount,
        *,
        to_amount: Amount | None = None,
        payee: str | None = None,
        **fields: Any,
    ) -> None:
        self._balance_changes[account].append((day, -amount))
        self._balance_changes[to_account].append((day, to_amount or amount))
        self.add_record(
            TRANSACTIONS,
            date=day,
            to_account_id=self.account_ids[to_account],
            to_amount_minor=convert_to_minor(to_amount or amount),
            **self.build_entry("transfer", account, amount, None, payee),
            **fields,
        )

    def build_entry(
        self, type: str, account: str, amount: Amount, category: str | None, payee: str | None
    ) -> dict[str, Any]:
        return {
            "type": type,
            "account_id": self.account_ids[account],
            "amount_minor": convert_to_minor(amount),
            "category_id": category and self.category_ids[category],
            "payee_name": payee,
        }

    def calculate_balance(self, account: str, last_day: date) -> Amount:
        return sum(amount for day, amount in self._balance_changes[account] if day <= last_day)

    def get_month_spending(self, category: str, day: date) -> Decimal:
        """Return the expenses of a top-level category in the month of `day`, in any currency."""
        return self._month_spending[category, day.replace(day=1)]

    def _allocate_creation_time(self, day: date) -> datetime:
        """Return increasing times just after local midnight, so that later entries sort first."""
        return datetime.combine(day, time.min).astimezone() + timedelta(
            milliseconds=next(self._sequence)
        )
