import pytest

from tests.api_user import get_error


@pytest.mark.parametrize("name", ["café", "  CAFÉ ", "Cafe\u0301", "Café\u00a0"])
def test_names_match_ignoring_case_and_surrounding_spaces(owner, account, name):
    owner.create_transaction(account, payeeName="Café")

    owner.create_transaction(account, payeeName=name)

    assert [(row["name"], row["useCount"]) for row in owner.sync()["payees"]] == [("Café", 2)]


def test_users_do_not_share_payees(owner, other_user, account):
    first = owner.create_transaction(account, payeeName="Kiosk")

    second = other_user.create_transaction(other_user.create_account(), payeeName="Kiosk")

    assert first["payeeId"] != second["payeeId"]


def test_uncategorized_transaction_keeps_the_last_category(owner, account):
    category = owner.create_category()
    first = owner.create_transaction(account, payeeName="Kiosk", categoryId=category["id"])

    owner.create_transaction(account, payeeId=first["payeeId"])

    (payee,) = owner.sync()["payees"]
    assert (payee["lastCategoryId"], payee["useCount"]) == (category["id"], 2)


def test_edit_of_a_transaction_keeps_the_statistics(owner, account):
    transaction = owner.create_transaction(account, payeeName="Kiosk")

    owner.patch(
        "transactions", transaction, payeeName="Kiosk", categoryId=owner.create_category()["id"]
    )

    (payee,) = owner.sync()["payees"]
    assert (payee["lastCategoryId"], payee["useCount"]) == (None, 1)


def test_refused_transaction_creates_no_payee(owner, account):
    owner.post_transaction(account, type="transfer", payeeName="Kiosk")

    assert owner.sync()["payees"] == []


def test_use_count_stays_within_its_limit(owner, account):
    owner.put("payees", name="Kiosk", useCount=1_000_000_000)

    owner.create_transaction(account, payeeName="Kiosk")

    assert owner.sync()["payees"][0]["useCount"] == 1_000_000_000


def test_rename_to_the_name_of_another_payee_is_refused(owner):
    owner.put("payees", name="Kiosk")

    response = owner.patch("payees", owner.put("payees", name="Bakery").json, name="KIOSK")

    assert get_error(response) == (409, "payee_exists", "name")


def test_rename_can_change_only_the_case(owner):
    payee = owner.put("payees", name="kiosk").json

    assert owner.patch("payees", payee, name="Kiosk").json["name"] == "Kiosk"


def test_deletion_clears_the_payee_of_transactions(owner, account):
    transaction = owner.create_transaction(account, payeeName="Kiosk")
    cursor = owner.sync()["nextCursor"]

    owner.delete("payees", {"id": transaction["payeeId"]})

    assert [row["payeeId"] for row in owner.sync(cursor)["transactions"]] == [None]
