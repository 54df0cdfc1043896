from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

from tests.api_user import generate_id, get_error
from tests.concurrency import run_concurrently, wait_for_lock_waiter
from twoshores.clock import get_current_time
from twoshores.extensions import db
from twoshores.ledger.models import Category
from twoshores.sync.changes import begin_changes


def insert_uncommitted_category(user, category_id):
    changes = begin_changes(UUID(user.uid))
    changes.save(
        Category(
            id=UUID(category_id),
            owner_uid=UUID(user.uid),
            name="Slow",
            kind="expense",
            created_at=get_current_time(),
        )
    )
    db.session.flush()
    return changes


def test_twenty_concurrent_copies_of_a_request_create_one_row(owner):
    fields = {"clientRequestId": generate_id(), "payeeName": "Kiosk"}
    send_request = partial(owner.create_transaction, owner.create_account(), **fields)

    replies = run_concurrently([send_request] * 20)

    page = owner.sync()
    assert replies == page["transactions"] * 20
    assert [payee["useCount"] for payee in page["payees"]] == [1]


def test_concurrent_saves_with_one_new_payee_name_create_one_payee(owner):
    send_request = partial(owner.create_transaction, owner.create_account(), payeeName="Kiosk")

    run_concurrently([send_request] * 10)

    assert [payee["useCount"] for payee in owner.sync()["payees"]] == [10]


def test_row_of_a_slow_writer_reaches_a_client_that_synced_in_between(app, owner):
    with ThreadPoolExecutor(2) as executor, app.app_context():
        slow_changes = insert_uncommitted_category(owner, generate_id())
        fast_write = executor.submit(owner.create_category, name="Fast")
        wait_for_lock_waiter(app)
        first_page = executor.submit(owner.sync).result()
        slow_changes.commit()
        fast_write.result()

    second_page = owner.sync(first_page["nextCursor"])

    assert first_page["categories"] == []
    assert [row["name"] for row in second_page["categories"]] == ["Slow", "Fast"]


def test_second_of_two_users_who_race_for_one_id_gets_a_conflict(app, owner, other_user):
    category_id = generate_id()

    with ThreadPoolExecutor(1) as executor, app.app_context():
        changes = insert_uncommitted_category(owner, category_id)
        second_write = executor.submit(
            other_user.put, "categories", category_id, name="Second", kind="expense"
        )
        wait_for_lock_waiter(app)
        changes.commit()

    assert get_error(second_write.result()) == (409, "conflict", None)
    assert [row["name"] for row in owner.sync()["categories"]] == ["Slow"]
