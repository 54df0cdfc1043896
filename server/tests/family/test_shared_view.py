from operator import itemgetter

import pytest

from tests.family.sharing import get_shared_page, set_pin
from tests.receipts.photos import get_receipt_path, upload_receipt

get_sides = itemgetter("accountId", "toAccountId", "amountMinor", "toAmountMinor", "currency")


def create_transfer(owner, source, destination, **fields):
    return owner.create_transaction(
        source, type="transfer", toAccountId=destination["id"], **fields
    )


def create_sentinel_records(owner, shared_account, flags):
    """Fill an account that is not shared, and return every value that a viewer must not see."""
    account = owner.create_account(
        name="SENTINEL", currency="INR", openingBalanceMinor=7770000001, **flags
    )
    parent = owner.create_category(name="SENTINEL parent")
    category = owner.create_category(name="SENTINEL category")
    public_category = owner.create_category(parentId=parent["id"])
    loan = owner.create_loan(owner.create_account(name="SENTINEL lender"), name="SENTINEL loan")
    rule = owner.create_recurring_rule(account)
    budget = owner.create_budget(public_category, limitMinor=7770000002)
    text = {"payeeName": "SENTINEL payee", "note": "SENTINEL note"}

    payment = owner.create_transaction(
        shared_account,
        payeeName="Kiosk",
        categoryId=public_category["id"],
        loanId=loan["id"],
        interestMinor=7770000003,
        recurringId=rule["id"],
    )
    receipt_id = upload_receipt(owner, payment).json["receiptId"]
    expense = owner.create_transaction(
        account, amountMinor=7770000004, categoryId=parent["id"], **text
    )
    at_public_payee = owner.create_transaction(
        account, payeeName="Kiosk", categoryId=category["id"]
    )
    create_transfer(owner, shared_account, account, toAmountMinor=7770000005, **text)
    create_transfer(owner, account, shared_account, amountMinor=7770000006, toAmountMinor=9, **text)

    records = [account, parent, category, loan, rule, budget, expense, at_public_payee]
    ids = [*(record["id"] for record in records), loan["accountId"], expense["payeeId"], receipt_id]
    profile = owner.sync()["profile"]
    return ["SENTINEL", "777000000", "INR", *ids, profile["pinHash"], profile["pinSalt"]]


@pytest.mark.parametrize("flags", [{}, {"private": True, "shared": True}])
def test_no_reply_to_a_viewer_contains_a_sentinel(owner, viewer, shared_account, flags):
    set_pin(owner)
    sentinels = create_sentinel_records(owner, shared_account, flags)
    page = get_shared_page(viewer, owner)
    viewer.create_profile("USD", None)

    responses = [viewer.client.get(path) for path in ("/sync", "/family", f"/shared/{owner.uid}")]
    for row in page["transactions"]:
        refusals = [
            viewer.client.get(get_receipt_path(row)),
            viewer.patch("transactions", row, toAmountMinor=1),
            viewer.post_transaction(shared_account, id=row["id"]),
        ]
        assert [response.status_code for response in refusals] == [403, 403, 403]
        responses += refusals

    replies = "".join(response.text for response in responses)
    assert len(page["transactions"]) == 3
    assert [sentinel for sentinel in sentinels if sentinel in replies] == []


def test_page_contains_only_the_listed_fields(owner, viewer, shared_account):
    category = owner.create_category()
    expense = owner.create_transaction(
        shared_account, categoryId=category["id"], payeeName="Kiosk", note="Milk"
    )

    page = get_shared_page(viewer, owner)

    assert page["payees"] == [{"id": expense["payeeId"], "name": "Kiosk"}]
    for name, record, fields in [
        ("categories", category, "id name kind parentId icon color"),
        (
            "accounts",
            shared_account,
            "id name type currency openingBalanceMinor isLiability archived createdAt",
        ),
        (
            "transactions",
            expense,
            "id type accountId toAccountId amountMinor toAmountMinor currency date categoryId"
            " payeeId note isAdjustment isRemittance createdAt",
        ),
    ]:
        assert page[name] == [{field: record[field] for field in fields.split()}]


@pytest.mark.parametrize(
    ("is_source_shared", "is_destination_shared", "expected_amounts"),
    [
        (True, True, (100, 9000, "EUR")),
        (True, False, (100, None, "EUR")),
        (False, True, (9000, None, "INR")),
    ],
)
def test_transfer_shows_only_its_shared_sides(
    owner, viewer, active_link, is_source_shared, is_destination_shared, expected_amounts
):
    source = owner.create_account(shared=is_source_shared)
    destination = owner.create_account(shared=is_destination_shared, currency="INR")
    create_transfer(owner, source, destination, amountMinor=100, toAmountMinor=9000)

    (transfer,) = get_shared_page(viewer, owner)["transactions"]

    expected_ids = [
        account["id"] if account["shared"] else None for account in (source, destination)
    ]
    assert get_sides(transfer) == (*expected_ids, *expected_amounts)


def test_incoming_transfer_in_one_currency_keeps_its_amount(owner, viewer, shared_account):
    create_transfer(owner, owner.create_account(), shared_account, amountMinor=100)

    (transfer,) = get_shared_page(viewer, owner)["transactions"]

    assert get_sides(transfer) == (None, shared_account["id"], 100, None, "EUR")


def test_parent_category_is_visible_once_a_shared_transaction_uses_it(
    owner, viewer, shared_account
):
    parent = owner.create_category(name="Food")
    for category in (parent, owner.create_category(parentId=parent["id"])):
        owner.create_transaction(shared_account, categoryId=category["id"])

    categories = get_shared_page(viewer, owner)["categories"]

    parent_ids = {row["name"]: row["parentId"] for row in categories}
    assert parent_ids == {"Food": None, "Groceries": parent["id"]}


def test_unshared_activity_does_not_change_the_reply(owner, viewer, shared_account):
    owner.create_transaction(shared_account, payeeName="Kiosk")
    expected = get_shared_page(viewer, owner)

    owner.create_transaction(owner.create_account(), payeeName="Kiosk")

    assert get_shared_page(viewer, owner) == expected


def test_page_omits_the_shared_records_of_other_owners(owner, other_user, viewer, active_link):
    other_user.create_transaction(other_user.create_account(shared=True))

    page = get_shared_page(viewer, owner)

    assert (page["accounts"], page["transactions"]) == ([], [])
