"""Listing, accepting and ending family links."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from twoshores.auth.models import User
from twoshores.errors import ForbiddenError, NotFoundError
from twoshores.extensions import db
from twoshores.family import schemas
from twoshores.family.models import FamilyLink
from twoshores.family.signals import find_party_uids, notify_parties


def list_links(uid: UUID) -> schemas.Family:
    links = db.session.scalars(
        select(FamilyLink)
        .where(has_party(uid), FamilyLink.status != "revoked")
        .order_by(FamilyLink.created_at)
    ).all()
    received = [link for link in links if link.owner_uid != uid]
    return schemas.Family(
        members=[link for link in links if link.owner_uid == uid],
        invitations=[link for link in received if link.status == "pending"],
        owners=[link for link in received if link.status == "active"],
    )


def accept_link(uid: UUID, link_id: UUID) -> FamilyLink:
    """Accepting an active link again succeeds."""
    link = get_locked_link(uid, link_id)
    if link.owner_uid == uid or link.status == "revoked":
        raise ForbiddenError(f"Link {link_id} is not an open invitation to the caller")
    link.viewer_uid = uid
    link.status = "active"
    db.session.commit()
    notify_parties(link)
    return link


def end_link(uid: UUID, link_id: UUID) -> None:
    """Revoke, decline or leave. Ending a missing or ended link succeeds."""
    link = find_locked_link(uid, link_id)
    if link is None or link.status == "revoked":
        return
    link.status = "revoked"
    db.session.commit()
    notify_parties(link)


def delete_user_links(uid: UUID) -> set[UUID]:
    """Delete the links from and to the user. Return the users to signal after the commit."""
    party_uids = find_party_uids(has_party(uid) & (FamilyLink.status != "revoked"))
    db.session.execute(delete(FamilyLink).where(has_party(uid)))
    return party_uids - {uid}


def has_party(uid: UUID) -> ColumnElement[bool]:
    email = select(User.email).where(User.uid == uid).correlate(None).scalar_subquery()
    return (FamilyLink.owner_uid == uid) | (FamilyLink.invite_email == email)


def find_locked_link(uid: UUID, link_id: UUID) -> FamilyLink | None:
    """Lock the link's owner and return the link. Raises a 403 error unless `uid` is a party."""
    is_this_link = FamilyLink.id == link_id
    row = db.session.execute(
        select(FamilyLink.owner_uid, has_party(uid)).where(is_this_link)
    ).first()
    if row is None:
        return None
    owner_uid, is_party = row
    if not is_party:
        raise ForbiddenError(f"Link {link_id} belongs to other users")
    # lock_user would tell an invitee that the caller was deleted, if the owner just was.
    db.session.get(User, owner_uid, with_for_update={"key_share": True})
    return db.session.get(FamilyLink, link_id, with_for_update={"of": FamilyLink})


def get_locked_link(uid: UUID, link_id: UUID) -> FamilyLink:
    if link := find_locked_link(uid, link_id):
        return link
    raise NotFoundError(f"Link {link_id} does not exist")
