"""Exchanging a code or a passkey assertion for a session."""

from uuid import UUID

from twoshores.auth.email_codes import redeem_code
from twoshores.auth.models import User
from twoshores.auth.schemas import SignInResult, VerifyInput
from twoshores.auth.sessions import create_session
from twoshores.errors import InvalidFieldError
from twoshores.extensions import db
from twoshores.passkeys.service import verify_assertion


def sign_in(credentials: VerifyInput) -> SignInResult:
    uid = verify_credentials(credentials)
    email = db.session.get_one(User, uid).email
    token = create_session(uid, credentials.device_name, credentials.app_name)
    return SignInResult(token=token, uid=uid, email=email)


def verify_credentials(credentials: VerifyInput) -> UUID:
    if credentials.passkey is not None:
        return verify_assertion(credentials.passkey)
    if credentials.email is None:
        raise InvalidFieldError("email", "email is required without passkey")
    if credentials.code is None:
        raise InvalidFieldError("code", "code is required without passkey")
    return redeem_code(credentials.email, credentials.code)
