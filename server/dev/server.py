"""One process with the API, the jobs, an SMTP catcher and a sample rate feed."""

import re
import signal
import socket
from contextlib import ExitStack
from datetime import UTC

import click
import flask_migrate
import gevent
from apscheduler.schedulers.gevent import GeventScheduler
from flask import Flask
from flask_cors import CORS
from gevent.event import Event
from gevent.pywsgi import WSGIServer

from dev.database import create_database, drop_database
from dev.demo.catalog import DEMO_PIN
from dev.demo.seed import DEMO_EMAIL, FAMILY_EMAIL, seed_demo
from dev.mail_catcher import MailCatcher
from dev.routes import create_dev_blueprint
from dev.sample_rates import create_feed_app, store_sample_history
from dev.settings import build_settings
from twoshores import create_app
from twoshores.clock import get_current_time
from twoshores.jobs import JOBS, RATES_JOB, schedule_jobs

LOOPBACK_HOST = "127.0.0.1"
EXPO_WEB_ORIGIN = "http://localhost:8081"


@click.command(context_settings={"show_default": True})
@click.option("--host", default=LOOPBACK_HOST, help="The address to listen on.")
@click.option("--port", default=5050, type=click.IntRange(1, 65535), help="The port of the API.")
@click.option("--database", default="twoshores_dev", help="The database on POSTGRES_URL.")
@click.option("--temporary", is_flag=True, help="Recreate the database, and drop it on exit.")
@click.option("--demo", is_flag=True, help=f"Create {DEMO_EMAIL} with two years of data.")
@click.option("--web-origin", "web_origins", multiple=True, help="A further origin of the app.")
def run_server(
    host: str, port: int, database: str, temporary: bool, demo: bool, web_origins: tuple[str, ...]
) -> None:
    """Run the development server until SIGINT or SIGTERM."""
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_requested.set)

    with ExitStack() as cleanup:
        # Binding comes first, so that a second start cannot drop the first one's database.
        api_server = bind_server(host, port)
        if temporary:
            drop_database(database)
            cleanup.callback(drop_database, database)
        feed_server = bind_server(LOOPBACK_HOST, 0)
        mail_catcher = MailCatcher()
        settings = build_settings(
            create_database(database),
            # WebAuthn refuses an IP address as the relying party's id.
            public_url=f"http://localhost:{port}",
            passkey_extra_origins=[EXPO_WEB_ORIGIN, *web_origins],
            mail_port=cleanup.enter_context(mail_catcher.listen()),
            rates_feed_url=f"http://{LOOPBACK_HOST}:{feed_server.server_port}/rates",
        )
        app = create_app(settings)
        app.register_blueprint(create_dev_blueprint(mail_catcher))
        CORS(app, origins=[build_origin_pattern(host, web_origins)], max_age=600)
        with app.app_context():
            flask_migrate.upgrade()
            store_sample_history()
            if demo:
                seed_demo(get_current_time().astimezone().date())

        start_server(feed_server, create_feed_app())
        start_server(api_server, app)
        cleanup.callback(api_server.stop)
        # A job in a thread would delay the exit until its last download.
        scheduler = GeventScheduler(timezone=UTC)
        # The rate job would overwrite what a test stores with PUT /dev/rates.
        schedule_jobs(scheduler, app, [job for job in JOBS if not (temporary and job is RATES_JOB)])
        scheduler.start()
        cleanup.callback(scheduler.shutdown, wait=False)

        click.echo(f"Two Shores API: http://{host}:{port}")
        click.echo("Sign in as new@example.com, or with any address. The code is printed here.")
        if demo:
            click.echo(f"Demo logins: {DEMO_EMAIL} (PIN {DEMO_PIN}) and {FAMILY_EMAIL}.")
        stop_requested.wait()


def bind_server(host: str, port: int) -> WSGIServer:
    server = WSGIServer((host, port), log=None)
    try:
        server.init_socket()
    except OSError as error:
        raise SystemExit(f"Cannot listen on {host}:{port} ({error.strerror}).") from None
    # Headers and body are separate writes, and Nagle's algorithm delays the body by 40 ms.
    server.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return server


def start_server(server: WSGIServer, app: Flask) -> None:
    server.application = app
    server.start()


def build_origin_pattern(host: str, web_origins: tuple[str, ...]) -> re.Pattern[str]:
    """Match any port on the loopback interface or on `host`, and each of `web_origins`."""
    hosts = "|".join(map(re.escape, ["localhost", LOOPBACK_HOST, "[::1]", host]))
    origins = [rf"http://({hosts})(:\d+)?", *(re.escape(url.rstrip("/")) for url in web_origins)]
    return re.compile(rf"({'|'.join(origins)})\Z")
