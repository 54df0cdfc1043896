from twoshores.errors import ConflictError, ErrorCode, InvalidFieldError
from twoshores.ledger import schemas
from twoshores.ledger.models import Loan, Transaction
from twoshores.ledger.queries import has_records, require_currency
from twoshores.ledger.record_type import RecordType, WriteContext, is_modified
from twoshores.sync.changes import ChangeSet


def validate_loan(loan: Loan, context: WriteContext) -> None:
    require_currency(loan.currency, {context.targets["account_id"].currency})
    if is_modified(loan, "currency") and has_records(
        loan.owner_uid, Transaction, Transaction.loan_id == loan.id
    ):
        message = "currency cannot change while the loan has payments"
        raise ConflictError(ErrorCode.CURRENCY_IN_USE, message, "currency")
    if loan.prior_installment_count > loan.term_months:
        message = f"priorInstallmentCount must not exceed termMonths ({loan.term_months})"
        raise InvalidFieldError("prior_installment_count", message)


def detach_payments(loan: Loan, changes: ChangeSet) -> None:
    changes.update_where(
        Transaction,
        Transaction.loan_id == loan.id,
        loan_id=None,
        interest_minor=None,
        is_prepayment=False,
    )


LOANS = RecordType(
    path="loans",
    model=Loan,
    input_schema=schemas.LoanInput,
    output_schema=schemas.Loan,
    before_save=validate_loan,
    before_delete=detach_payments,
)
