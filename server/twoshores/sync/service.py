"""Reading a page of changes."""

from collections import defaultdict
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Row

from twoshores.auth.users import build_user_deleted_error
from twoshores.connections import connect_with_autocommit
from twoshores.sync.queries import PAGE_QUERY, TOTAL_COUNT_QUERY
from twoshores.sync.schemas import SyncPage

PAGE_SIZE = 2000
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


def read_page(owner_uid: UUID, cursor: datetime | None) -> SyncPage:
    """Return the first PAGE_SIZE changes after `cursor`, read from one snapshot."""
    since = cursor or INITIAL_CURSOR
    with connect_with_autocommit() as connection:
        page = fetch_page(connection, owner_uid, since)
        is_reset = page.reset_at is not None and INITIAL_CURSOR < since < page.reset_at
        is_cursor_known = page.is_cursor_issued or since in (INITIAL_CURSOR, page.last_changed_at)
        if is_reset or not is_cursor_known:
            since = INITIAL_CURSOR
            page = fetch_page(connection, owner_uid, since)

        changes = page.changes or []
        has_more = len(changes) == PAGE_SIZE and page.last_stamp < page.last_changed_at
        total_count = None
        if has_more and since == INITIAL_CURSOR:
            total_count = connection.scalar(TOTAL_COUNT_QUERY, {"owner_uid": owner_uid})

    next_cursor = page.last_stamp if has_more else page.last_changed_at or INITIAL_CURSOR
    return SyncPage(
        **group_changes(changes),
        next_cursor=format_cursor(next_cursor),
        has_more=has_more,
        reset_count=page.reset_count,
        is_reset=is_reset,
        is_cursor_unknown=not (is_reset or is_cursor_known),
        total_count=total_count,
    )


def fetch_page(connection: Connection, owner_uid: UUID, since: datetime) -> Row[*tuple[Any, ...]]:
    parameters = {"owner_uid": owner_uid, "since": since, "page_size": PAGE_SIZE}
    page = connection.execute(PAGE_QUERY, parameters).first()
    if page is None:
        raise build_user_deleted_error()
    return page


def group_changes(changes: list[tuple[str, dict[str, Any]]]) -> dict[str, Any]:
    """Return the rows by attribute of SyncPage."""
    rows: dict[str, Any] = defaultdict(list)
    for attribute, row in changes:
        rows[attribute].append(row)
    if "profile" in rows:
        (rows["profile"],) = rows["profile"]
    return rows


def format_cursor(stamp: datetime) -> str:
    return stamp.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")
