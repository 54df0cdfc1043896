"""The write path of all synced rows.

A filter on `updated_at > since` misses a row whose transaction commits late. A ChangeSet
therefore locks its owner's row first, and gives each changed row a distinct stamp above the
owner's last one, so that stamp order is commit order.
"""

from collections.abc import Callable
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from blinker import Signal
from sqlalchemy import ColumnElement, Row, bindparam, delete, func, insert, literal, select, update

from twoshores.auth.models import User
from twoshores.clock import get_current_time
from twoshores.errors import ApiError, ConflictError, ErrorCode
from twoshores.extensions import db
from twoshores.sync.models import ProcessedRequest, Record, SyncedRow, Tombstone

STAMP_STEP = timedelta(microseconds=1)

changes_committing = Signal("Sent before a commit, with the ChangeSet as the sender.")
changes_committed = Signal("Sent after a commit, with the ChangeSet as the sender.")

# Every write runs these statements. Building one costs more than running it.
OWNER_LOCK_QUERY = (
    select(User)
    .where(User.uid == bindparam("uid"))
    # FOR NO KEY UPDATE does not block the foreign key checks of other transactions.
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
PROCESSED_REQUEST_QUERY = select(ProcessedRequest.record_id).where(
    ProcessedRequest.owner_uid == bindparam("uid"),
    ProcessedRequest.client_request_id == bindparam("request_id"),
)
COMMIT_STATEMENT = (
    insert(ProcessedRequest)
    .values(
        owner_uid=bindparam("user"),
        client_request_id=bindparam("request"),
        record_id=bindparam("record"),
        first_stamp=bindparam("first"),
        last_stamp=bindparam("last"),
    )
    .add_cte(
        update(User)
        .where(User.uid == bindparam("user"))
        .values(last_changed_at=bindparam("last"))
        .cte()
    )
)


class ChangeSet:
    """One database transaction on the rows of one owner."""

    def __init__(self, owner: User) -> None:
        self.owner = owner
        self.after_commit: list[Callable[[], None]] = []
        self._last_stamp = get_current_time()
        if owner.last_changed_at is not None:
            self._last_stamp = max(self._last_stamp, owner.last_changed_at)
        # A commit that changes no row makes this value the cursor, so the range includes it.
        self._first_stamp = self._last_stamp

    def find_processed_request(self, client_request_id: UUID | None) -> Row[UUID | None] | None:
        """Return a row with the `record_id` of the committed request, or None for a new one."""
        if client_request_id is None:
            return None
        parameters = {"uid": self.owner.uid, "request_id": client_request_id}
        return db.session.connection().execute(PROCESSED_REQUEST_QUERY, parameters).first()

    def require_reset_count(self, reset_count: int | None) -> None:
        """Refuse a write that was queued before the latest "Delete all data"."""
        if reset_count is not None and reset_count < self.owner.reset_count:
            raise ConflictError(
                ErrorCode.DATA_RESET,
                f"resetCount is {reset_count}, expected {self.owner.reset_count}",
                "reset_count",
            )

    def allocate_stamp(self) -> datetime:
        self._last_stamp += STAMP_STEP
        return self._last_stamp

    def save(self, row: SyncedRow) -> None:
        row.updated_at = self.allocate_stamp()
        db.session.add(row)

    def update_where(
        self, model: type[Record], condition: ColumnElement[bool], **values: Any
    ) -> None:
        """Set `values` on the owner's rows of `model` that match `condition`, in one statement."""
        stamps = (
            select(model.id, self._build_stamp_column())
            .where(model.owner_uid == self.owner.uid, condition)
            .subquery()
        )
        updated = (
            update(model)
            .where(model.id == stamps.c.id)
            .values(updated_at=stamps.c.stamp, **values)
            .returning(model.updated_at)
            .cte()
        )
        self._advance_past(updated.c.updated_at)

    def delete_where(self, model: type[Record], condition: ColumnElement[bool]) -> None:
        """Replace the owner's rows of `model` that match `condition` with tombstones."""
        deleted = (
            delete(model)
            .where(model.owner_uid == self.owner.uid, condition)
            .returning(model.owner_uid, model.id)
            .cte()
        )
        tombstones = select(deleted, literal(model.type_name), self._build_stamp_column())
        inserted = (
            insert(Tombstone)
            .from_select(["owner_uid", "id", "type", "updated_at"], tombstones)
            .returning(Tombstone.updated_at)
            .cte()
        )
        self._advance_past(inserted.c.updated_at)

    def commit(self, client_request_id: UUID | None = None, record_id: UUID | None = None) -> None:
        parameters = {
            "user": self.owner.uid,
            "request": client_request_id or uuid4(),
            "record": record_id,
            "first": self._first_stamp,
            "last": self._last_stamp,
        }
        db.session.connection().execute(COMMIT_STATEMENT, parameters)
        changes_committing.send(self)
        db.session.commit()
        changes_committed.send(self)
        for callback in self.after_commit:
            callback()

    def _build_stamp_column(self) -> ColumnElement[datetime]:
        offset = literal(STAMP_STEP).op("*")(func.row_number().over())
        return (literal(self._last_stamp) + offset).label("stamp")

    def _advance_past(self, stamp_column: ColumnElement[datetime]) -> None:
        """Execute the statement behind `stamp_column`, and continue after its highest stamp."""
        db.session.flush()
        self._last_stamp = db.session.scalar(select(func.max(stamp_column))) or self._last_stamp


def begin_changes(owner_uid: UUID) -> ChangeSet:
    """Lock the owner's row until the end of the database transaction."""
    owner = db.session.scalar(OWNER_LOCK_QUERY, {"uid": owner_uid})
    if owner is None:
        raise build_user_deleted_error()
    return ChangeSet(owner)


def build_user_deleted_error() -> ApiError:
    """Return the error for a user who was deleted after the request was authenticated."""
    return ApiError(HTTPStatus.UNAUTHORIZED, ErrorCode.ACCOUNT_DELETED, "The user was deleted")
