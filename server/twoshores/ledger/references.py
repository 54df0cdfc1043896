"""The one check that a record refers only to existing records of its own owner."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    CompoundSelect,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    literal,
    null,
    select,
    union_all,
)

from twoshores.errors import ApiError, ErrorCode, ForbiddenError, InvalidFieldError
from twoshores.extensions import db
from twoshores.ledger.models import Account, Category, Loan, Payee, RecurringRule
from twoshores.sync.models import Record, Tombstone

REFERENCED_MODELS: dict[str, type[Record]] = {
    "account_id": Account,
    "to_account_id": Account,
    "category_id": Category,
    "last_category_id": Category,
    "parent_id": Category,
    "payee_id": Payee,
    "loan_id": Loan,
    "recurring_id": RecurringRule,
}

IDS = any_(bindparam("ids", type_=ARRAY(Uuid)))
NO_CURRENCY = cast(null(), Text)
TARGETS_QUERY: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(Tombstone.type, Tombstone.id, Tombstone.owner_uid, NO_CURRENCY, literal(True)).where(
        Tombstone.owner_uid == bindparam("owner_uid"), Tombstone.id == IDS
    ),
    *(
        select(
            literal(model.type_name),
            model.id,
            model.owner_uid,
            getattr(model, "currency", NO_CURRENCY),
            literal(False),
        ).where(model.id == IDS)
        for model in dict.fromkeys(REFERENCED_MODELS.values())
    ),
)


@dataclass(frozen=True)
class Target:
    owner_uid: UUID
    currency: str
    is_deleted: bool


# The key is the referring attribute, such as "account_id".
Targets = dict[str, Target]


def resolve_references(record: Record) -> Targets:
    """Check the id and all references of `record` in one query, and return the targets.

    An optional reference to a deleted record is cleared, because another device may have deleted
    the target while this write was queued.
    """
    references = {
        attribute: (model.type_name, target_id)
        for attribute, model in REFERENCED_MODELS.items()
        if (target_id := getattr(record, attribute, None))
    }
    ids = [record.id, *(target_id for _, target_id in references.values())]
    rows = db.session.connection().execute(
        TARGETS_QUERY, {"owner_uid": record.owner_uid, "ids": ids}
    )
    found = {(type_name, row_id): Target(*columns) for type_name, row_id, *columns in rows}

    own_target = found.get((record.type_name, record.id))
    if own_target and own_target.is_deleted:
        raise build_deleted_error(record.id)

    targets: Targets = {}
    for attribute, key in references.items():
        target = found.get(key)
        if target and target.owner_uid != record.owner_uid:
            raise ForbiddenError(f"{to_camel(attribute)} belongs to another user", attribute)
        if target and not target.is_deleted:
            targets[attribute] = target
        elif target and is_optional_reference(record, attribute):
            setattr(record, attribute, None)
        else:
            message = f"{to_camel(attribute)} {key[1]} does not exist"
            raise InvalidFieldError(attribute, message, ErrorCode.REFERENCE_NOT_FOUND)
    return targets


def is_optional_reference(record: Record, attribute: str) -> bool:
    is_nullable = bool(record.__table__.columns[attribute].nullable)
    return is_nullable and REFERENCED_MODELS[attribute] is not Account


def build_deleted_error(record_id: UUID) -> ApiError:
    return ApiError(HTTPStatus.GONE, ErrorCode.RECORD_DELETED, f"Record {record_id} was deleted")
