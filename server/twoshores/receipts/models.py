from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped

from twoshores.auth.models import OwnedByUser
from twoshores.extensions import Base


class Receipt(OwnedByUser, Base):
    """Two JPEG files. Deleting the transaction deletes them."""

    __tablename__ = "receipts"
    __table_args__ = (
        PrimaryKeyConstraint("owner_uid", "transaction_id"),
        ForeignKeyConstraint(
            ["owner_uid", "transaction_id"],
            ["transactions.owner_uid", "transactions.id"],
            ondelete="CASCADE",
        ),
    )

    transaction_id: Mapped[UUID]
    image: Mapped[bytes]
    thumbnail: Mapped[bytes]
