import pytest

from tests.api_user import generate_id, get_error


def test_currency_is_that_of_the_account(owner, inr_account):
    assert owner.create_transaction(inr_account)["currency"] == "INR"


def test_currency_that_differs_from_the_account_is_refused(owner, account):
    response = owner.post_transaction(account, currency="INR")

    assert get_error(response) == (422, "currency_mismatch", "currency")


@pytest.mark.parametrize(
    ("fields", "destination", "expected_field"),
    [
        ({"type": "transfer"}, None, "toAccountId"),
        ({"type": "transfer"}, "source", "toAccountId"),
        ({"type": "transfer"}, "INR", "toAmountMinor"),
        ({"type": "transfer", "toAmountMinor": 1}, "EUR", "toAmountMinor"),
        ({"type": "transfer", "isAdjustment": True}, "EUR", "isAdjustment"),
        ({"type": "transfer", "isRemittance": True, "toAmountMinor": 1}, "INR", "isRemittance"),
        ({"type": "expense"}, "EUR", "toAccountId"),
        ({"type": "expense", "toAmountMinor": 1}, None, "toAmountMinor"),
        ({"type": "expense", "isRemittance": True}, None, "toAmountMinor"),
        ({"type": "income", "isRemittance": True, "toAmountMinor": 1}, None, "isRemittance"),
    ],
)
def test_inconsistent_fields_are_refused(
    owner, account, inr_account, fields, destination, expected_field
):
    account_ids = {
        "source": account["id"],
        "EUR": owner.create_account()["id"],
        "INR": inr_account["id"],
    }

    response = owner.post_transaction(account, toAccountId=account_ids.get(destination), **fields)

    assert get_error(response) == (422, "invalid_input", expected_field)


def test_transfer_between_currencies_is_one_record_with_both_amounts(owner, account, inr_account):
    owner.create_transaction(
        account, type="transfer", toAccountId=inr_account["id"], toAmountMinor=112500
    )

    (row,) = owner.sync()["transactions"]
    assert (row["amountMinor"], row["toAmountMinor"]) == (1250, 112500)


def test_transfer_within_one_currency_has_no_received_amount_or_category(owner, account):
    transfer = owner.create_transaction(
        account,
        type="transfer",
        toAccountId=owner.create_account()["id"],
        toAmountMinor=1250,
        categoryId=owner.create_category()["id"],
    )

    assert (transfer["toAmountMinor"], transfer["categoryId"]) == (None, None)


def test_remittance_stores_its_received_amount(owner, account):
    remittance = owner.create_transaction(account, isRemittance=True, toAmountMinor=112500)

    assert (remittance["type"], remittance["toAmountMinor"]) == ("expense", 112500)


def test_remittance_requires_two_currencies(owner, account):
    owner.create_profile(home_currency=None)

    response = owner.post_transaction(account, isRemittance=True, toAmountMinor=112500)

    assert get_error(response) == (422, "invalid_input", "isRemittance")


def test_edit_keeps_the_creation_time(owner, account):
    transaction = owner.create_transaction(account, createdAt="2027-01-10T10:00:00+01:00")

    patched = owner.patch("transactions", transaction, note="x", createdAt="2027-02-01T00:00:00Z")

    assert patched.json["createdAt"] == "2027-01-10T09:00:00Z"


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("categories", "categoryId"),
        ("payees", "payeeId"),
        ("loans", "loanId"),
        ("recurring-rules", "recurringId"),
    ],
)
def test_reference_to_a_deleted_record_is_cleared(owner, account, path, field):
    record = owner.create_one_record_per_type()[path]
    owner.delete(path, record)

    transaction = owner.create_transaction(account, **{field: record["id"]})

    assert transaction[field] is None


@pytest.mark.parametrize("field", ["accountId", "toAccountId"])
def test_reference_to_a_deleted_account_is_refused(owner, account, field):
    accounts = {"accountId": account, "toAccountId": owner.create_account()}
    owner.delete("accounts", accounts[field])

    response = owner.post_transaction(
        account, type="transfer", toAccountId=accounts["toAccountId"]["id"]
    )

    assert get_error(response) == (422, "reference_not_found", field)


def test_reference_to_an_unknown_record_is_refused(owner, account):
    response = owner.post_transaction(account, categoryId=generate_id())

    assert get_error(response) == (422, "reference_not_found", "categoryId")


def test_reference_to_a_record_of_another_type_is_refused(owner, account):
    response = owner.post_transaction(account, categoryId=account["id"])

    assert get_error(response) == (422, "reference_not_found", "categoryId")
