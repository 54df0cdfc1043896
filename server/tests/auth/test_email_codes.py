from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from tests.api_user import ApiUser, get_error, require_success
from tests.concurrency import run_concurrently
from twoshores.auth import email_codes
from twoshores.auth.models import EmailCode
from twoshores.extensions import db

EMAIL = "asha@example.com"
INVALID_CODE = (422, "invalid_code", "code")
RATE_LIMITED = (429, "rate_limited", None)


def request_code(client, email=EMAIL, client_ip="192.0.2.1", **options):
    environ = {"REMOTE_ADDR": client_ip}
    return client.post("/auth/email-code", json={"email": email}, environ_base=environ, **options)


def verify_code(client, code, email=EMAIL):
    body = {"email": email, "code": code, "deviceName": "Pixel 9", "appName": "Two Shores"}
    return client.post("/auth/verify", json=body)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(client, mailbox):
    assert request_code(client).status_code == 204
    return mailbox.get_latest_code()


def test_code_creates_a_user_with_a_working_session(app, client, code):
    result = require_success(verify_code(client, code))

    assert ApiUser(app, result["uid"], EMAIL, result["token"]).sync()["profile"] is None


@pytest.mark.parametrize("email", ["owner@example.com", " Owner@EXAMPLE.com\n"])
def test_code_signs_in_the_existing_user(client, owner, mailbox, email):
    request_code(client, email)

    response = verify_code(client, mailbox.get_latest_code(), email)

    assert (response.json["uid"], mailbox.messages[0].recipient) == (owner.uid, "owner@example.com")


def test_reply_does_not_reveal_whether_the_address_is_known(client, owner):
    responses = [request_code(client, email) for email in (owner.email, EMAIL)]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize(
    "email",
    ["", "asha", "a@b@example.com", "a@example.com\r\nBcc: b@example.com", "\0@example.com", 5],
)
def test_malformed_address_is_refused(client, mailbox, email):
    response = request_code(client, email)

    assert (get_error(response), mailbox.messages) == ((422, "invalid_input", "email"), [])


@pytest.mark.parametrize("typed_code", [" 012345 ", "012 345", "012-345", "٠١٢٣٤٥", "०१२३४५"])
def test_code_is_accepted_as_people_type_it(client, monkeypatch, typed_code):
    monkeypatch.setattr(email_codes.secrets, "randbelow", lambda _limit: 12345)
    request_code(client)

    assert verify_code(client, typed_code).status_code == 200


@pytest.mark.parametrize("typed_code", ["", "12345", "1234567", "abcdef", "\ud83d", 123456])
def test_malformed_code_is_refused(client, typed_code):
    assert get_error(verify_code(client, typed_code)) == (422, "invalid_input", "code")


def test_code_is_not_stored_in_plain_text(app, code):
    with app.app_context():
        row = db.session.execute(select(EmailCode.__table__)).one()

    assert code not in map(str, row)


def test_code_is_bound_to_its_address(client, code):
    assert get_error(verify_code(client, code, "other@example.com")) == INVALID_CODE


def test_concurrent_requests_redeem_a_code_once(app, code):
    responses = run_concurrently([lambda: verify_code(app.test_client(), code)] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (601, 422)])
def test_code_expires_after_ten_minutes(client, code, advance_time, age_seconds, expected_status):
    advance_time(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(app, client, code, wrong_count, expected_status):
    run_concurrently([lambda: verify_code(app.test_client(), build_wrong_code(code))] * wrong_count)

    assert verify_code(client, code).status_code == expected_status


def test_new_code_cancels_the_previous_one(client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr(email_codes.secrets, "randbelow", lambda _limit: next(numbers))
    request_code(client)
    request_code(client)

    statuses = [verify_code(client, code).status_code for code in ("111111", "222222", "111111")]

    assert statuses == [422, 200, 422]


def test_address_gets_five_codes_an_hour_from_concurrent_clients(app, mailbox):
    responses = run_concurrently(
        [partial(request_code, app.test_client(), EMAIL, f"192.0.2.{index}") for index in range(9)]
    )

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 4}
    assert len(mailbox.messages) == 5


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(19, 429), (21, 204)])
def test_address_gets_ten_codes_a_day(client, advance_time, elapsed_hours, expected_status):
    for _ in range(2):
        assert [request_code(client).status_code for _ in range(5)] == [204] * 5
        advance_time(timedelta(hours=2))
    advance_time(timedelta(hours=elapsed_hours))

    assert request_code(client).status_code == expected_status


def test_client_gets_sixty_codes_an_hour(app, client):
    for index in range(57):
        request_code(client, f"user{index}@example.com")

    responses = run_concurrently(
        [partial(request_code, app.test_client(), f"new{index}@example.com") for index in range(6)]
    )

    assert Counter(response.status_code for response in responses) == {204: 3, 429: 3}


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_client_limit_applies_per_subscriber(
    client, monkeypatch, first_ip, second_ip, expected_status
):
    monkeypatch.setattr(email_codes, "MAX_HOURLY_CODES_PER_CLIENT", 1)
    request_code(client, client_ip=first_ip)

    assert request_code(client, client_ip=second_ip).status_code == expected_status


def test_forwarded_header_is_ignored_without_a_trusted_proxy(client, monkeypatch):
    monkeypatch.setattr(email_codes, "MAX_HOURLY_CODES_PER_CLIENT", 1)
    request_code(client)

    response = request_code(client, headers={"X-Forwarded-For": "192.0.2.9"})

    assert get_error(response) == RATE_LIMITED


def test_failed_delivery_keeps_the_previous_code(client, code, mailbox):
    mailbox.is_refusing = True

    response = request_code(client)

    assert get_error(response) == (503, "mail_unavailable", None)
    assert verify_code(client, code).status_code == 200


def test_failed_deliveries_do_not_use_the_quota_of_the_address(client, mailbox):
    mailbox.is_refusing = True
    for _ in range(5):
        request_code(client)
    mailbox.is_refusing = False

    assert request_code(client).status_code == 204
