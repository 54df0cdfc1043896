"""What the generic write path needs to know about each record type."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy import inspect

from twoshores.ledger.references import Targets
from twoshores.ledger.schemas import RecordWrite, StoredRecord
from twoshores.sync.changes import ChangeSet
from twoshores.sync.models import Record

RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True)
class WriteContext:
    changes: ChangeSet
    targets: Targets
    values: dict[str, Any]
    """The request's values, including those that are not columns, such as `payee_name`."""


@dataclass(frozen=True)
class RecordType(Generic[RecordT]):
    path: str
    model: type[RecordT]
    input_schema: type[RecordWrite]
    output_schema: type[StoredRecord]
    before_save: Callable[[RecordT, WriteContext], None]
    """Validates and completes a record that already holds the request's values."""
    before_delete: Callable[[RecordT, ChangeSet], None] | None = None
    """Refuses the deletion, or updates and deletes the records that refer to this one."""


def is_new(record: Record) -> bool:
    return inspect(record).transient


def get_previous_value(record: Record, attribute: str) -> Any:
    """Return the stored value of `attribute`, before the request's values were assigned."""
    return next(iter(inspect(record).attrs[attribute].history.non_added()), None)


def is_modified(record: Record, attribute: str) -> bool:
    """Return whether the request changes `attribute` of an existing record."""
    return not is_new(record) and inspect(record).attrs[attribute].history.has_changes()
