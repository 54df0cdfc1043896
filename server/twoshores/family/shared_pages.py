"""Reading a page of an owner's shared records."""

from typing import Any
from uuid import UUID

from sqlalchemy import Result, bindparam, exists, select

from twoshores.errors import ForbiddenError
from twoshores.extensions import db
from twoshores.family import shared_view
from twoshores.family.models import FamilyLink
from twoshores.family.schemas import SharedPage
from twoshores.ledger.models import Account, Category, Payee, Transaction

PAGE_SIZE = 2000

IS_VIEWER_QUERY = select(
    exists().where(
        FamilyLink.owner_uid == shared_view.OWNER_UID,
        FamilyLink.viewer_uid == bindparam("viewer_uid"),
        FamilyLink.status == "active",
    )
)

# The key is the attribute of SharedPage.
FIRST_PAGE_QUERIES = {
    "accounts": shared_view.ACCOUNTS_QUERY.order_by(Account.created_at, Account.id),
    "categories": shared_view.CATEGORIES_QUERY.order_by(Category.id),
    "payees": shared_view.PAYEES_QUERY.order_by(Payee.id),
}

# An id never changes, so an edit between two pages neither repeats a row nor skips another.
# Unlike a change stamp, it reveals no activity in other accounts.
TRANSACTIONS_QUERY = shared_view.TRANSACTIONS_QUERY.order_by(Transaction.id)


def read_shared_page(viewer_uid: UUID, owner_uid: UUID, cursor: UUID | None) -> SharedPage:
    """Return the PAGE_SIZE transactions after the id `cursor`, read from one snapshot."""
    transactions_query = TRANSACTIONS_QUERY.limit(PAGE_SIZE + 1)
    queries = (
        {**FIRST_PAGE_QUERIES, "transactions": transactions_query}
        if cursor is None
        else {"transactions": transactions_query.where(Transaction.id > cursor)}
    )
    parameters = {"owner_uid": owner_uid}
    connection = db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    if not connection.scalar(IS_VIEWER_QUERY, {**parameters, "viewer_uid": viewer_uid}):
        raise ForbiddenError("The caller has no active family link to ownerUid")
    rows: dict[str, Any] = {
        name: convert_to_dicts(connection.execute(query, parameters))
        for name, query in queries.items()
    }
    has_more = len(rows["transactions"]) > PAGE_SIZE
    rows["transactions"] = rows["transactions"][:PAGE_SIZE]
    next_cursor = str(rows["transactions"][-1]["id"]) if has_more else None
    return SharedPage(**rows, next_cursor=next_cursor, has_more=has_more)


def convert_to_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Pydantic validates a dict several times faster than a RowMapping."""
    names = list(map(str, result.keys()))
    return [dict(zip(names, row, strict=True)) for row in result.all()]
