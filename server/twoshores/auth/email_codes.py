"""Signing in with a one-time code sent by e-mail."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from twoshores.auth.hashing import compute_keyed_hash
from twoshores.auth.models import EmailCode
from twoshores.auth.rate_limits import (
    RateLimit,
    acquire_lock,
    count_client_request,
    enforce_rate_limit,
)
from twoshores.auth.users import find_or_create_user
from twoshores.clock import get_current_time
from twoshores.errors import ApiError, ErrorCode, InvalidFieldError
from twoshores.extensions import db
from twoshores.mail import send_mail

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_HOURLY_CODES_PER_CLIENT = 60
ADDRESS_LIMITS = (RateLimit(5, timedelta(hours=1)), RateLimit(10, timedelta(days=1)))

SUBJECT = "Your Two Shores sign-in code"
BODY = """\
Your sign-in code is {code}

Enter it in Two Shores within 10 minutes. It works once.

If you didn't ask for a code, ignore this e-mail. Don't share the code with anyone.
"""


def send_code(email: str, client_ip: str) -> None:
    """E-mail a new code. A failed delivery keeps the previous code and the address's quota."""
    count_client_request("email-code", client_ip, MAX_HOURLY_CODES_PER_CLIENT)
    acquire_lock(email)
    for limit in ADDRESS_LIMITS:
        enforce_rate_limit(limit, EmailCode.created_at, EmailCode.email == email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    email_code = EmailCode(email=email, code_hash=compute_keyed_hash(email, code))
    db.session.add(email_code)
    db.session.commit()

    is_this_code = EmailCode.id == email_code.id
    try:
        send_mail(email, SUBJECT, BODY.format(code=code))
    except ApiError:
        db.session.execute(delete(EmailCode).where(is_this_code))
        db.session.commit()
        raise
    # A code that could be tried before delivery would give attempts that no limit counts.
    db.session.execute(update(EmailCode).where(is_this_code).values(is_sent=True))
    db.session.commit()


def redeem_code(email: str, code: str) -> UUID:
    """Use up the latest code of `email`, and return the uid of its user, who may be new."""
    email_code = db.session.scalar(
        select(EmailCode)
        .where(EmailCode.email == email, EmailCode.is_sent)
        .order_by(EmailCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if email_code is None or not is_redeemable(email_code):
        raise build_invalid_code_error()
    if not hmac.compare_digest(email_code.code_hash, compute_keyed_hash(email, code)):
        email_code.attempt_count += 1
        db.session.commit()
        raise build_invalid_code_error()
    email_code.is_used = True
    return find_or_create_user(email)


def is_redeemable(email_code: EmailCode) -> bool:
    return (
        not email_code.is_used
        and email_code.attempt_count < MAX_ATTEMPT_COUNT
        and get_current_time() - email_code.created_at < CODE_LIFETIME
    )


def build_invalid_code_error() -> ApiError:
    # A 401 would tell a signed-in client, which is confirming a PIN reset, that its session ended.
    message = f"code is wrong, expired, used or past its {MAX_ATTEMPT_COUNT} attempts"
    return InvalidFieldError("code", message, ErrorCode.INVALID_CODE)
