"""The statements of GET /sync. They are built once, because that costs more than running them."""

from typing import Any

from sqlalchemy import Select, bindparam, func, literal, select, true, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by

from twoshores.auth.models import User
from twoshores.ledger import models as ledger
from twoshores.sync.models import ProcessedRequest, SyncedRow, Tombstone

# The key is the attribute of SyncPage.
SYNCED_MODELS: dict[str, type[SyncedRow]] = {
    "profile": ledger.Profile,
    "accounts": ledger.Account,
    "transactions": ledger.Transaction,
    "categories": ledger.Category,
    "payees": ledger.Payee,
    "budgets": ledger.Budget,
    "loans": ledger.Loan,
    "recurring_rules": ledger.RecurringRule,
    "tombstones": Tombstone,
}


def build_changes_query(attribute: str, model: type[SyncedRow]) -> Select[*tuple[Any, ...]]:
    """Select each row as the JSON pair [attribute, row], so that all tables fit in one UNION."""
    rows = (
        select(model.__table__)
        .where(model.owner_uid == bindparam("owner_uid"), model.updated_at > bindparam("since"))
        .order_by(model.updated_at)
        .limit(bindparam("page_size"))
        .subquery()
    )
    change = func.json_build_array(literal(attribute), rows.table_valued())
    return select(rows.c.updated_at, change.label("change"))


CHANGES = (
    union_all(*(build_changes_query(*item) for item in SYNCED_MODELS.items()))
    .order_by("updated_at")
    .limit(bindparam("page_size"))
    .subquery()
)

AGGREGATED_CHANGES = select(
    func.json_agg(aggregate_order_by(CHANGES.c.change, CHANGES.c.updated_at)).label("changes"),
    func.max(CHANGES.c.updated_at).label("last_stamp"),
).subquery()

IS_CURSOR_ISSUED_QUERY = (
    select(ProcessedRequest.first_stamp <= bindparam("since"))
    .where(
        ProcessedRequest.owner_uid == bindparam("owner_uid"),
        ProcessedRequest.last_stamp >= bindparam("since"),
    )
    .order_by(ProcessedRequest.last_stamp)
    .limit(1)
)

# One statement reads from one snapshot, without the round trips of a transaction.
PAGE_QUERY = (
    select(
        User.last_changed_at,
        User.reset_count,
        User.reset_at,
        IS_CURSOR_ISSUED_QUERY.label("is_cursor_issued"),
        AGGREGATED_CHANGES,
    )
    .join_from(User, AGGREGATED_CHANGES, true())
    .where(User.uid == bindparam("owner_uid"))
)

TOTAL_COUNT_QUERY = select(func.count()).select_from(
    union_all(
        *(
            select(model.updated_at).where(model.owner_uid == bindparam("owner_uid"))
            for model in SYNCED_MODELS.values()
        )
    ).subquery()
)
