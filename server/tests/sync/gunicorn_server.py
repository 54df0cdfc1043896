"""The production server in a child process."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import requests

from tests.concurrency import TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_gunicorn(settings, message_queue=""):
    """Yield the URL of one worker process that has the same `settings` as the tests."""
    environment = os.environ | {
        name.upper(): str(value) for name, value in settings if isinstance(value, str | int)
    }
    environment |= {"PUBLIC_URL": str(settings.public_url), "SOCKETIO_MESSAGE_QUEUE": message_queue}
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--workers=1", "--graceful-timeout=1"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "twoshores:create_app()"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.terminate()
        process.wait()


def send_request(url, user, method, path, body=None):
    headers = {"Authorization": f"Bearer {user.token}"}
    return requests.request(method, url + path, json=body, headers=headers, timeout=TIMEOUT_SECONDS)
