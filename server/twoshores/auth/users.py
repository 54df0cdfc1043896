"""Creating a user, and the lock that serializes the user's writes."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from twoshores.auth.models import User
from twoshores.errors import ApiError, ErrorCode
from twoshores.extensions import db

USER_LOCK_QUERY = (
    select(User)
    .where(User.uid == bindparam("uid"))
    # FOR NO KEY UPDATE does not block the foreign key checks of other transactions.
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def find_or_create_user(email: str) -> UUID:
    # Unlike DO NOTHING, the update returns an existing row, and locks it against deletion.
    return db.session.execute(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.uid)
    ).scalar_one()


def lock_user(uid: UUID) -> User:
    """Lock the user's row until the end of the database transaction, or raise a 401 error."""
    user = db.session.scalar(USER_LOCK_QUERY, {"uid": uid})
    if user is None:
        raise build_user_deleted_error()
    return user


def build_user_deleted_error() -> ApiError:
    return ApiError(HTTPStatus.UNAUTHORIZED, ErrorCode.ACCOUNT_DELETED, "The user was deleted")
