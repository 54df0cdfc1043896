import socket
from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.database import connect_to_postgres
from dev.settings import build_settings
from tests.api_user import generate_id, get_error
from twoshores import create_app
from twoshores.extensions import db
from twoshores.ledger import schemas, service
from twoshores.ledger.records.transactions import TRANSACTIONS


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        (b"", 400),
        (b'{"name": ', 400),
        (b'{"name": "\xff"}', 400),
        (b"[" * 60_000, 400),
        (b'{"name":' * 5_000 + b"1" + b"}" * 5_000, 400),
        (b'{"useCount": ' + b"9" * 5_000 + b"}", 400),
        (b'{"name": ' + b"[" * 500 + b"]" * 500 + b"}", 422),
        (b'{"name": "Kiosk", "useCount": NaN}', 422),
        (b"null", 422),
        (b"[]", 422),
        (b'"\\ud83d"', 422),
    ],
    ids=lambda value: str(value)[:24],
)
def test_malformed_body_is_invalid_input(owner, body, expected_status):
    response = owner.client.put(f"/payees/{generate_id()}", data=body)

    assert get_error(response)[:2] == (expected_status, "invalid_input")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65_536, 200), (65_537, 413)])
def test_body_is_limited_to_64_kibibytes(owner, byte_count, expected_status):
    body = b'{"name": "Kiosk"}'.ljust(byte_count)

    response = owner.client.put(f"/payees/{generate_id()}", data=body)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/unknown", "/accounts/1", "/accounts/%00", "/docs"])
def test_unknown_path_has_the_error_shape(owner, path):
    assert get_error(owner.client.delete(path)) == (404, "not_found", None)


def test_unsupported_method_lists_the_allowed_ones(client):
    response = client.post("/health")

    assert (response.status_code, "GET" in response.allow) == (405, True)


@pytest.mark.parametrize("path", ["/health", "/sync", "/unknown"])
def test_every_response_has_the_security_headers(client, path):
    headers = client.get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize(
    ("fail", "expected_status"),
    [
        (lambda row: setattr(row, "amount_minor", -row.amount_minor), 409),
        (lambda row: db.session.execute(text("SELECT CAST(:n AS date)"), {"n": row.note}), 500),
        (lambda row: schemas.Account.model_validate({"name": row.note}), 500),
    ],
    ids=["check-constraint", "statement", "response-schema"],
)
def test_log_of_a_failure_omits_the_values(owner, monkeypatch, caplog, fail, expected_status):
    account, note, amount_minor = owner.create_account(), "Confidential", 987654321
    apply_values = service.apply_values

    def validate_and_fail(row, context):
        TRANSACTIONS.before_save(row, context)
        row.to_amount_minor = 1
        fail(row)

    failing_type = replace(TRANSACTIONS, before_save=validate_and_fail)
    monkeypatch.setattr(
        service,
        "apply_values",
        lambda changes, _, *rest: apply_values(changes, failing_type, *rest),
    )

    response = owner.post_transaction(account, note=note, amountMinor=amount_minor)

    assert (response.status_code, len(caplog.records)) == (expected_status, 1)
    assert [value for value in (note, str(amount_minor), owner.token) if value in caplog.text] == []


def test_unreachable_database_is_unavailable():
    with socket.socket() as unconnected_socket:
        unconnected_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://127.0.0.1:{unconnected_socket.getsockname()[1]}/money"

        response = create_app(build_settings(url)).test_client().get("/health")

    assert get_error(response) == (503, "unavailable", None)


def test_first_request_after_postgresql_closed_all_connections_succeeds(app, owner):
    account = owner.create_account()
    with app.app_context(), connect_to_postgres() as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [db.engine.url.database],
        )

    assert owner.post_transaction(account).status_code == 200
