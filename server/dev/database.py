"""Creating and dropping the databases of development and tests."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_POSTGRES_URL = "postgresql://localhost:5432/postgres"
CONNECT_TIMEOUT_SECONDS = 5


def get_postgres_url() -> str:
    """Return the address of a PostgreSQL server on which the user may create databases."""
    return os.environ.get("POSTGRES_URL", DEFAULT_POSTGRES_URL)


def create_database(name: str) -> str:
    """Create the database `name` unless it exists, and return its URL."""
    with connect_to_postgres() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    return make_url(get_postgres_url()).set(database=name).render_as_string(hide_password=False)


def drop_database(name: str) -> None:
    with connect_to_postgres() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def connect_to_postgres() -> psycopg.Connection:
    try:
        return psycopg.connect(
            get_postgres_url(), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(get_postgres_url())} ({reason})."
            " Start it, or set POSTGRES_URL."
        ) from None
