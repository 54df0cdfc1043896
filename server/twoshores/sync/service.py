"""Reading a page of changes."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, bindparam, func, literal, select, union_all

from twoshores.auth.models import User
from twoshores.ledger import models as ledger
from twoshores.sync.changes import build_user_deleted_error
from twoshores.sync.models import ProcessedRequest, SyncedRow, Tombstone
from twoshores.sync.schemas import SyncPage
from twoshores.sync.snapshot import fetch_dicts, open_snapshot

PAGE_SIZE = 2000
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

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

# The statements are built once, because building one costs more than running it.
IS_CURSOR_KNOWN_QUERY = (
    select(ProcessedRequest.first_stamp <= bindparam("since"))
    .where(
        ProcessedRequest.owner_uid == bindparam("owner_uid"),
        ProcessedRequest.last_stamp >= bindparam("since"),
    )
    .order_by(ProcessedRequest.last_stamp)
    .limit(1)
)

OWNER_QUERY = select(
    User.last_changed_at, User.reset_count, User.reset_at, IS_CURSOR_KNOWN_QUERY.scalar_subquery()
).where(User.uid == bindparam("owner_uid"))

CHANGE_QUERIES = {
    name: select(literal(name).label("name"), model.updated_at).where(
        model.owner_uid == bindparam("owner_uid"), model.updated_at > bindparam("since")
    )
    for name, model in SYNCED_MODELS.items()
}

CHANGE_COUNT_QUERY = select(func.count()).select_from(
    union_all(*CHANGE_QUERIES.values()).subquery()
)

PAGE_CHANGES = (
    union_all(
        *(
            query.order_by("updated_at").limit(bindparam("page_size"))
            for query in CHANGE_QUERIES.values()
        )
    )
    .order_by("updated_at")
    .limit(bindparam("page_size"))
    .subquery()
)

PAGE_EXTENT_QUERY = select(
    func.array_agg(PAGE_CHANGES.c.name.distinct()),
    func.max(PAGE_CHANGES.c.updated_at),
    func.count(),
)

ROW_QUERIES = {
    name: select(model.__table__)
    .where(
        model.owner_uid == bindparam("owner_uid"),
        model.updated_at > bindparam("since"),
        model.updated_at <= bindparam("until"),
    )
    .order_by(model.updated_at)
    for name, model in SYNCED_MODELS.items()
}


def read_page(owner_uid: UUID, since: datetime | None) -> SyncPage:
    """Return the first PAGE_SIZE changes after `since`, read from one snapshot."""
    with open_snapshot() as connection:
        return read_changes(connection, owner_uid, since or INITIAL_CURSOR)


def read_changes(connection: Connection, owner_uid: UUID, since: datetime) -> SyncPage:
    owner = connection.execute(OWNER_QUERY, {"owner_uid": owner_uid, "since": since}).first()
    if owner is None:
        raise build_user_deleted_error()
    last_changed_at, reset_count, reset_at, is_cursor_known = owner
    if since == (last_changed_at or INITIAL_CURSOR):
        return SyncPage(next_cursor=format_cursor(since), reset_count=reset_count)

    is_reset = reset_at is not None and INITIAL_CURSOR < since < reset_at
    is_cursor_unknown = not (is_reset or is_cursor_known or since == INITIAL_CURSOR)
    if is_reset or is_cursor_unknown:
        since = INITIAL_CURSOR

    parameters = {"owner_uid": owner_uid, "since": since, "page_size": PAGE_SIZE}
    names, until, row_count = connection.execute(PAGE_EXTENT_QUERY, parameters).one()
    has_more = row_count == PAGE_SIZE and until < last_changed_at
    rows: dict[str, Any] = {
        name: fetch_dicts(connection, ROW_QUERIES[name], {**parameters, "until": until})
        for name in names or []
    }
    if "profile" in rows:
        (rows["profile"],) = rows["profile"]

    is_first_of_several = has_more and since == INITIAL_CURSOR
    return SyncPage(
        **rows,
        next_cursor=format_cursor(until if has_more else last_changed_at or INITIAL_CURSOR),
        has_more=has_more,
        reset_count=reset_count,
        is_reset=is_reset,
        is_cursor_unknown=is_cursor_unknown,
        total_count=(
            connection.scalar(CHANGE_COUNT_QUERY, parameters) if is_first_of_several else None
        ),
    )


def format_cursor(stamp: datetime) -> str:
    return stamp.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
