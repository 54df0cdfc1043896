from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from twoshores.auth.models import OwnedByUser, User
from twoshores.clock import get_current_time
from twoshores.extensions import Base


class FamilyLink(OwnedByUser, Base):
    __tablename__ = "family_links"
    __table_args__ = (
        Index(None, "owner_uid"),
        Index(None, "viewer_uid"),
        Index(None, "invite_email"),
        Index(
            None,
            "owner_uid",
            "invite_email",
            unique=True,
            postgresql_where=text("status <> 'revoked'"),
        ),
        CheckConstraint("status IN ('pending', 'active', 'revoked')", name="known_status"),
        CheckConstraint("status <> 'active' OR viewer_uid IS NOT NULL", name="active_has_viewer"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    viewer_uid: Mapped[UUID | None] = mapped_column(ForeignKey("users.uid", ondelete="CASCADE"))
    invite_email: Mapped[str]
    status: Mapped[str] = mapped_column(default="pending")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    owner: Mapped[User] = relationship(
        foreign_keys="FamilyLink.owner_uid", lazy="joined", innerjoin=True
    )

    @property
    def owner_email(self) -> str:
        return self.owner.email


class InviteMail(OwnedByUser, Base):
    """A sent invitation. It counts towards the daily limit even after its link has ended."""

    __tablename__ = "invite_mails"
    __table_args__ = (Index(None, "owner_uid", "sent_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
