"""An SMTP server that prints and keeps messages instead of delivering them."""

import email
import email.policy
import re
import socket
from collections.abc import Iterator
from contextlib import contextmanager

import click
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from twoshores.schemas import ApiSchema

SIGN_IN_CODE = re.compile(r"\b\d{6}\b")


class CaughtMessage(ApiSchema):
    to: str
    subject: str
    body: str


class MailCatcher:
    def __init__(self) -> None:
        self._messages: list[CaughtMessage] = []

    @contextmanager
    def listen(self) -> Iterator[int]:
        """Accept mail on a free loopback port, and yield that port."""
        # The controller connects to its own port at start, so it cannot be given port 0.
        with socket.create_server(("127.0.0.1", 0)) as probe:
            host, port = probe.getsockname()
        controller = Controller(self, hostname=host, port=port, server_hostname="localhost")
        controller.start()
        try:
            yield port
        finally:
            controller.stop()

    def list_messages(self, recipient: str | None) -> list[CaughtMessage]:
        """Return the messages to `recipient`, or all of them, newest first."""
        return [
            message
            for message in reversed(self._messages)
            if recipient is None or message.to.lower() == recipient.lower()
        ]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        text_part = message.get_body(("plain",))
        subject = str(message["Subject"])
        body = text_part.get_content() if text_part else ""
        code = SIGN_IN_CODE.search(body)
        for recipient in envelope.rcpt_tos:
            self._messages.append(CaughtMessage(to=recipient, subject=subject, body=body))
            click.echo(f"Mail to {recipient}: {f'code {code[0]}' if code else subject}")
        return "250 OK"
