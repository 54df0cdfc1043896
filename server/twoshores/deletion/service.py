from uuid import UUID

from sqlalchemy import delete, select

from twoshores.auth.models import EmailCode, Session, User
from twoshores.auth.sessions import session_ended
from twoshores.auth.users import lock_user
from twoshores.extensions import Base, db
from twoshores.family.links import delete_user_links
from twoshores.family.signals import notify_users
from twoshores.family.view_changes import watch_shared_accounts
from twoshores.ledger.models import Profile
from twoshores.ledger.records import RECORD_TYPES
from twoshores.passkeys.models import Passkey
from twoshores.sync.changes import begin_changes
from twoshores.sync.models import ProcessedRequest, Tombstone

DATA_MODELS: tuple[type[Base], ...] = (
    Tombstone,
    ProcessedRequest,
    *(record_type.model for record_type in RECORD_TYPES),
)


def delete_data(owner_uid: UUID) -> None:
    """Delete every record without tombstones. Devices learn of it from `isReset`."""
    changes = begin_changes(owner_uid)
    with watch_shared_accounts(changes):
        delete_records(owner_uid)
    changes.owner.reset_count += 1
    changes.owner.reset_at = changes.allocate_stamp()
    if profile := db.session.get(Profile, owner_uid):
        changes.save(profile)
    changes.commit()


def delete_user(uid: UUID) -> None:
    """Delete the user. Foreign keys cascade to every table that has an `owner_uid`."""
    # A sign-in locks its code before its user; the same order here prevents a deadlock.
    email = select(User.email).where(User.uid == uid).scalar_subquery()
    db.session.execute(delete(EmailCode).where(EmailCode.email == email))
    owner = lock_user(uid)
    # A sign-in locks its passkey before it refers to the user, so the cascade could deadlock.
    db.session.execute(delete(Passkey).where(Passkey.owner_uid == uid))
    session_ids = db.session.scalars(select(Session.id).where(Session.owner_uid == uid)).all()
    linked_uids = delete_user_links(uid)
    delete_records(uid)
    db.session.delete(owner)
    db.session.commit()
    notify_users(linked_uids)
    for session_id in session_ids:
        session_ended.send(session_id)


def delete_records(owner_uid: UUID) -> None:
    """Run one statement for each table, referring tables first."""
    data_tables = {model.__table__ for model in DATA_MODELS}
    for table in reversed(Base.metadata.sorted_tables):
        if table in data_tables:
            db.session.execute(delete(table).where(table.c.owner_uid == owner_uid))
