"""Gunicorn reads this file from the working directory. Command-line options override it."""

import gc
import os

bind = "127.0.0.1:8000"
# Each open socket would occupy one thread of a threaded worker.
worker_class = "gevent"
# Without the message queue, a change signal reaches only the sockets of the process that sent it.
workers = int(os.environ.get("WEB_CONCURRENCY", 2 if os.getenv("SOCKETIO_MESSAGE_QUEUE") else 1))
# Longer than the proxy's idle timeout, so that the proxy is the side that closes a connection.
keepalive = 75
# Open sockets never finish by themselves, and their clients reconnect.
graceful_timeout = 10
# The control socket has one fixed path, which two instances on a host would share.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """A sync page triggers full garbage collections, which need not scan the loaded modules."""
    gc.freeze()
