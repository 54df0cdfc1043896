"""An SMTP server on the loopback interface that keeps the messages it receives."""

import re
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.network import find_free_port


@dataclass(frozen=True)
class ReceivedMessage:
    recipient: str
    subject: str
    body: str


class Mailbox:
    """Set `is_refusing` to make each delivery fail."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.is_refusing = False

    def get_latest_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].body).group()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        message = message_from_bytes(envelope.content, policy=policy.default)
        (recipient,) = envelope.rcpt_tos
        self.messages.append(ReceivedMessage(recipient, message["Subject"], message.get_content()))
        return "250 OK"


@contextmanager
def run_smtp_server(mailbox, **options):
    server = Controller(mailbox, hostname="127.0.0.1", port=find_free_port(), **options)
    server.start()
    try:
        yield server
    finally:
        server.stop()
