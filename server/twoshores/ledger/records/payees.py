import unicodedata
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from twoshores.clock import get_current_time
from twoshores.errors import ConflictError, ErrorCode
from twoshores.extensions import db
from twoshores.ledger import schemas
from twoshores.ledger.models import Payee, RecurringRule, Transaction
from twoshores.ledger.record_type import RecordType, WriteContext
from twoshores.sync.changes import ChangeSet

PAYEE_QUERY = select(Payee).filter_by(owner_uid=bindparam("uid"), normalized_name=bindparam("name"))


def validate_payee(payee: Payee, _context: WriteContext) -> None:
    if find_payee(payee.owner_uid, payee.name) not in (None, payee):
        raise ConflictError(ErrorCode.PAYEE_EXISTS, "Another payee has this name", "name")
    payee.normalized_name = normalize_payee_name(payee.name)


def detach_payee(payee: Payee, changes: ChangeSet) -> None:
    for model in (Transaction, RecurringRule):
        changes.update_where(model, model.payee_id == payee.id, payee_id=None)


def find_or_create_payee(changes: ChangeSet, name: str) -> Payee:
    if payee := find_payee(changes.owner.uid, name):
        return payee
    payee = Payee(
        id=uuid4(),
        owner_uid=changes.owner.uid,
        name=name,
        normalized_name=normalize_payee_name(name),
        use_count=0,
        created_at=get_current_time(),
    )
    changes.save(payee)
    # The row must exist before the record that refers to it is written.
    db.session.flush()
    return payee


def find_payee(owner_uid: UUID, name: str) -> Payee | None:
    return db.session.scalar(PAYEE_QUERY, {"uid": owner_uid, "name": normalize_payee_name(name)})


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
