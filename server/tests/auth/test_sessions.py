from datetime import timedelta

import jwt
import pytest

from tests.api_user import ApiUser, generate_id, get_error, require_success

UNAUTHORIZED = (401, "unauthorized", None)


def list_sessions(user):
    return require_success(user.client.get("/sessions"))["sessions"]


def get_own_session(user):
    return next(session for session in list_sessions(user) if session["isCurrent"])


def test_list_holds_own_devices_and_marks_the_current_one(owner, other_user):
    owner.add_session("Tablet")

    sessions = list_sessions(owner)

    assert [
        (row["uid"], row["deviceName"], row["appName"], row["isCurrent"]) for row in sessions
    ] == [
        (owner.uid, "Tablet", "Two Shores", False),
        (owner.uid, "Phone", "Two Shores", True),
    ]


def test_request_moves_its_device_to_the_top(owner, advance_time):
    owner.add_session("Tablet")
    advance_time(timedelta(minutes=2))

    assert [session["deviceName"] for session in list_sessions(owner)] == ["Phone", "Tablet"]


def test_signed_out_device_is_refused_on_its_next_request(owner):
    tablet = owner.add_session()

    response = owner.delete("sessions", get_own_session(tablet))

    assert response.status_code == 204
    assert get_error(tablet.client.get("/sync")) == UNAUTHORIZED


def test_signing_out_ends_only_the_current_session(owner):
    tablet = owner.add_session("Tablet")

    owner.client.delete("/sessions/current")

    assert get_error(owner.client.get("/sync")) == UNAUTHORIZED
    assert [session["deviceName"] for session in list_sessions(tablet)] == ["Tablet"]


def test_ending_a_missing_session_succeeds(owner):
    assert owner.delete("sessions", {"id": generate_id()}).status_code == 204


def test_another_user_cannot_end_a_session(owner, other_user):
    response = other_user.delete("sessions", get_own_session(owner))

    assert (response.status_code, len(list_sessions(owner))) == (403, 1)


def test_session_expires_after_180_idle_days(owner, advance_time):
    idle_tablet = owner.add_session("Tablet")
    advance_time(timedelta(days=179))
    owner.sync()
    advance_time(timedelta(days=2))

    assert get_error(idle_tablet.client.get("/sync")) == UNAUTHORIZED
    assert [session["deviceName"] for session in list_sessions(owner)] == ["Phone"]


@pytest.mark.parametrize("token", ["", "token", "a.b.c", "é"])
def test_malformed_token_is_refused(app, token):
    assert get_error(ApiUser(app, None, None, token).client.get("/sync")) == UNAUTHORIZED


def test_token_signed_with_another_key_is_refused(app, owner):
    claims = {"sub": owner.uid, "sid": get_own_session(owner)["id"]}
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), algorithm="HS256")

    assert get_error(ApiUser(app, None, None, token).client.get("/sync")) == UNAUTHORIZED
