"""The one filter that decides what a viewer may see.

Each query takes the parameter `owner_uid`. Everything sent to a viewer derives from them.
"""

from sqlalchemy import ColumnElement, Exists, bindparam, case, func, select

from twoshores.ledger.models import Account, Category, Payee, Transaction

OWNER_UID = bindparam("owner_uid", type_=Account.owner_uid.type)

ACCOUNTS_QUERY = select(
    Account.id,
    Account.name,
    Account.type,
    Account.currency,
    Account.opening_balance_minor,
    Account.is_liability,
    Account.archived,
    Account.created_at,
).where(Account.owner_uid == OWNER_UID, Account.shared, ~Account.private)


SOURCE, DESTINATION = ACCOUNTS_QUERY.subquery(), ACCOUNTS_QUERY.subquery()
IS_SOURCE_SHARED, IS_DESTINATION_SHARED = SOURCE.c.id.is_not(None), DESTINATION.c.id.is_not(None)
IS_FULLY_SHARED = IS_SOURCE_SHARED & (Transaction.to_account_id.is_(None) | IS_DESTINATION_SHARED)
RECEIVED_MINOR = func.coalesce(Transaction.to_amount_minor, Transaction.amount_minor)

# The transactions of shared accounts, and only the shared side of a transfer.
TRANSACTIONS_QUERY = (
    select(
        Transaction.id,
        Transaction.type,
        SOURCE.c.id.label("account_id"),
        DESTINATION.c.id.label("to_account_id"),
        case((IS_SOURCE_SHARED, Transaction.amount_minor), else_=RECEIVED_MINOR).label(
            "amount_minor"
        ),
        case((IS_FULLY_SHARED, Transaction.to_amount_minor)).label("to_amount_minor"),
        func.coalesce(SOURCE.c.currency, DESTINATION.c.currency).label("currency"),
        Transaction.date,
        case((IS_FULLY_SHARED, Transaction.category_id)).label("category_id"),
        case((IS_FULLY_SHARED, Transaction.payee_id)).label("payee_id"),
        case((IS_FULLY_SHARED, Transaction.note), else_="").label("note"),
        Transaction.is_adjustment,
        Transaction.is_remittance,
        Transaction.created_at,
    )
    .outerjoin_from(Transaction, SOURCE, SOURCE.c.id == Transaction.account_id)
    .outerjoin(DESTINATION, DESTINATION.c.id == Transaction.to_account_id)
    .where(Transaction.owner_uid == OWNER_UID, IS_SOURCE_SHARED | IS_DESTINATION_SHARED)
)


def has_fully_shared_transaction(condition: ColumnElement[bool]) -> Exists:
    return TRANSACTIONS_QUERY.where(IS_FULLY_SHARED, condition).exists()


IS_PARENT_SHARED = has_fully_shared_transaction(Transaction.category_id == Category.parent_id)

CATEGORIES_QUERY = select(
    Category.id,
    Category.name,
    Category.kind,
    case((IS_PARENT_SHARED, Category.parent_id)).label("parent_id"),
    Category.icon,
    Category.color,
).where(
    Category.owner_uid == OWNER_UID,
    has_fully_shared_transaction(Transaction.category_id == Category.id),
)

PAYEES_QUERY = select(Payee.id, Payee.name).where(
    Payee.owner_uid == OWNER_UID, has_fully_shared_transaction(Transaction.payee_id == Payee.id)
)
