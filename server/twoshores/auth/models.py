from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from twoshores.clock import get_current_time
from twoshores.extensions import Base


class User(Base):
    __tablename__ = "users"

    uid: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The highest change stamp of this user's rows; see sync/changes.py.
    last_changed_at: Mapped[datetime | None]
    # The number of "Delete all data" requests, and the change stamp of the latest.
    reset_count: Mapped[int] = mapped_column(default=0)
    reset_at: Mapped[datetime | None]


class OwnedByUser:
    """Mixin for every table of user data. Deleting the user deletes the rows."""

    owner_uid: Mapped[UUID] = mapped_column(
        ForeignKey("users.uid", ondelete="CASCADE"), sort_order=-1
    )


class Session(OwnedByUser, Base):
    __tablename__ = "sessions"
    __table_args__ = (Index(None, "owner_uid"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_name: Mapped[str]
    app_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)


class EmailCode(Base):
    """A sign-in code. The row outlives the code, because the sending limits count it."""

    __tablename__ = "email_codes"
    __table_args__ = (Index(None, "email", "created_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_sent: Mapped[bool] = mapped_column(default=False)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ClientRequest(Base):
    """A request to a public route. `key` is a keyed hash of the action and the client's IP."""

    __tablename__ = "client_requests"
    __table_args__ = (Index(None, "key", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
