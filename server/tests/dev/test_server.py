import os
import signal
import socket
import subprocess
import sys
from contextlib import closing, contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
import requests
import websocket

from dev.database import connect_to_postgres, drop_database

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_command(database, *flags):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    options = ["--port", str(port), "--database", database, *flags]
    return [sys.executable, "-m", "dev", *options], f"http://127.0.0.1:{port}"


@contextmanager
def run_dev_server(database, *flags):
    command, url = build_command(database, *flags)
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE) as process:
        try:
            assert url in process.stdout.readline().decode()
            yield url
        finally:
            process.send_signal(signal.SIGTERM)


def generate_database_name():
    return f"twoshores_test_{uuid4().hex}"


@pytest.fixture(scope="module")
def url():
    with run_dev_server(generate_database_name(), "--temporary") as url:
        yield url


@pytest.fixture
def session(url):
    token = requests.post(f"{url}/dev/login", json={"email": "new@example.com"}).json()["token"]
    with requests.Session() as session:
        session.headers["Authorization"] = f"Bearer {token}"
        yield session


def test_sign_in_code_reaches_the_mail_catcher(url):
    requests.post(f"{url}/auth/email-code", json={"email": "mail@example.com"})

    [message] = requests.get(f"{url}/dev/mail?to=Mail@example.com").json()["messages"]

    assert message["to"] == "mail@example.com"
    assert "sign-in code" in message["body"]


def test_sample_history_covers_three_years(url, session):
    history = session.get(f"{url}/rates/history?base=EUR&quote=AED&startDate=2000-01-01").json()

    assert len(history["rates"]) >= 3 * 260


def test_put_rates_replaces_the_history_of_a_currency(url, session):
    rates = [{"rateDate": "2025-01-15", "unitsPerEuro": "90"}]
    requests.put(f"{url}/dev/rates/INR", json={"rates": rates})

    latest = session.get(f"{url}/rates?base=EUR&quote=INR").json()

    assert (latest["rate"], latest["rateDate"]) == ("90", "2025-01-15")


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:8081", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_loopback_origins_only(url, origin, is_allowed):
    response = requests.get(f"{url}/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_websocket_handshake_succeeds(url):
    socket_url = f"{url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"

    with closing(websocket.create_connection(socket_url, timeout=30)) as connection:
        assert connection.recv().startswith('0{"sid"')


def test_temporary_database_is_dropped_on_sigterm():
    database = generate_database_name()
    query = "SELECT FROM pg_database WHERE datname = %s"

    with connect_to_postgres() as connection:
        with run_dev_server(database, "--temporary"):
            count_while_running = connection.execute(query, [database]).rowcount
        count_after_exit = connection.execute(query, [database]).rowcount

    assert (count_while_running, count_after_exit) == (1, 0)


def test_sigterm_during_the_rate_job_prints_no_error(capfd, request):
    database = generate_database_name()
    request.addfinalizer(lambda: drop_database(database))

    with run_dev_server(database) as url:
        requests.get(f"{url}/health")

    assert capfd.readouterr().err == ""


def test_unreachable_postgres_is_reported_in_one_line(tmp_path):
    command, _ = build_command(generate_database_name())
    environment = os.environ | {"POSTGRES_URL": f"postgresql:///postgres?host={tmp_path}"}

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True)

    [line] = result.stderr.decode().splitlines()
    assert line.startswith("Cannot connect to PostgreSQL")
    assert result.returncode == 1
