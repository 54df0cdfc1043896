from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from twoshores.auth.models import OwnedByUser
from twoshores.clock import get_current_time
from twoshores.extensions import Base


class Passkey(OwnedByUser, Base):
    __tablename__ = "passkeys"
    __table_args__ = (Index(None, "owner_uid"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    device_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    """A single-use challenge: for registration if it has an owner, otherwise for sign-in."""

    __tablename__ = "passkey_challenges"
    __table_args__ = (Index(None, "owner_uid"),)

    challenge: Mapped[bytes] = mapped_column(primary_key=True)
    owner_uid: Mapped[UUID | None] = mapped_column(ForeignKey("users.uid", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
