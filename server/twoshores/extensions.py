"""Flask extensions and the declarative base of all models."""

from datetime import datetime
from pathlib import Path
from typing import Any, ClassVar

from flask_compress import Compress
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Text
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
