"""Deciding whether a write changes what the owner's viewers see.

A signal for every write would reveal when the owner uses a private account. The part of the
shared view that depends on the written record is therefore compared before and after the write.
"""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from twoshores.extensions import db
from twoshores.family import shared_view
from twoshores.family.signals import notify_users
from twoshores.ledger.models import Account, Category, Payee, Transaction
from twoshores.sync.changes import ChangeSet
from twoshores.sync.models import Record

Query = Select[*tuple[Any, ...]]

RECORD_ID = bindparam("record_id", type_=Account.id.type)

# Deleting an unshared account deletes its transfers to and from shared accounts.
HAS_SHARED_TRANSFER_QUERY = select(
    shared_view.TRANSACTIONS_QUERY.where(
        Transaction.to_account_id.is_not(None),
        (Transaction.account_id == RECORD_ID) | (Transaction.to_account_id == RECORD_ID),
    ).exists()
)

# Any other row of the view that a write changes implies a change in one of these results.
QUERIES_BY_MODEL: dict[type[Record], list[Query]] = {
    Account: [shared_view.ACCOUNTS_QUERY.where(Account.id == RECORD_ID), HAS_SHARED_TRANSFER_QUERY],
    Category: [shared_view.CATEGORIES_QUERY.where(Category.id == RECORD_ID)],
    Payee: [shared_view.PAYEES_QUERY.where(Payee.id == RECORD_ID)],
    Transaction: [shared_view.TRANSACTIONS_QUERY.where(Transaction.id == RECORD_ID)],
}


def watch_shared_record(
    changes: ChangeSet, model: type[Record], record_id: UUID
) -> AbstractContextManager[None]:
    """Wrap the save or the deletion of one record, with its cascade."""
    if not changes.viewer_uids or model not in QUERIES_BY_MODEL:
        return nullcontext()
    return watch_queries(changes, QUERIES_BY_MODEL[model], record_id=record_id)


def watch_shared_accounts(changes: ChangeSet) -> AbstractContextManager[None]:
    """Wrap the deletion of all records. The view is empty unless it has an account."""
    return watch_queries(changes, [shared_view.ACCOUNTS_QUERY])


@contextmanager
def watch_queries(changes: ChangeSet, queries: list[Query], **parameters: UUID) -> Iterator[None]:
    """Signal the viewers after the commit, if the block changes a result of `queries`."""
    parameters["owner_uid"] = changes.owner.uid

    def read_results() -> list[object]:
        db.session.flush()
        return [db.session.connection().execute(query, parameters).all() for query in queries]

    previous_results = read_results()
    yield
    if read_results() != previous_results:
        changes.after_commit.append(partial(notify_users, changes.viewer_uids))
