from sqlalchemy import ColumnElement

from twoshores.errors import ConflictError, ErrorCode
from twoshores.ledger import schemas
from twoshores.ledger.models import Account, Entry, Loan, RecurringRule, Transaction
from twoshores.ledger.queries import get_profile, has_records, require_currency
from twoshores.ledger.record_type import RecordType, WriteContext, is_modified
from twoshores.ledger.records.recurring_rules import detach_transactions_from_rules
from twoshores.sync.changes import ChangeSet


def validate_account(account: Account, _context: WriteContext) -> None:
    profile = get_profile(account.owner_uid)
    require_currency(account.currency, profile.currencies)
    if is_modified(account, "currency") and is_referenced(account):
        message = "currency cannot change while a record refers to the account"
        raise ConflictError(ErrorCode.CURRENCY_IN_USE, message, "currency")
    if account.private:
        if profile.pin_hash is None:
            raise ConflictError(ErrorCode.PIN_REQUIRED, "private requires a PIN", "private")
        account.shared = False


def delete_account_records(account: Account, changes: ChangeSet) -> None:
    is_payment = Transaction.loan_id.is_not(None)
    if is_loan_account(account) or has_records(
        account.owner_uid, Transaction, uses_account(Transaction, account), is_payment
    ):
        raise ConflictError(ErrorCode.ACCOUNT_USED_BY_LOAN, "A loan uses the account")
    changes.delete_where(Transaction, uses_account(Transaction, account))
    detach_transactions_from_rules(changes, uses_account(RecurringRule, account))
    changes.delete_where(RecurringRule, uses_account(RecurringRule, account))


def uses_account(model: type[Entry], account: Account) -> ColumnElement[bool]:
    return (model.account_id == account.id) | (model.to_account_id == account.id)


def is_loan_account(account: Account) -> bool:
    return has_records(account.owner_uid, Loan, Loan.account_id == account.id)


def is_referenced(account: Account) -> bool:
    return is_loan_account(account) or any(
        has_records(account.owner_uid, model, uses_account(model, account))
        for model in (Transaction, RecurringRule)
    )


ACCOUNTS = RecordType(
    path="accounts",
    model=Account,
    input_schema=schemas.AccountInput,
    output_schema=schemas.Account,
    before_save=validate_account,
    before_delete=delete_account_records,
)
