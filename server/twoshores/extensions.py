"""Flask extensions and the declarative base of all models."""

from datetime import datetime
from functools import cache
from pathlib import Path
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from flask_compress import Compress
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Select, Text, bindparam, select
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


def find_by_id(model: type[ModelT], row_id: UUID) -> ModelT | None:
    """Load a row with less CPU time than Session.get, which builds its query on each call."""
    row: ModelT | None = db.session.scalar(build_id_query(model), {"id": row_id})
    return row


@cache
def build_id_query(model: type[Base]) -> Select[Any]:
    return select(model).filter_by(id=bindparam("id"))
