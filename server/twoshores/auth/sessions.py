"""Session tokens: a signed JWT that points at a revocable row."""

from datetime import timedelta
from functools import lru_cache
from http import HTTPStatus
from uuid import UUID

import jwt
from blinker import Signal
from sqlalchemy import ColumnElement, delete, select, update

from twoshores.auth import schemas
from twoshores.auth.models import Session, User
from twoshores.clock import get_current_time
from twoshores.config import get_settings
from twoshores.errors import ApiError, ErrorCode, ForbiddenError
from twoshores.extensions import db, find_by_id

TOKEN_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 4096
SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_ACTIVE_RESOLUTION = timedelta(minutes=1)

session_ended = Signal("Sent after a commit, with the id of the deleted session as the sender.")


def create_session(owner_uid: UUID, device_name: str, app_name: str) -> str:
    """Commit a new session and return its token."""
    session = Session(owner_uid=owner_uid, device_name=device_name, app_name=app_name)
    db.session.add(session)
    db.session.commit()
    claims = {"sub": str(owner_uid), "sid": str(session.id)}
    return jwt.encode(
        claims, load_signing_key(get_settings().secret_key), algorithm=TOKEN_ALGORITHM
    )


def authenticate_token(token: str) -> Session:
    """Return the active session of `token`, or raise a 401 error. Call it before any query."""
    try:
        uid, session_id = decode_token(token, get_settings().secret_key)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, "A valid bearer token is required"
        ) from None

    # Autocommit saves the round trips of BEGIN and COMMIT.
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    session = find_by_id(Session, session_id)
    now = get_current_time()
    if session is None or now - session.last_active_at > SESSION_IDLE_TIMEOUT:
        is_user_deleted = db.session.get(User, uid) is None
        code = ErrorCode.ACCOUNT_DELETED if is_user_deleted else ErrorCode.UNAUTHORIZED
        raise ApiError(HTTPStatus.UNAUTHORIZED, code, "The session has ended")

    if now - session.last_active_at > LAST_ACTIVE_RESOLUTION:
        db.session.execute(
            update(Session).where(Session.id == session.id).values(last_active_at=now)
        )
    # This frees the connection, which a slowly arriving request body would otherwise occupy.
    db.session.commit()
    return session


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, secret_key: str) -> tuple[UUID, UUID]:
    """Return the uid and the session id. A token has no expiry, so the result never changes."""
    claims = jwt.decode(token, load_signing_key(secret_key), algorithms=[TOKEN_ALGORITHM])
    return UUID(claims["sub"]), UUID(claims["sid"])


def list_sessions(current_session: Session) -> list[schemas.Session]:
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
    session = db.session.get(Session, session_id)
    if session is not None and session.owner_uid != owner_uid:
        raise ForbiddenError(f"Session {session_id} belongs to another user")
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
