"""Session tokens: a signed JWT that points at a revocable row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from http import HTTPStatus
from uuid import UUID

import jwt
from blinker import Signal
from sqlalchemy import ColumnElement, bindparam, delete, exists, select, update

from twoshores.auth import schemas
from twoshores.auth.models import Session, User
from twoshores.auth.ownership import find_owned_row
from twoshores.auth.users import build_user_deleted_error
from twoshores.clock import get_current_time
from twoshores.config import get_settings
from twoshores.connections import connect_with_autocommit
from twoshores.errors import ApiError, ErrorCode
from twoshores.extensions import db

TOKEN_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 4096
SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_ACTIVE_RESOLUTION = timedelta(minutes=1)

session_ended = Signal("Sent after a commit, with the id of the deleted session as the sender.")


@dataclass(frozen=True)
class ActiveSession:
    id: UUID
    owner_uid: UUID
    device_name: str
    created_at: datetime


# Every request runs this statement. Building one costs more than running it.
SESSION_QUERY = select(Session.device_name, Session.created_at, Session.last_active_at).where(
    Session.id == bindparam("id")
)


def create_session(owner_uid: UUID, device_name: str, app_name: str) -> str:
    """Commit a new session and return its token."""
    session = Session(owner_uid=owner_uid, device_name=device_name, app_name=app_name)
    db.session.add(session)
    db.session.commit()
    claims = {"sub": str(owner_uid), "sid": str(session.id)}
    return jwt.encode(
        claims, load_signing_key(get_settings().secret_key), algorithm=TOKEN_ALGORITHM
    )


def authenticate_token(token: str) -> ActiveSession:
    """Return the active session of `token`, or raise a 401 error. Call it before any query."""
    try:
        uid, session_id = decode_token(token, get_settings().secret_key)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, "A valid bearer token is required"
        ) from None

    # The connection is released here, so that a slowly arriving request body occupies none.
    with connect_with_autocommit() as connection:
        row = connection.execute(SESSION_QUERY, {"id": session_id}).first()
        now = get_current_time()
        if row is None or now - row.last_active_at > SESSION_IDLE_TIMEOUT:
            if not connection.scalar(select(exists().where(User.uid == uid))):
                raise build_user_deleted_error()
            raise ApiError(HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, "The session has ended")
        if now - row.last_active_at > LAST_ACTIVE_RESOLUTION:
            connection.execute(update(Session).filter_by(id=session_id).values(last_active_at=now))
    return ActiveSession(session_id, uid, row.device_name, row.created_at)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, secret_key: str) -> tuple[UUID, UUID]:
    """Return the uid and the session id. A token has no expiry, so the result never changes."""
    claims = jwt.decode(token, load_signing_key(secret_key), algorithms=[TOKEN_ALGORITHM])
    return UUID(claims["sub"]), UUID(claims["sid"])


def list_sessions(current_session: ActiveSession) -> list[schemas.Session]:
    sessions = db.session.scalars(
        select(Session)
        .where(Session.owner_uid == current_session.owner_uid, ~build_expiry_condition())
        .order_by(Session.last_active_at.desc())
    )
    return [
        schemas.Session(
            id=session.id,
            uid=session.owner_uid,
            device_name=session.device_name,
            app_name=session.app_name,
            last_active_at=session.last_active_at,
            is_current=session.id == current_session.id,
        )
        for session in sessions
    ]


def end_session(owner_uid: UUID, session_id: UUID) -> None:
    """Revoke a session. Ending a missing session succeeds."""
    if find_owned_row(owner_uid, Session, session_id):
        end_sessions_where(Session.id == session_id)


def end_sessions_where(condition: ColumnElement[bool]) -> None:
    session_ids = db.session.scalars(delete(Session).where(condition).returning(Session.id)).all()
    db.session.commit()
    for session_id in session_ids:
        session_ended.send(session_id)


def build_expiry_condition() -> ColumnElement[bool]:
    return Session.last_active_at < get_current_time() - SESSION_IDLE_TIMEOUT


def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)
