import pytest
from sqlalchemy import update

from tests.api_user import get_error
from twoshores.extensions import db
from twoshores.ledger.models import Profile


@pytest.fixture
def stored_pin(app, owner):
    with app.app_context():
        db.session.execute(update(Profile).values(pin_hash="hash", pin_salt="salt", pin_length=4))
        db.session.commit()


def test_currency_must_be_a_profile_currency(owner):
    response = owner.put("accounts", name="Dollars", type="bank", currency="USD")

    assert get_error(response) == (422, "currency_mismatch", "currency")


def test_currency_of_an_unused_account_can_change(owner, account):
    assert owner.patch("accounts", account, currency="INR").json["currency"] == "INR"


@pytest.mark.parametrize("factory", ["create_transaction", "create_loan", "create_recurring_rule"])
def test_currency_is_fixed_once_a_record_refers_to_the_account(owner, account, factory):
    getattr(owner, factory)(account)

    response = owner.patch("accounts", account, currency="INR")

    assert get_error(response) == (409, "currency_in_use", "currency")


def test_currency_is_fixed_for_the_destination_of_a_transfer(owner, account):
    owner.create_transaction(owner.create_account(), type="transfer", toAccountId=account["id"])

    response = owner.patch("accounts", account, currency="INR")

    assert get_error(response) == (409, "currency_in_use", "currency")


def test_private_requires_a_pin(owner, account):
    response = owner.patch("accounts", account, private=True)

    assert get_error(response) == (409, "pin_required", "private")


@pytest.mark.usefixtures("stored_pin")
def test_private_turns_shared_off(owner):
    patched = owner.patch("accounts", owner.create_account(shared=True), private=True).json

    assert (patched["private"], patched["shared"]) == (True, False)


@pytest.mark.usefixtures("stored_pin")
@pytest.mark.parametrize("stale_fields", [{"name": "Renamed"}, {"shared": True}])
def test_stale_patch_does_not_undo_private(owner, stale_fields):
    patched = owner.patch("accounts", owner.create_account(private=True), **stale_fields).json

    assert (patched["private"], patched["shared"]) == (True, False)


def test_deletion_includes_transactions_transfers_and_rules(owner, account):
    other_account = owner.create_account()
    retained = owner.create_transaction(other_account)
    deleted = [
        account,
        owner.create_transaction(account),
        owner.create_transaction(other_account, type="transfer", toAccountId=account["id"]),
        owner.create_recurring_rule(account),
    ]

    owner.delete("accounts", account)

    page = owner.sync()
    assert (page["transactions"], page["recurringRules"]) == ([retained], [])
    assert {row["id"] for row in page["tombstones"]} == {row["id"] for row in deleted}


def test_deletion_keeps_a_posted_transaction_on_another_account(owner, account):
    rule = owner.create_recurring_rule(account)
    owner.create_transaction(owner.create_account(), recurringId=rule["id"])
    cursor = owner.sync()["nextCursor"]

    owner.delete("accounts", account)

    assert [row["recurringId"] for row in owner.sync(cursor)["transactions"]] == [None]


def test_account_of_a_loan_cannot_be_deleted(owner, account):
    owner.create_loan(account)

    assert get_error(owner.delete("accounts", account)) == (409, "account_used_by_loan", None)


def test_account_of_a_loan_payment_cannot_be_deleted(owner, account):
    owner.create_transaction(account, loanId=owner.create_loan(owner.create_account())["id"])

    assert get_error(owner.delete("accounts", account)) == (409, "account_used_by_loan", None)


def test_account_can_be_deleted_after_its_loan(owner, account):
    loan = owner.create_loan(account)
    owner.create_transaction(account, loanId=loan["id"])
    owner.delete("loans", loan)

    assert owner.delete("accounts", account).status_code == 204
