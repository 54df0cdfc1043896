import pytest
from sqlalchemy import update

from tests.api_user import generate_id, get_error
from twoshores.auth.models import User
from twoshores.extensions import db
from twoshores.ledger.records import RECORD_TYPES


def test_repeated_client_request_id_returns_the_first_result(owner):
    account = owner.create_account()
    request_id = generate_id()
    first = owner.create_transaction(account, clientRequestId=request_id, amountMinor=100)

    second = owner.create_transaction(account, clientRequestId=request_id, amountMinor=200)

    assert second == first
    assert owner.sync()["transactions"] == [first]


def test_patches_to_different_fields_both_survive(owner):
    account = owner.create_account(name="Old name", archived=False)

    owner.patch("accounts", account, archived=True)
    patched = owner.patch("accounts", account, name="New name").json

    assert (patched["name"], patched["archived"]) == ("New name", True)


def test_patch_does_not_revive_a_deleted_record(owner):
    account = owner.create_account()
    owner.delete("accounts", account)

    response = owner.patch("accounts", account, name="New name")

    assert get_error(response) == (410, "record_deleted", None)


def test_reference_to_a_record_of_another_user_is_forbidden(owner, other_user):
    response = other_user.post_transaction(owner.create_account())

    assert get_error(response) == (403, "forbidden", "accountId")


def test_reference_in_a_template_to_a_record_of_another_user_is_forbidden(owner, other_user):
    rule = other_user.create_recurring_rule(other_user.create_account())
    template = rule["template"] | {"categoryId": owner.create_category()["id"]}

    response = other_user.patch("recurring-rules", rule, template=template)

    assert get_error(response) == (403, "forbidden", "categoryId")


def test_owner_uid_of_another_user_is_forbidden(owner, other_user):
    response = other_user.put("payees", name="Kiosk", ownerUid=owner.uid)

    assert get_error(response) == (403, "forbidden", "ownerUid")


def test_client_request_ids_of_two_users_are_independent(owner, other_user):
    request_id = generate_id()
    owner.put("payees", name="First", clientRequestId=request_id)

    response = other_user.put("payees", name="Second", clientRequestId=request_id)

    assert response.json["name"] == "Second"


def test_repeated_patch_does_not_undo_a_later_one(owner):
    account, request_id = owner.create_account(), generate_id()
    owner.patch("accounts", account, name="First", clientRequestId=request_id)
    owner.patch("accounts", account, name="Second")

    repeated = owner.patch("accounts", account, name="First", clientRequestId=request_id)

    assert repeated.json["name"] == "Second"


def test_refused_request_can_be_corrected_under_the_same_id(owner):
    account, request_id = owner.create_account(), generate_id()
    owner.post_transaction(account, type="transfer", clientRequestId=request_id)

    transaction = owner.create_transaction(account, clientRequestId=request_id)

    assert owner.sync()["transactions"] == [transaction]


def test_repeated_create_does_not_revive_a_deleted_record(owner):
    account, request_id = owner.create_account(), generate_id()
    owner.delete("transactions", owner.create_transaction(account, clientRequestId=request_id))

    response = owner.post_transaction(account, clientRequestId=request_id)

    assert (response.status_code, owner.sync()["transactions"]) == (204, [])


def test_delete_that_arrives_before_its_create_prevents_the_record(owner):
    account, transaction_id = owner.create_account(), generate_id()
    owner.delete("transactions", {"id": transaction_id})

    response = owner.post_transaction(account, id=transaction_id, payeeName="Kiosk")

    assert get_error(response) == (410, "record_deleted", None)
    assert (owner.sync()["transactions"], owner.sync()["payees"]) == ([], [])


@pytest.mark.parametrize("record_type", RECORD_TYPES, ids=lambda record_type: record_type.path)
def test_put_does_not_revive_a_deleted_record(owner, record_type):
    records = owner.create_one_record_per_type()
    owner.delete("loans", records["loans"])
    record = records[record_type.path]
    owner.delete(record_type.path, record)

    response = owner.put(record_type.path, record["id"], **record | {"clientRequestId": None})

    assert get_error(response) == (410, "record_deleted", None)


def test_repeated_delete_changes_nothing(owner):
    account = owner.create_account()
    owner.delete("accounts", account)
    page = owner.sync()

    response = owner.delete("accounts", account)

    assert (response.status_code, owner.sync()) == (204, page)


def test_put_resets_omitted_fields(owner):
    account = owner.create_account(archived=True)

    replaced = owner.put("accounts", account["id"], name="Cash", type="cash", currency="EUR").json

    assert (replaced["name"], replaced["archived"]) == ("Cash", False)


def test_patch_of_an_unknown_record_is_not_found(owner):
    response = owner.patch("accounts", {"id": generate_id()}, name="Cash")

    assert get_error(response) == (404, "not_found", None)


@pytest.mark.parametrize(("reset_count", "expected_status"), [(0, 409), (1, 200), (None, 200)])
def test_only_a_stale_reset_count_is_refused(app, owner, reset_count, expected_status):
    with app.app_context():
        db.session.execute(update(User).values(reset_count=1))
        db.session.commit()

    response = owner.put("payees", name="Kiosk", resetCount=reset_count)

    assert response.status_code == expected_status
