"""Session tokens: a signed JWT that points at a revocable row."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlalchemy import update

from twoshores.auth.models import Session, User
from twoshores.clock import get_current_time
from twoshores.config import get_settings
from twoshores.errors import ApiError, ErrorCode
from twoshores.extensions import db

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_ACTIVE_RESOLUTION = timedelta(minutes=1)


def create_session(owner_uid: UUID, device_name: str, app_name: str) -> str:
    """Commit a new session and return its token."""
    session = Session(owner_uid=owner_uid, device_name=device_name, app_name=app_name)
    db.session.add(session)
    db.session.commit()
    claims = {"sub": str(owner_uid), "sid": str(session.id)}
    return jwt.encode(claims, load_signing_key(), algorithm=TOKEN_ALGORITHM)


def authenticate_token(token: str) -> Session:
    """Return the active session of `token`, or raise a 401 error."""
    try:
        claims = jwt.decode(token, load_signing_key(), algorithms=[TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, "A valid bearer token is required"
        ) from None

    session = db.session.get(Session, UUID(claims["sid"]))
    now = get_current_time()
    if session is None or now - session.last_active_at > SESSION_IDLE_TIMEOUT:
        is_user_deleted = db.session.get(User, UUID(claims["sub"])) is None
        code = ErrorCode.ACCOUNT_DELETED if is_user_deleted else ErrorCode.UNAUTHORIZED
        raise ApiError(HTTPStatus.UNAUTHORIZED, code, "The session has ended")

    if now - session.last_active_at > LAST_ACTIVE_RESOLUTION:
        db.session.execute(
            update(Session).where(Session.id == session.id).values(last_active_at=now)
        )
        db.session.commit()
    return session


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key, TOKEN_ALGORITHM)
