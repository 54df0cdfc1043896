"""Socket.IO signals that tell a device to pull. They carry no data, and may be lost."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from gevent.monkey import is_module_patched
from socketio import Manager, RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from twoshores.auth.sessions import authenticate_token, session_ended
from twoshores.config import Settings
from twoshores.errors import ApiError
from twoshores.sync.changes import ChangeSet, changes_committed

NAMESPACE = "/"
MAX_MESSAGE_BYTES = 4096
QUEUE_TIMEOUT_SECONDS = 1


class LocalManager(Manager):  # type: ignore[misc]
    """Closing a room disconnects its members, as Socket.IO cannot disconnect by room."""

    def close_room(self, room: str, namespace: str) -> None:
        for sid, _ in self.get_participants(namespace, room):
            self.server.disconnect(sid, namespace, ignore_queue=True)
        super().close_room(room, namespace)


class QueueManager(RedisManager, LocalManager):  # type: ignore[misc]
    """RedisManager relays close_room to the LocalManager of every process."""


def register_live_updates(app: Flask, settings: Settings) -> None:
    # The type stubs lack the `transports` option.
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        # Gunicorn's gevent worker patches the standard library; the flask command does not.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=create_client_manager(settings.socketio_message_queue),
        # Polling would need sticky sessions at the load balancer.
        transports=["websocket"],
        # A token authenticates, not a cookie, so a foreign page gains nothing by connecting.
        cors_allowed_origins="*",
        cors_credentials=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", accept_connection)


def create_client_manager(queue_url: str | None) -> LocalManager:
    if queue_url is None:
        return LocalManager()
    timeouts = dict.fromkeys(["socket_timeout", "socket_connect_timeout"], QUEUE_TIMEOUT_SECONDS)
    return QueueManager(queue_url, channel="twoshores", redis_options=timeouts)


def accept_connection(auth: object = None) -> None:
    """Join the rooms of the session in `auth["token"]`, or refuse with the API's error code."""
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        session = authenticate_token(token)
        join_room(f"session:{session.id}")
        join_room(f"user:{session.owner_uid}")
        # A sign-out between the first check and join_room would have missed this socket.
        authenticate_token(token)
    except ApiError as error:
        raise SocketRefusedError(error.body.code.value) from None


def notify_user(uid: UUID, event: str) -> None:
    """Emit `event` to every connected device of the user. Call it after the commit."""
    with log_failure():
        get_socketio().emit(event, to=f"user:{uid}")


@changes_committed.connect
def notify_owner(changes: ChangeSet) -> None:
    notify_user(changes.owner.uid, "changed")


@session_ended.connect
def disconnect_session(session_id: UUID) -> None:
    """Make the device pull, so that it receives the 401, and then close its socket."""
    room = f"session:{session_id}"
    with log_failure():
        get_socketio().emit("changed", to=room)
        get_socketio().close_room(room, NAMESPACE)


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio


@contextmanager
def log_failure() -> Iterator[None]:
    """The write has been committed, so a failed signal must not fail its request."""
    try:
        yield
    except Exception:
        current_app.logger.exception("Socket.IO signal failed")
