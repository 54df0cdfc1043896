"""The write path of all synced rows.

A filter on `updated_at > since` misses a row whose transaction commits late. A ChangeSet
therefore locks its owner's row first, and gives each changed row a distinct stamp above the
owner's last one, so that stamp order is commit order.
"""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from blinker import Signal
from sqlalchemy import ColumnElement, bindparam, delete, func, insert, literal, select, update

from twoshores.auth.models import User
from twoshores.auth.users import lock_user
from twoshores.clock import get_current_time
from twoshores.errors import ConflictError, ErrorCode
from twoshores.extensions import db
from twoshores.family.models import FamilyLink
from twoshores.sync.models import ProcessedRequest, Record, SyncedRow, Tombstone

STAMP_STEP = timedelta(microseconds=1)

changes_committed = Signal("Sent after a commit, with the ChangeSet as the sender.")

# Every write runs these statements. Building one costs more than running it.
PROCESSED_REQUEST_QUERY = select(ProcessedRequest.record_id).filter_by(
    owner_uid=bindparam("uid"), client_request_id=bindparam("request_id")
)
VIEWERS_QUERY = select(func.array_agg(FamilyLink.viewer_uid)).where(
    FamilyLink.owner_uid == bindparam("uid"), FamilyLink.status == "active"
)
# As subqueries of the locking statement, these would miss the commit for which it waited.
STATE_QUERY = select(
    PROCESSED_REQUEST_QUERY.exists(),
    PROCESSED_REQUEST_QUERY.scalar_subquery(),
    VIEWERS_QUERY.scalar_subquery(),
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


@dataclass
class ChangeSet:
    """One database transaction on the rows of one owner."""

    owner: User
    client_request_id: UUID
    is_repeat: bool
    """Whether a request with this `client_request_id` has been committed."""
    repeated_record_id: UUID | None
    """The record that the committed request wrote."""
    viewer_uids: list[UUID]
    after_commit: list[Callable[[], None]] = field(default_factory=list)

    def __post_init__(self) -> None:
        self._last_stamp = get_current_time()
        if self.owner.last_changed_at is not None:
            self._last_stamp = max(self._last_stamp, self.owner.last_changed_at)
        # A commit that changes no row makes this value the cursor, so the range includes it.
        self._first_stamp = self._last_stamp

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

    def commit(self, record_id: UUID | None = None) -> None:
        parameters = {
            "user": self.owner.uid,
            "request": self.client_request_id,
            "record": record_id,
            "first": self._first_stamp,
            "last": self._last_stamp,
        }
        db.session.connection().execute(COMMIT_STATEMENT, parameters)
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


def begin_changes(owner_uid: UUID, client_request_id: UUID | None = None) -> ChangeSet:
    """Lock the owner's row until the end of the database transaction."""
    owner = lock_user(owner_uid)
    request_id = client_request_id or uuid4()
    state = db.session.connection().execute(
        STATE_QUERY, {"uid": owner_uid, "request_id": request_id}
    )
    is_repeat, repeated_record_id, viewer_uids = state.one()
    return ChangeSet(owner, request_id, is_repeat, repeated_record_id, viewer_uids or [])
