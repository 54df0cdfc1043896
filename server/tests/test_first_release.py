"""A database of the first release still works after every later migration."""

from pathlib import Path
from uuid import UUID, uuid4

import flask_migrate
import psycopg
import pytest
from sqlalchemy import func, inspect, select, table

from dev.database import create_database, drop_database
from dev.settings import build_settings
from tests.api_user import ApiUser, require_success
from twoshores import create_app
from twoshores.auth.sessions import create_session
from twoshores.extensions import db

FIXTURE_REVISION = "0001"
FIXTURE_PATH = Path(__file__).parent / "fixtures" / "first_release.sql"
OWNER_UID = "00000000-0000-4000-8000-000000000001"


@pytest.fixture(scope="module")
def upgraded_app():
    name = f"twoshores_test_{uuid4().hex}"
    database_url = create_database(name)
    try:
        app = create_app(build_settings(database_url))
        with app.app_context():
            flask_migrate.upgrade(revision=FIXTURE_REVISION)
            with psycopg.connect(database_url) as connection:
                connection.execute(FIXTURE_PATH.read_bytes())
            assert list_empty_tables() == []
            flask_migrate.upgrade()
        yield app
    finally:
        drop_database(name)


@pytest.fixture
def fixture_owner(upgraded_app):
    with upgraded_app.app_context():
        token = create_session(UUID(OWNER_UID), "Tablet", "Two Shores")
    return ApiUser(upgraded_app, OWNER_UID, "owner@example.com", token)


def list_empty_tables():
    with db.engine.connect() as connection:
        return [
            name
            for name in inspect(connection).get_table_names()
            if not connection.scalar(select(func.count()).select_from(table(name)))
        ]


@pytest.mark.parametrize(
    ("collection", "field", "expected"),
    [
        ("accounts", "name", ["Main account", "बचत"]),
        ("accounts", "openingBalanceMinor", [1_000_00, 90_000_00]),
        ("accounts", "private", [False, True]),
        ("categories", "parentId", [None, "00000000-0000-4000-8000-000000000012"]),
        ("payees", "name", ["Bakery"]),
        ("budgets", "limitMinor", [300_00]),
        ("loans", "annualRatePct", ["8.75"]),
        ("recurringRules", "nextDue", ["2027-02-01"]),
        ("transactions", "date", ["2027-01-05", "2026-12-20", "2027-01-06"]),
        ("transactions", "amountMinor", [12_50, 500_00, 1_048_03]),
        ("transactions", "toAmountMinor", [None, 44_500_00, None]),
        ("transactions", "interestMinor", [None, None, 87_50]),
        ("tombstones", "id", ["00000000-0000-4000-8000-000000000022"]),
    ],
)
def test_sync_returns_the_stored_records(fixture_owner, collection, field, expected):
    page = fixture_owner.sync()

    assert [record[field] for record in page[collection]] == expected


def test_sync_returns_the_profile_and_the_reset_count(fixture_owner):
    page = fixture_owner.sync()

    assert (page["profile"]["homeCurrency"], page["profile"]["pinLength"]) == ("INR", 4)
    assert page["resetCount"] == 1


def test_a_device_continues_from_its_cursor(fixture_owner):
    page = fixture_owner.sync("2027-01-10T10:00:00.000011Z")

    assert [row["amountMinor"] for row in page["transactions"]] == [1_048_03]
    assert page["isCursorUnknown"] is False


def test_the_receipt_is_served(fixture_owner):
    path = "/transactions/00000000-0000-4000-8000-000000000018/receipt"

    assert fixture_owner.client.get(path).data == b"\xff\xd8\xff\xd9"


def test_the_rate_is_served(fixture_owner):
    rate = require_success(fixture_owner.client.get("/rates?base=EUR&quote=INR"))

    assert (rate["rate"], rate["rateDate"]) == ("90.25", "2027-01-08")
