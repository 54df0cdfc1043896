"""Idempotent writes, the same for every record type."""

from typing import Any
from uuid import UUID

from twoshores.auth.ownership import find_owned_row
from twoshores.clock import get_current_time
from twoshores.errors import ForbiddenError, NotFoundError
from twoshores.extensions import db
from twoshores.family.view_changes import watch_shared_record
from twoshores.ledger.record_type import RecordT, RecordType, WriteContext
from twoshores.ledger.references import build_deleted_error, resolve_references
from twoshores.ledger.schemas import RecordWrite
from twoshores.sync.changes import ChangeSet, begin_changes
from twoshores.sync.models import Record, Tombstone


def save_record(
    owner_uid: UUID,
    record_type: RecordType[RecordT],
    record_id: UUID,
    write: RecordWrite,
    *,
    is_partial: bool = False,
) -> RecordT | None:
    """Create or replace a record or, with `is_partial`, change only the fields set in `write`.

    Returns None if the request is a repeat and its record has been deleted since.
    """
    if write.owner_uid not in (None, owner_uid):
        raise ForbiddenError("ownerUid is another user", "owner_uid")
    changes = begin_changes(owner_uid, write.client_request_id)
    if changes.is_repeat:
        return find_owned_row(owner_uid, record_type.model, changes.repeated_record_id or record_id)
    changes.require_reset_count(write.reset_count)

    values = collect_values(write, is_partial=is_partial)
    if is_partial:
        record = get_record(owner_uid, record_type.model, record_id)
    elif existing_record := find_owned_row(owner_uid, record_type.model, record_id):
        record = existing_record
    else:
        created_at = write.created_at or get_current_time()
        record = record_type.model(id=record_id, owner_uid=owner_uid, created_at=created_at)
        values["client_request_id"] = changes.client_request_id

    with watch_shared_record(changes, record_type.model, record_id):
        apply_values(changes, record_type, record, values)
    changes.commit(record_id)
    return record


def apply_values(
    changes: ChangeSet, record_type: RecordType[RecordT], record: RecordT, values: dict[str, Any]
) -> None:
    for attribute, value in values.items():
        if attribute in record.__table__.columns:
            setattr(record, attribute, value)
    record_type.before_save(record, WriteContext(changes, resolve_references(record), values))
    changes.save(record)


def delete_record(owner_uid: UUID, record_type: RecordType[RecordT], record_id: UUID) -> None:
    """Delete a record with its cascade. Deleting a missing record succeeds."""
    model = record_type.model
    changes = begin_changes(owner_uid)
    if record := find_owned_row(owner_uid, model, record_id):
        with watch_shared_record(changes, model, record_id):
            if record_type.before_delete:
                record_type.before_delete(record, changes)
            changes.delete_where(model, model.id == record_id)
    elif is_deleted(owner_uid, model, record_id):
        return
    else:
        # The request that creates the record may have timed out on the device and still arrive.
        changes.save(Tombstone(owner_uid=owner_uid, id=record_id, type=model.type_name))
    changes.commit()


def get_record(owner_uid: UUID, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the record. Raises a 410 error if it was deleted, and 404 if it never existed."""
    if record := find_owned_row(owner_uid, model, record_id):
        return record
    if is_deleted(owner_uid, model, record_id):
        raise build_deleted_error(record_id)
    raise NotFoundError(f"Record {record_id} does not exist")


def is_deleted(owner_uid: UUID, model: type[Record], record_id: UUID) -> bool:
    return db.session.get(Tombstone, (owner_uid, record_id, model.type_name)) is not None


def collect_values(write: RecordWrite, *, is_partial: bool) -> dict[str, Any]:
    """Return the record's values in `write`, with a rule's template flattened into them."""
    excluded = {"id", *RecordWrite.model_fields}
    if is_partial:
        excluded |= type(write).model_fields.keys() - write.model_fields_set
    values = write.model_dump(exclude=excluded)
    template: dict[str, Any] = values.pop("template", {})
    return values | template
