"""The rules that a transaction shares with the template of a recurring rule."""

from twoshores.errors import InvalidFieldError
from twoshores.ledger.models import Entry
from twoshores.ledger.queries import get_profile, require_currency
from twoshores.ledger.record_type import WriteContext


def validate_entry(entry: Entry, context: WriteContext) -> None:
    entry.currency = context.targets["account_id"].currency
    require_currency(context.values.get("currency") or entry.currency, {entry.currency})

    if entry.is_remittance:
        validate_remittance(entry)
    elif entry.type == "transfer":
        validate_transfer(entry, context)
    elif entry.to_amount_minor is not None:
        raise InvalidFieldError(
            "to_amount_minor", "toAmountMinor requires a transfer or remittance"
        )
    if entry.type != "transfer" and entry.to_account_id is not None:
        raise InvalidFieldError("to_account_id", "toAccountId requires type transfer")


def validate_transfer(entry: Entry, context: WriteContext) -> None:
    if entry.to_account_id in (None, entry.account_id):
        raise InvalidFieldError("to_account_id", "toAccountId must be an account besides accountId")
    if context.targets["to_account_id"].currency != entry.currency:
        require_received_amount(entry)
    elif entry.to_amount_minor in (None, entry.amount_minor):
        entry.to_amount_minor = None
    else:
        message = "toAmountMinor must equal amountMinor in a transfer within one currency"
        raise InvalidFieldError("to_amount_minor", message)
    entry.category_id = None


def validate_remittance(entry: Entry) -> None:
    if entry.type != "expense" or get_profile(entry.owner_uid).home_currency is None:
        message = "isRemittance requires type expense and a profile with two currencies"
        raise InvalidFieldError("is_remittance", message)
    require_received_amount(entry)


def require_received_amount(entry: Entry) -> None:
    if entry.to_amount_minor is None:
        raise InvalidFieldError("to_amount_minor", "toAmountMinor is required between currencies")
