"""Using the pooled database connections with few round trips."""

from http import HTTPStatus

import psycopg
from flask import Response, request
from sqlalchemy import Connection, Pool, event
from sqlalchemy.exc import InvalidatePoolError

from twoshores.extensions import db


def connect_with_autocommit() -> Connection:
    """Return a connection that sends no BEGIN and no COMMIT.

    `db.session` must hold no connection, or concurrent requests could exhaust the pool.
    """
    return db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def commit_read_transaction(response: Response) -> Response:
    """The default rollback would make psycopg discard the connection's prepared statements."""
    if request.method == "GET" and response.status_code == HTTPStatus.OK:
        db.session.commit()
    return response


@event.listens_for(Pool, "checkout")
def reject_closed_connection(connection: psycopg.Connection, *_: object) -> None:
    """Make the pool reconnect after a restart of PostgreSQL, without the round trip of a ping."""
    try:
        # The first read takes the server's termination message, and the second the end of file.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise InvalidatePoolError from error
