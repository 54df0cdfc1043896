from datetime import datetime
from typing import ClassVar, Literal
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from twoshores.auth.models import OwnedByUser
from twoshores.extensions import Base

RecordTypeName = Literal[
    "account", "transaction", "category", "payee", "budget", "loan", "recurringRule"
]


class SyncedRow(OwnedByUser, Base):
    """A row that GET /sync delivers. Only a ChangeSet may write it."""

    __abstract__ = True

    # The change stamp: distinct and increasing among the rows of one owner.
    updated_at: Mapped[datetime] = mapped_column(sort_order=1)


class Record(SyncedRow):
    """A synced row with a client-generated id, whose deletion leaves a tombstone."""

    __abstract__ = True

    type_name: ClassVar[RecordTypeName]

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(sort_order=1)


class Tombstone(SyncedRow):
    __tablename__ = "tombstones"
    __table_args__ = (
        PrimaryKeyConstraint("owner_uid", "id", "type"),
        Index(None, "owner_uid", "updated_at"),
    )

    id: Mapped[UUID]
    type: Mapped[str]


class ProcessedRequest(OwnedByUser, Base):
    """A committed write. It detects repeated requests, and cursors that were never issued."""

    __tablename__ = "processed_requests"
    __table_args__ = (
        PrimaryKeyConstraint("owner_uid", "client_request_id"),
        Index(None, "owner_uid", "last_stamp"),
    )

    client_request_id: Mapped[UUID]
    record_id: Mapped[UUID | None]
    first_stamp: Mapped[datetime]
    last_stamp: Mapped[datetime]
