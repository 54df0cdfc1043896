"""Telling a user's devices to download the family links and the shared records again.

A signal for every write would reveal when the owner uses a private account. A viewer is therefore
signalled only when a checksum of the shared view changes, whichever write changed it.
"""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, func, select, union_all

from twoshores.auth.models import User
from twoshores.extensions import db
from twoshores.family import shared_view
from twoshores.family.models import FamilyLink
from twoshores.sync.changes import ChangeSet, changes_committing
from twoshores.sync.live import notify_user

SHARED_CHANGED_EVENT = "sharedChanged"

# Deleting a viewer deletes the link without the owner's lock, hence the row lock.
ACTIVE_LINKS_QUERY = (
    select(FamilyLink)
    .where(FamilyLink.owner_uid == shared_view.OWNER_UID, FamilyLink.status == "active")
    .with_for_update(of=FamilyLink)
)

ROW_HASHES = union_all(
    *(
        select(func.hash_record_extended(rows.table_valued(), 0).label("row_hash"))
        for rows in (
            shared_view.ACCOUNTS_QUERY.subquery(),
            shared_view.TRANSACTIONS_CTE,
            shared_view.CATEGORIES_QUERY.subquery(),
            shared_view.PAYEES_QUERY.subquery(),
        )
    )
).subquery()

CHECKSUM_QUERY = select(func.bit_xor(ROW_HASHES.c.row_hash, type_=BigInteger))


def compute_view_checksum(owner_uid: UUID) -> int | None:
    """Return None if the owner shares nothing. The caller must hold the owner's lock."""
    db.session.flush()
    return db.session.scalar(CHECKSUM_QUERY, {"owner_uid": owner_uid})


@changes_committing.connect
def schedule_viewer_signals(changes: ChangeSet) -> None:
    links = db.session.scalars(ACTIVE_LINKS_QUERY, {"owner_uid": changes.owner.uid}).all()
    if not links:
        return
    checksum = compute_view_checksum(changes.owner.uid)
    for link in links:
        if link.viewer_uid and link.view_checksum != checksum:
            link.view_checksum = checksum
            changes.after_commit.append(partial(notify_users, [link.viewer_uid]))


def notify_parties(link: FamilyLink) -> None:
    notify_users(find_party_uids(FamilyLink.id == link.id))


def find_party_uids(condition: ColumnElement[bool]) -> set[UUID]:
    """Return the owners and the registered invitees of the links that match `condition`."""
    rows = db.session.execute(
        select(FamilyLink.owner_uid, User.uid)
        .outerjoin(User, User.email == FamilyLink.invite_email)
        .where(condition)
    )
    return {uid for row in rows for uid in row if uid}


def notify_users(uids: Iterable[UUID]) -> None:
    for uid in uids:
        notify_user(uid, SHARED_CHANGED_EVENT)
