"""Reading many rows from one consistent state of the database."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from sqlalchemy import Connection, Executable

from twoshores.extensions import db


@contextmanager
def open_snapshot() -> Iterator[Connection]:
    """End the current database transaction, and run one whose reads share a snapshot."""
    # Both transactions commit, because psycopg discards its prepared statements on a rollback.
    db.session.commit()
    yield db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    db.session.commit()


def fetch_dicts(
    connection: Connection, query: Executable, parameters: Mapping[str, Any]
) -> list[dict[str, Any]]:
    """Pydantic validates a dict several times faster than a RowMapping."""
    result = connection.execute(query, parameters)
    names = [str(name) for name in result.keys()]  # noqa: SIM118
    return [dict(zip(names, row, strict=True)) for row in result.all()]
