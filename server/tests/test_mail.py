import socket
import ssl
from datetime import timedelta

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.mailbox import Mailbox, run_smtp_server
from tests.network import find_free_port
from twoshores import mail
from twoshores.clock import get_current_time
from twoshores.errors import ApiError


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for localhost and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    now, validity = get_current_time(), timedelta(days=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - validity, now + validity)
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    path = tmp_path / "localhost.pem"
    path.write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    return path


@pytest.fixture
def tls_mailbox(certificate_path, override_settings):
    """The mailbox of a server that requires STARTTLS and a password."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)

    def authenticate(_server, _session, _envelope, _mechanism, login):
        return AuthResult(success=login == (b"user", b"password"), handled=False)

    options = {"require_starttls": True, "auth_required": True, "authenticator": authenticate}
    with run_smtp_server(Mailbox(), tls_context=context, **options) as server:
        override_settings(
            mail_server="localhost",
            mail_port=server.port,
            mail_use_tls=True,
            mail_username="user",
            mail_password="password",
        )
        yield server.handler


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


def send_test_mail(app, body="Hello"):
    with app.app_context():
        mail.send_mail("asha@example.com", "Subject", body)


def assert_mail_unavailable(app):
    with pytest.raises(ApiError) as error:
        send_test_mail(app)
    assert (error.value.status, error.value.body.code) == (503, "mail_unavailable")


def test_body_keeps_non_ascii_text(app, mailbox):
    send_test_mail(app, "नमस्ते ₹")

    assert [message.body.strip() for message in mailbox.messages] == ["नमस्ते ₹"]


def test_debug_mode_does_not_print_the_message(app, mailbox, monkeypatch, capfd):
    monkeypatch.setattr(app.extensions["mail"], "debug", 1)

    send_test_mail(app)

    assert capfd.readouterr() == ("", "")


def test_mail_is_delivered_over_verified_tls(app, tls_mailbox, trusted_certificate):
    send_test_mail(app)

    assert len(tls_mailbox.messages) == 1


def test_untrusted_certificate_is_refused(app, tls_mailbox):
    assert_mail_unavailable(app)


@pytest.mark.parametrize("settings", [{"mail_server": "127.0.0.1"}, {"mail_password": "wrong"}])
def test_wrong_host_name_or_password_is_refused(
    app, tls_mailbox, trusted_certificate, override_settings, settings
):
    override_settings(**settings)

    assert_mail_unavailable(app)


def test_server_without_starttls_is_refused(app, mailbox, override_settings):
    override_settings(mail_use_tls=True)

    assert_mail_unavailable(app)
    assert mailbox.messages == []


def test_closed_port_is_a_503(app, override_settings):
    override_settings(mail_port=find_free_port())

    assert_mail_unavailable(app)


def test_unresponsive_server_times_out(app, override_settings, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        override_settings(mail_port=listener.getsockname()[1])

        assert_mail_unavailable(app)
