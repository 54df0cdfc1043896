"""Running requests in parallel threads."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from twoshores.extensions import db

TIMEOUT_SECONDS = 30
LOCK_WAIT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_concurrently(functions):
    """Start all `functions` at the same time, and return their results."""
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_for_lock_waiter(app):
    """Return once a connection to the database of `app` waits for a lock."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with app.app_context():
            if db.session.scalar(LOCK_WAIT_QUERY):
                return
        time.sleep(0.01)
    raise TimeoutError(f"No connection waited for a lock within {TIMEOUT_SECONDS} seconds")
