"""Sending e-mail over SMTP."""

import smtplib
import ssl
from contextlib import ExitStack
from http import HTTPStatus

from flask import current_app
from flask_mail import Connection, Mail, Message

from twoshores.config import get_settings
from twoshores.errors import ApiError, ErrorCode

SMTP_TIMEOUT_SECONDS = 10

mail = Mail()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout, accepts any certificate and prints messages."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        with ExitStack() as on_failure:
            on_failure.callback(host.close)
            if settings.mail_use_tls:
                host.starttls(context=ssl.create_default_context())
            if settings.mail_username and settings.mail_password:
                host.login(settings.mail_username, settings.mail_password)
            on_failure.pop_all()
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, or raise a 503 error.

    Commit first: an open transaction would hold its locks for as long as the SMTP server takes.
    """
    message = Message(subject, [recipient], body, sender=get_settings().mail_default_sender)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # The text of an SMTP error can contain the recipient's address.
        current_app.logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.MAIL_UNAVAILABLE, "The e-mail was not sent"
        ) from None
