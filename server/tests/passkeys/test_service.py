from collections import Counter
from datetime import timedelta

import pytest
from webauthn.helpers import bytes_to_base64url

from tests.api_user import ApiUser, get_error, require_success
from tests.concurrency import run_concurrently
from tests.passkeys.authenticator import (
    USER_PRESENT,
    Authenticator,
    fetch_creation_options,
    fetch_request_options,
    post_assertion,
    post_passkey,
    sign_in,
)

INVALID_REGISTRATION = (422, "invalid_passkey", "response")
INVALID_ASSERTION = (422, "invalid_passkey", "passkey")
CEREMONY_FAULTS = [
    ("origin", "https://example.org"),
    ("origin", "http://localhost:8081"),
    ("origin", "\ud83d"),
    ("rp_id", "example.org"),
    ("flags", USER_PRESENT),
]
MALFORMED_VALUES = ["", "A", "AAAA", pytest.param(bytes_to_base64url(b"[" * 20000), id="nested")]


def list_passkeys(user):
    return require_success(user.client.get("/passkeys"))["passkeys"]


def test_passkey_signs_in_its_owner(app, client, owner, authenticator, passkey):
    result = require_success(sign_in(client, authenticator))

    assert ApiUser(app, owner.uid, owner.email, result["token"]).sync() == owner.sync()
    assert (result["uid"], result["email"]) == (owner.uid, owner.email)


def test_creation_options_require_a_verified_resident_key(owner):
    options = fetch_creation_options(owner)

    assert options["rp"] == {"id": "localhost", "name": "Two Shores"}
    assert options["authenticatorSelection"] == {
        "requireResidentKey": True,
        "residentKey": "required",
        "userVerification": "required",
    }


def test_creation_options_exclude_registered_credentials(owner, authenticator, passkey):
    assert fetch_creation_options(owner)["excludeCredentials"] == [
        {"type": "public-key", "id": bytes_to_base64url(authenticator.credential_id)}
    ]


def test_list_holds_only_own_passkeys(owner, other_user, passkey):
    assert (list_passkeys(owner), list_passkeys(other_user)) == ([passkey], [])
    assert passkey.keys() == {"id", "deviceName", "createdAt", "lastUsedAt"}


def test_sign_in_records_the_last_use(client, owner, authenticator, passkey):
    sign_in(client, authenticator)

    assert passkey["lastUsedAt"] is None
    assert list_passkeys(owner)[0]["lastUsedAt"] > passkey["createdAt"]


def test_removed_passkey_no_longer_signs_in(client, owner, authenticator, passkey):
    statuses = [owner.delete("passkeys", passkey).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_error(sign_in(client, authenticator)) == INVALID_ASSERTION


def test_another_user_cannot_remove_a_passkey(owner, other_user, passkey):
    response = other_user.delete("passkeys", passkey)

    assert (response.status_code, list_passkeys(owner)) == (403, [passkey])


def test_credential_registers_once(other_user, authenticator, passkey):
    assert get_error(post_passkey(other_user, authenticator)) == (409, "passkey_exists", "id")


@pytest.mark.parametrize(("attribute", "value"), [*CEREMONY_FAULTS, ("credential_id", bytes(1024))])
def test_faulty_registration_is_refused(owner, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_error(post_passkey(owner, authenticator)) == INVALID_REGISTRATION


@pytest.mark.parametrize(
    ("attribute", "value"),
    [*CEREMONY_FAULTS, ("private_key", Authenticator().private_key), ("user_handle", "AAAA")],
)
def test_faulty_assertion_is_refused(client, authenticator, passkey, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_error(sign_in(client, authenticator)) == INVALID_ASSERTION


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", MALFORMED_VALUES)
def test_malformed_registration_is_refused(owner, authenticator, field, value):
    registration = authenticator.create_registration(fetch_creation_options(owner))
    registration["response"][field] = value

    assert get_error(owner.client.post("/passkeys", json=registration)) == INVALID_REGISTRATION


@pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", MALFORMED_VALUES)
def test_malformed_assertion_is_refused(client, authenticator, passkey, field, value):
    assertion = authenticator.create_assertion(fetch_request_options(client))
    assertion["response"][field] = value

    assert get_error(post_assertion(client, assertion)) == INVALID_ASSERTION


def test_registration_challenge_is_bound_to_its_user(owner, other_user, authenticator):
    registration = authenticator.create_registration(fetch_creation_options(owner))

    assert get_error(other_user.client.post("/passkeys", json=registration)) == INVALID_REGISTRATION


def test_registration_challenge_does_not_sign_in(client, owner, authenticator, passkey):
    assertion = authenticator.create_assertion(fetch_creation_options(owner))

    assert get_error(post_assertion(client, assertion)) == INVALID_ASSERTION


def test_replayed_assertion_signs_in_once(app, client, authenticator, passkey):
    assertion = authenticator.create_assertion(fetch_request_options(client))

    responses = run_concurrently([lambda: post_assertion(app.test_client(), assertion)] * 6)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 5}


def test_failed_assertion_consumes_its_challenge(client, authenticator, passkey):
    options = fetch_request_options(client)
    post_assertion(client, Authenticator().create_assertion(options))

    response = post_assertion(client, authenticator.create_assertion(options))

    assert get_error(response) == INVALID_ASSERTION


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(290, 200), (301, 422)])
def test_challenge_expires_after_five_minutes(
    client, authenticator, passkey, advance_time, age_seconds, expected_status
):
    assertion = authenticator.create_assertion(fetch_request_options(client))
    advance_time(timedelta(seconds=age_seconds))

    assert post_assertion(client, assertion).status_code == expected_status


@pytest.mark.parametrize(
    ("first_count", "second_count", "expected_status"),
    [(0, 0, 200), (5, 6, 200), (5, 2**32 - 1, 200), (5, 5, 422), (5, 4, 422), (5, 0, 422)],
)
def test_sign_count_must_increase_unless_unused(
    client, authenticator, passkey, first_count, second_count, expected_status
):
    authenticator.sign_count = first_count
    require_success(sign_in(client, authenticator))
    authenticator.sign_count = second_count

    assert sign_in(client, authenticator).status_code == expected_status


@pytest.mark.parametrize("path", ["/auth/passkey-options", "/passkeys/options"])
def test_client_gets_120_challenges_an_hour(owner, advance_time, path):
    statuses = [owner.client.post(path).status_code for _ in range(121)]
    advance_time(timedelta(minutes=61))

    assert statuses == [200] * 120 + [429]
    assert owner.client.post(path).status_code == 200
