from datetime import date
from threading import Thread

import pytest
from werkzeug.serving import make_server

from tests.rates.feed_server import FeedServer
from twoshores.rates import update


@pytest.fixture
def feed(app, monkeypatch, time_machine):
    """The application's feed on Friday 2027-01-22, with backfill batches of three days."""
    time_machine.move_to(date(2027, 1, 22))
    monkeypatch.setattr(update, "REQUEST_PAUSE_SECONDS", 0)
    monkeypatch.setattr(update, "BACKFILL_BATCH_SIZE", 3)
    feed = FeedServer()
    server = make_server("127.0.0.1", 0, feed)
    monkeypatch.setattr(app.config["SETTINGS"], "rates_feed_url", f"http://127.0.0.1:{server.port}")
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    with app.app_context():
        yield feed
    server.shutdown()
