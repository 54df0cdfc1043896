"""Users that skip the sign-in code."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from twoshores.auth.models import User
from twoshores.extensions import db


def find_or_create_uid(email: str) -> UUID:
    db.session.execute(insert(User).values(email=email.lower()).on_conflict_do_nothing())
    return db.session.scalars(select(User.uid).filter_by(email=email.lower())).one()
