"""The one filter that decides what a viewer may see.

Each query takes the parameter `owner_uid`. Everything sent to a viewer derives from them.
"""

from typing import Any

from sqlalchemy import CTE, Select, bindparam, case, func, select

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


def build_transactions_query() -> Select[*tuple[Any, ...]]:
    """Select the transactions of shared accounts, and only the shared side of a transfer."""
    source, destination = ACCOUNTS_QUERY.subquery(), ACCOUNTS_QUERY.subquery()
    is_source_shared, is_destination_shared = (
        source.c.id.is_not(None),
        destination.c.id.is_not(None),
    )
    is_fully_shared = is_source_shared & (
        Transaction.to_account_id.is_(None) | is_destination_shared
    )
    received_minor = func.coalesce(Transaction.to_amount_minor, Transaction.amount_minor)
    amount_minor = case((is_source_shared, Transaction.amount_minor), else_=received_minor)
    return (
        select(
            Transaction.id,
            Transaction.type,
            source.c.id.label("account_id"),
            destination.c.id.label("to_account_id"),
            amount_minor.label("amount_minor"),
            case((is_fully_shared, Transaction.to_amount_minor)).label("to_amount_minor"),
            func.coalesce(source.c.currency, destination.c.currency).label("currency"),
            Transaction.date,
            case((is_fully_shared, Transaction.category_id)).label("category_id"),
            case((is_fully_shared, Transaction.payee_id)).label("payee_id"),
            case((is_fully_shared, Transaction.note), else_="").label("note"),
            Transaction.is_adjustment,
            Transaction.is_remittance,
            Transaction.created_at,
        )
        .outerjoin_from(Transaction, source, source.c.id == Transaction.account_id)
        .outerjoin(destination, destination.c.id == Transaction.to_account_id)
        .where(Transaction.owner_uid == OWNER_UID, is_source_shared | is_destination_shared)
    )


def build_categories_query(transactions: CTE) -> Select[*tuple[Any, ...]]:
    used_ids = select(select(transactions.c.category_id).distinct().cte())
    return select(
        Category.id,
        Category.name,
        Category.kind,
        case((Category.parent_id.in_(used_ids), Category.parent_id)).label("parent_id"),
        Category.icon,
        Category.color,
    ).where(Category.owner_uid == OWNER_UID, Category.id.in_(used_ids))


def build_payees_query(transactions: CTE) -> Select[*tuple[Any, ...]]:
    used_ids = select(transactions.c.payee_id)
    return select(Payee.id, Payee.name).where(Payee.owner_uid == OWNER_UID, Payee.id.in_(used_ids))


TRANSACTIONS_QUERY = build_transactions_query()
# A statement that uses several of the queries scans the transactions once.
TRANSACTIONS_CTE = TRANSACTIONS_QUERY.cte("shared_transactions")
CATEGORIES_QUERY = build_categories_query(TRANSACTIONS_CTE)
PAYEES_QUERY = build_payees_query(TRANSACTIONS_CTE)
