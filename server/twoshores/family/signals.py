"""Telling a user's devices to download the family links and the shared records again."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, select

from twoshores.auth.models import User
from twoshores.extensions import db
from twoshores.family.models import FamilyLink
from twoshores.sync.live import notify_user

SHARED_CHANGED_EVENT = "sharedChanged"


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
