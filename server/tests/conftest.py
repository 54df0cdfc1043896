import gc
from datetime import date
from decimal import Decimal
from uuid import uuid4

import flask_migrate
import pytest
from sqlalchemy import text

from dev.database import connect_to_postgres, create_database, drop_database
from dev.settings import build_settings
from tests.api_user import ApiUser
from tests.mailbox import Mailbox, run_smtp_server
from twoshores import create_app
from twoshores.clock import get_current_time
from twoshores.config import Settings
from twoshores.extensions import Base, db
from twoshores.rates.models import Currency, DailyRate

DELETE_ALL_STATEMENT = text(
    "; ".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))
)


def pytest_collection_finish():
    """A full garbage collection would otherwise scan every imported module."""
    gc.freeze()


@pytest.fixture(scope="session")
def database_url():
    name = f"twoshores_test_{uuid4().hex}"
    url = create_database(name)
    with connect_to_postgres() as connection:
        # No test needs a commit to wait for the disk.
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
    yield url
    drop_database(name)


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server(Mailbox()) as server:
        yield server


@pytest.fixture
def mailbox(smtp_server):
    """The messages that the application delivers by SMTP during the test."""
    smtp_server.handler.reset()
    yield smtp_server.handler
    smtp_server.handler.reset()


@pytest.fixture(scope="session")
def migrated_app(database_url, smtp_server):
    app = create_app(build_settings(database_url, mail_port=smtp_server.port))
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The application, on a database that is emptied after the test."""
    yield migrated_app
    with migrated_app.app_context():
        db.session.execute(DELETE_ALL_STATEMENT)
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def supported_currencies(app):
    with app.app_context():
        for code, name, rate in [("INR", "Indian Rupee", "90"), ("USD", "U.S. Dollar", "1.25")]:
            db.session.add(Currency(code=code, name=name))
            db.session.flush()
            db.session.add(
                DailyRate(currency=code, rate_date=date(2027, 1, 8), units_per_euro=Decimal(rate))
            )
        db.session.commit()


@pytest.fixture
def owner(app, supported_currencies):
    """A signed-in user whose profile has the currencies EUR and INR."""
    return ApiUser.create(app, "owner@example.com").create_profile()


@pytest.fixture
def other_user(app, supported_currencies):
    return ApiUser.create(app, "other@example.com").create_profile()


@pytest.fixture
def advance_time(time_machine):
    """A function that moves the running clock forward by a timedelta."""
    return lambda duration: time_machine.move_to(get_current_time() + duration)


@pytest.fixture
def override_settings(app, monkeypatch):
    """A function that replaces settings of the application until the end of the test."""

    def override(**values):
        settings = Settings.model_validate(dict(app.config["SETTINGS"]) | values)
        monkeypatch.setitem(app.config, "SETTINGS", settings)

    return override
