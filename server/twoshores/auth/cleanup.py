"""The scheduled deletion of expired sign-in data."""

from sqlalchemy import delete

from twoshores.auth.email_codes import ADDRESS_LIMITS
from twoshores.auth.models import ClientRequest, EmailCode
from twoshores.auth.rate_limits import CLIENT_WINDOW
from twoshores.auth.sessions import build_expiry_condition, end_sessions_where
from twoshores.clock import get_current_time
from twoshores.extensions import db
from twoshores.passkeys.challenges import CHALLENGE_LIFETIME
from twoshores.passkeys.models import PasskeyChallenge

RETENTION_PERIODS = (
    (EmailCode.created_at, max(limit.window for limit in ADDRESS_LIMITS)),
    (ClientRequest.created_at, CLIENT_WINDOW),
    (PasskeyChallenge.created_at, CHALLENGE_LIFETIME),
)


def delete_expired_rows() -> None:
    """Delete the rows that can no longer authenticate anyone and that no rate limit counts."""
    for created_at, period in RETENTION_PERIODS:
        db.session.execute(delete(created_at.table).where(created_at < get_current_time() - period))
        db.session.commit()
    end_sessions_where(build_expiry_condition())
