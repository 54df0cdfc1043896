"""These tests read raw Socket.IO packets, because the Python client does not keep their order."""

import json
import os
import socket
from contextlib import ExitStack, closing
from datetime import timedelta
from uuid import UUID

import pytest
import requests
import websocket
from redis import Redis

from dev.settings import build_settings
from tests.api_user import ApiUser
from tests.concurrency import TIMEOUT_SECONDS
from tests.network import find_free_port
from tests.sync.gunicorn_server import run_gunicorn, send_request
from twoshores import create_app
from twoshores.auth.sessions import end_session
from twoshores.jobs import CLEANUP_JOB, run_job
from twoshores.sync import live

REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")
CONNECT, DISCONNECT, CONNECT_ERROR = "40", "41", "44"
CHANGED = '42["changed"]'
PROFILE = {"hostCurrency": "INR", "homeCurrency": "EUR"}


@pytest.fixture(scope="module")
def single_url(migrated_app):
    with run_gunicorn(migrated_app.config["SETTINGS"]) as url:
        yield url


@pytest.fixture(scope="module")
def queue_urls(migrated_app):
    Redis.from_url(REDIS_URL).ping()
    settings = migrated_app.config["SETTINGS"]
    with run_gunicorn(settings, REDIS_URL) as first, run_gunicorn(settings, REDIS_URL) as second:
        yield first, second


@pytest.fixture(params=["one_process", "two_processes"])
def urls(request):
    """The URL for sockets and the URL for HTTP requests."""
    if request.param == "one_process":
        return [request.getfixturevalue("single_url")] * 2
    return request.getfixturevalue("queue_urls")


@pytest.fixture
def open_socket():
    """A function that returns a socket and the server's reply to its `auth` payload."""
    with ExitStack() as cleanup:

        def open_socket(url, auth, origin=None):
            connection = websocket.create_connection(
                f"{url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket",
                timeout=TIMEOUT_SECONDS,
                origin=origin,
                suppress_origin=origin is None,
            )
            cleanup.enter_context(closing(connection))
            connection.recv()
            connection.send(CONNECT + json.dumps(auth))
            return connection, connection.recv()

        yield open_socket


@pytest.fixture
def connect(open_socket):
    def connect(url, user):
        connection, reply = open_socket(url, {"token": user.token})
        assert reply.startswith(CONNECT)
        return connection

    return connect


@pytest.fixture
def queue_app(database_url):
    """A third process on the message queue, like the one that runs the jobs."""
    return create_app(build_settings(database_url, socketio_message_queue=REDIS_URL))


def receive_packets(connection, count):
    return [connection.recv() for _ in range(count)]


@pytest.mark.parametrize("origin", [None, "http://localhost:8081"])
def test_native_and_web_clients_connect(single_url, open_socket, owner, origin):
    _, reply = open_socket(single_url, {"token": owner.token}, origin)

    assert reply.startswith(CONNECT)


@pytest.mark.parametrize("auth", [{}, {"token": "a.b.c"}, {"token": 5}, {"token": "\ud83d"}, ["a"]])
def test_connection_without_a_valid_token_is_refused(single_url, open_socket, auth):
    _, reply = open_socket(single_url, auth)

    assert reply == CONNECT_ERROR + '{"message":"unauthorized"}'


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [("/sessions/current", "unauthorized"), ("/account", "account_deleted")],
)
def test_ended_session_cannot_connect(single_url, open_socket, owner, path, expected_code):
    owner.client.delete(path)

    _, reply = open_socket(single_url, {"token": owner.token})

    assert reply == CONNECT_ERROR + f'{{"message":"{expected_code}"}}'


def test_session_that_ends_during_the_handshake_is_refused(app, owner, monkeypatch):
    (session,) = owner.client.get("/sessions").json["sessions"]

    def end_session_before_joining(_room):
        with app.app_context():
            end_session(UUID(owner.uid), UUID(session["id"]))

    monkeypatch.setattr(live, "join_room", end_session_before_joining)

    with app.app_context(), pytest.raises(live.SocketRefusedError, match="unauthorized"):
        live.accept_connection({"token": owner.token})


def test_polling_is_refused(single_url):
    url = f"{single_url}/socket.io/?EIO=4&transport=polling"

    assert requests.get(url, timeout=TIMEOUT_SECONDS).status_code == 400


def test_write_signals_every_device_of_its_owner(urls, connect, owner):
    connections = [connect(urls[0], device) for device in (owner, owner.add_session())]

    send_request(urls[1], owner, "PUT", "/profile", PROFILE)

    assert [connection.recv() for connection in connections] == [CHANGED, CHANGED]


def test_sign_out_signals_and_disconnects_only_that_device(urls, connect, owner):
    tablet = owner.add_session()
    phone_connection, tablet_connection = connect(urls[0], owner), connect(urls[0], tablet)

    send_request(urls[1], tablet, "DELETE", "/sessions/current")
    send_request(urls[1], owner, "PUT", "/profile", PROFILE)
    send_request(urls[1], owner, "DELETE", "/sessions/current")

    assert receive_packets(tablet_connection, 2) == [CHANGED, DISCONNECT]
    assert receive_packets(phone_connection, 3) == [CHANGED, CHANGED, DISCONNECT]


def test_write_does_not_signal_another_user(urls, connect, owner, other_user):
    connection = connect(urls[0], other_user)

    send_request(urls[1], owner, "PUT", "/profile", PROFILE)
    send_request(urls[1], other_user, "DELETE", "/sessions/current")

    assert receive_packets(connection, 2) == [CHANGED, DISCONNECT]


def test_account_deletion_disconnects_every_device(urls, connect, owner):
    connections = [connect(urls[0], device) for device in (owner, owner.add_session())]

    send_request(urls[1], owner, "DELETE", "/account")

    assert [receive_packets(item, 2) for item in connections] == [[CHANGED, DISCONNECT]] * 2


def test_cleanup_job_disconnects_an_expired_session(
    queue_urls, queue_app, connect, owner, advance_time
):
    connection = connect(queue_urls[0], owner)
    advance_time(timedelta(days=181))

    run_job(queue_app, CLEANUP_JOB)

    assert receive_packets(connection, 2) == [CHANGED, DISCONNECT]


def test_notify_user_delivers_the_given_event(queue_urls, queue_app, connect, owner):
    connection = connect(queue_urls[0], owner)

    with queue_app.app_context():
        live.notify_user(UUID(owner.uid), "sharedChanged")

    assert connection.recv() == '42["sharedChanged"]'


@pytest.mark.parametrize("is_listening", [False, True])
def test_write_succeeds_if_the_queue_refuses_or_hangs(
    database_url, owner, monkeypatch, is_listening
):
    monkeypatch.setattr(live, "QUEUE_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1] if is_listening else find_free_port()
        settings = build_settings(database_url, socketio_message_queue=f"redis://127.0.0.1:{port}")

        account = ApiUser(
            create_app(settings), owner.uid, owner.email, owner.token
        ).create_account()

    assert owner.sync()["accounts"] == [account]


def test_write_succeeds_if_emitting_raises(app, owner, monkeypatch):
    def raise_error(*_args, **_options):
        raise RuntimeError("emit failed")

    monkeypatch.setattr(app.extensions["socketio"], "emit", raise_error)

    account = owner.create_account()

    assert owner.sync()["accounts"] == [account]
