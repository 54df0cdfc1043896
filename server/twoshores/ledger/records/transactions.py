from twoshores.errors import InvalidFieldError
from twoshores.extensions import db
from twoshores.ledger import schemas
from twoshores.ledger.models import RecurringRule, Transaction
from twoshores.ledger.queries import require_currency
from twoshores.ledger.record_type import RecordType, WriteContext, is_new
from twoshores.ledger.records.entries import validate_entry
from twoshores.ledger.records.payees import assign_payee
from twoshores.ledger.records.recurring_rules import advance_rule


def validate_transaction(transaction: Transaction, context: WriteContext) -> None:
    validate_entry(transaction, context)
    validate_loan_payment(transaction, context)
    if transaction.is_adjustment and (
        transaction.to_amount_minor or transaction.type == "transfer"
    ):
        message = "isAdjustment is not allowed on a transfer or remittance"
        raise InvalidFieldError("is_adjustment", message)

    assign_payee(transaction, context, is_new_use=is_new(transaction))
    if transaction.recurring_id and (next_due := context.values.get("recurring_next_due")):
        rule = db.session.get_one(RecurringRule, transaction.recurring_id)
        advance_rule(rule, next_due)
        context.changes.save(rule)


def validate_loan_payment(transaction: Transaction, context: WriteContext) -> None:
    if transaction.loan_id is None:
        transaction.interest_minor = None
        transaction.is_prepayment = False
    elif transaction.type != "expense" or transaction.is_adjustment:
        raise InvalidFieldError("loan_id", "loanId requires type expense")
    else:
        require_currency(transaction.currency, {context.targets["loan_id"].currency})


TRANSACTIONS = RecordType(
    path="transactions",
    model=Transaction,
    input_schema=schemas.TransactionInput,
    output_schema=schemas.Transaction,
    before_save=validate_transaction,
)
