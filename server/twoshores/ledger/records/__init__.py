"""The validation and the deletion cascade of each record type."""

from typing import Any

from twoshores.ledger.record_type import RecordType
from twoshores.ledger.records.accounts import ACCOUNTS
from twoshores.ledger.records.budgets import BUDGETS
from twoshores.ledger.records.categories import CATEGORIES
from twoshores.ledger.records.loans import LOANS
from twoshores.ledger.records.payees import PAYEES
from twoshores.ledger.records.recurring_rules import RECURRING_RULES
from twoshores.ledger.records.transactions import TRANSACTIONS

RECORD_TYPES: tuple[RecordType[Any], ...] = (
    ACCOUNTS,
    BUDGETS,
    CATEGORIES,
    LOANS,
    PAYEES,
    RECURRING_RULES,
    TRANSACTIONS,
)
