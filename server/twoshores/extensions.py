"""Flask extensions and the declarative base of all models."""

from datetime import datetime
from functools import cache
from pathlib import Path
from typing import Any, ClassVar, TypeVar
from uuid import UUID

import psycopg
from flask_compress import Compress
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Pool, Select, Text, bindparam, event, select
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.orm import DeclarativeBase

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {datetime: DateTime(timezone=True), str: Text}


# Autoflush would write a record before its validation has finished.
db = SQLAlchemy(
    metadata=Base.metadata, session_options={"autoflush": False, "expire_on_commit": False}
)
migrate = Migrate()
compress = Compress()

ModelT = TypeVar("ModelT", bound=Base)


@event.listens_for(Pool, "checkout")
def reject_closed_connection(connection: psycopg.Connection, *_: object) -> None:
    """Make the pool reconnect after a restart of PostgreSQL, without the round trip of a ping."""
    try:
        # The first read takes the server's termination message, and the second the end of file.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise InvalidatePoolError from error


def find_by_id(model: type[ModelT], row_id: UUID) -> ModelT | None:
    """Load a row with less CPU time than Session.get, which builds its query on each call."""
    row: ModelT | None = db.session.scalar(build_id_query(model), {"id": row_id})
    return row


@cache
def build_id_query(model: type[Base]) -> Select[Any]:
    return select(model).filter_by(id=bindparam("id"))
