from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator

from twoshores.ledger import schemas as ledger
from twoshores.schemas import ApiSchema, Timestamp
from twoshores.sync.models import RecordTypeName


class SyncQuery(ApiSchema):
    since: Annotated[Timestamp | None, BeforeValidator(lambda value: value or None)] = None


class Tombstone(ApiSchema):
    type: RecordTypeName
    id: UUID


class SyncPage(ApiSchema):
    """The rows changed after `since`, oldest first. `profile` is null if it did not change."""

    profile: ledger.Profile | None = None
    accounts: list[ledger.Account] = []
    transactions: list[ledger.Transaction] = []
    categories: list[ledger.Category] = []
    payees: list[ledger.Payee] = []
    budgets: list[ledger.Budget] = []
    loans: list[ledger.Loan] = []
    recurring_rules: list[ledger.RecurringRule] = []
    tombstones: list[Tombstone] = []

    next_cursor: str
    has_more: bool = False
    reset_count: int
    is_reset: bool = False
    """All data was deleted after `since`: discard the cache before storing this page."""
    is_cursor_unknown: bool = False
    """This database never issued `since`, as after a restore. The download restarts."""
    total_count: int | None = None
    """The row count of the whole download. Set on the first page of several."""
