import unicodedata
from uuid import uuid4

from sqlalchemy import Uuid, bindparam, func, update
from sqlalchemy.dialects.postgresql import insert

from twoshores.clock import get_current_time
from twoshores.errors import ConflictError, ErrorCode
from twoshores.extensions import db
from twoshores.ledger import schemas
from twoshores.ledger.models import Entry, Payee, RecurringRule, Transaction
from twoshores.ledger.queries import has_records
from twoshores.ledger.record_type import RecordType, WriteContext
from twoshores.sync.changes import ChangeSet

# Most saves run one of these statements. Building one costs more than running it.
USAGE_VALUES = {
    "use_count": func.least(Payee.use_count + bindparam("use_increment"), schemas.MAX_USE_COUNT),
    "last_category_id": func.coalesce(bindparam("category_id", type_=Uuid), Payee.last_category_id),
    "updated_at": bindparam("stamp"),
}
UPDATE_STATEMENT = update(Payee).filter_by(id=bindparam("payee_id")).values(USAGE_VALUES)
UPSERT_STATEMENT = (
    insert(Payee)
    .values(
        use_count=bindparam("use_increment"),
        last_category_id=bindparam("category_id"),
        updated_at=bindparam("stamp"),
    )
    .on_conflict_do_update(index_elements=["owner_uid", "normalized_name"], set_=USAGE_VALUES)
    .returning(Payee.id)
)


def validate_payee(payee: Payee, _context: WriteContext) -> None:
    payee.normalized_name = normalize_payee_name(payee.name)
    has_same_name = Payee.normalized_name == payee.normalized_name
    if has_records(payee.owner_uid, Payee, Payee.id != payee.id, has_same_name):
        raise ConflictError(ErrorCode.PAYEE_EXISTS, "Another payee has this name", "name")


def detach_payee(payee: Payee, changes: ChangeSet) -> None:
    for model in (Transaction, RecurringRule):
        changes.update_where(model, model.payee_id == payee.id, payee_id=None)


def assign_payee(entry: Entry, context: WriteContext, *, is_new_use: bool) -> None:
    """Find or create the payee of `payeeName`. With `is_new_use`, update the payee's statistics."""
    connection = db.session.connection()
    usage = {
        "use_increment": int(is_new_use),
        "category_id": entry.category_id if is_new_use else None,
        "stamp": context.changes.allocate_stamp(),
    }
    if name := context.values.get("payee_name"):
        new_payee = {
            "id": uuid4(),
            "owner_uid": entry.owner_uid,
            "name": name,
            "normalized_name": normalize_payee_name(name),
            "created_at": get_current_time(),
        }
        entry.payee_id = connection.scalar(UPSERT_STATEMENT, {**usage, **new_payee})
    elif entry.payee_id and is_new_use:
        connection.execute(UPDATE_STATEMENT, {**usage, "payee_id": entry.payee_id})


def normalize_payee_name(name: str) -> str:
    return unicodedata.normalize("NFC", name).lower()


PAYEES = RecordType(
    path="payees",
    model=Payee,
    input_schema=schemas.PayeeInput,
    output_schema=schemas.Payee,
    before_save=validate_payee,
    before_delete=detach_payee,
)
