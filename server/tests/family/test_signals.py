from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace
from uuid import UUID

import pytest

from tests.concurrency import wait_for_lock_waiter
from tests.family.sharing import create_active_link, create_link, post_link_action, set_pin
from tests.receipts.photos import upload_receipt
from twoshores.auth.users import lock_user
from twoshores.family.links import accept_link

VISIBLE_WRITES = {
    "add": lambda owner, ledger: owner.post_transaction(ledger.shared_account),
    "edit": lambda owner, ledger: owner.patch("transactions", ledger.expense, amountMinor=1),
    "delete": lambda owner, ledger: owner.delete("transactions", ledger.expense),
    "move": lambda owner, ledger: owner.patch(
        "transactions", ledger.expense, accountId=ledger.unshared_account["id"]
    ),
    "share": lambda owner, ledger: owner.patch("accounts", ledger.unshared_account, shared=True),
    "unshare": lambda owner, ledger: owner.patch("accounts", ledger.shared_account, shared=False),
    "private": lambda owner, ledger: owner.patch("accounts", ledger.shared_account, private=True),
    "rename category": lambda owner, ledger: owner.patch("categories", ledger.category, name="Tea"),
    "delete category": lambda owner, ledger: owner.delete("categories", ledger.category),
    "rename payee": lambda owner, ledger: owner.patch("payees", ledger.payee, name="Bakery"),
    "delete payee": lambda owner, ledger: owner.delete("payees", ledger.payee),
    "change payee": lambda owner, ledger: owner.patch(
        "transactions", ledger.expense, payeeName="Bakery"
    ),
    "transfer amount": lambda owner, ledger: owner.patch(
        "transactions", ledger.transfer, amountMinor=1
    ),
    "delete account": lambda owner, ledger: owner.delete("accounts", ledger.shared_account),
    "delete transfer source": lambda owner, ledger: owner.delete(
        "accounts", ledger.unshared_account
    ),
    "delete data": lambda owner, _: owner.client.delete("/data"),
    "delete user": lambda owner, _: owner.client.delete("/account"),
}

INVISIBLE_WRITES = {
    "add at a shared payee": lambda owner, ledger: owner.post_transaction(
        ledger.unshared_account, payeeName="Kiosk", categoryId=ledger.category["id"]
    ),
    "private": lambda owner, ledger: owner.patch("accounts", ledger.unshared_account, private=True),
    "transfer note": lambda owner, ledger: owner.patch(
        "transactions", ledger.transfer, note="Gift"
    ),
    "add category": lambda owner, _: owner.put("categories", name="Tea", kind="expense"),
    "same amount": lambda owner, ledger: owner.patch(
        "transactions", ledger.expense, amountMinor=1250
    ),
    "rename unshared account": lambda owner, ledger: owner.patch(
        "accounts", ledger.unshared_account, name="Gifts"
    ),
    "rename unshared payee": lambda owner, ledger: owner.patch(
        "payees", ledger.unshared_payee, name="Florist"
    ),
    "payee statistics": lambda owner, ledger: owner.patch("payees", ledger.payee, useCount=9),
    "unshared parent": lambda owner, ledger: owner.patch(
        "categories", ledger.category, parentId=owner.create_category()["id"]
    ),
    "receipt": lambda owner, ledger: upload_receipt(owner, ledger.expense),
}


@pytest.fixture
def ledger(owner, shared_account):
    set_pin(owner)
    category, unshared_account = owner.create_category(), owner.create_account()
    expense = owner.create_transaction(shared_account, categoryId=category["id"], payeeName="Kiosk")
    unshared_expense = owner.create_transaction(unshared_account, payeeName="Jeweller")
    return SimpleNamespace(
        shared_account=shared_account,
        unshared_account=unshared_account,
        category=category,
        expense=expense,
        payee={"id": expense["payeeId"]},
        unshared_payee={"id": unshared_expense["payeeId"]},
        transfer=owner.create_transaction(
            unshared_account, type="transfer", toAccountId=shared_account["id"]
        ),
    )


@pytest.mark.parametrize("name", VISIBLE_WRITES)
def test_visible_write_signals_the_viewer(owner, viewer, ledger, signalled_uids, name):
    VISIBLE_WRITES[name](owner, ledger)

    assert signalled_uids == [viewer.uid]


@pytest.mark.parametrize("name", INVISIBLE_WRITES)
def test_invisible_write_signals_nobody(owner, ledger, signalled_uids, name):
    response = INVISIBLE_WRITES[name](owner, ledger)

    assert (response.status_code, signalled_uids) == (200, [])


def test_deleting_only_unshared_records_signals_nobody(owner, active_link, signalled_uids):
    account, category = owner.create_account(), owner.create_category()
    owner.create_transaction(account, categoryId=category["id"])

    owner.delete("categories", category)
    owner.delete("accounts", account)
    owner.client.delete("/data")

    assert signalled_uids == []


def test_write_that_waited_for_an_acceptance_signals_the_new_viewer(
    app, owner, viewer, signalled_uids
):
    link = create_link(owner, viewer.email)
    signalled_uids.clear()

    with ThreadPoolExecutor(1) as executor, app.app_context():
        lock_user(UUID(owner.uid))
        executor.submit(owner.create_account, shared=True)
        wait_for_lock_waiter(app)
        accept_link(UUID(viewer.uid), UUID(link["id"]))

    assert sorted(signalled_uids) == sorted([owner.uid, viewer.uid, viewer.uid])


def test_first_invisible_write_after_accepting_signals_nobody(owner, viewer, signalled_uids):
    owner.create_account(shared=True)
    create_active_link(owner, viewer)
    signalled_uids.clear()

    owner.create_account()

    assert signalled_uids == []


def test_pending_and_revoked_viewers_are_not_signalled(
    owner, other_user, active_link, signalled_uids
):
    create_link(owner, other_user.email)
    owner.delete("family", active_link)
    signalled_uids.clear()

    owner.create_account(shared=True)

    assert signalled_uids == []


def test_creating_accepting_and_ending_a_link_signal_both_parties(owner, viewer, signalled_uids):
    link = create_link(owner, viewer.email)
    post_link_action(viewer, link, "accept")
    viewer.delete("family", link)

    assert sorted(signalled_uids) == sorted([owner.uid, viewer.uid] * 3)


def test_deleting_the_viewer_signals_the_owner(owner, viewer, active_link, signalled_uids):
    viewer.client.delete("/account")

    assert signalled_uids == [owner.uid]
