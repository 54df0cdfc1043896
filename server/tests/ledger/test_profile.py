import pytest

from tests.api_user import ApiUser, generate_id, get_error


@pytest.fixture
def new_user(app, supported_currencies):
    return ApiUser.create(app, "new@example.com")


def put_profile(user, host_currency, home_currency=None, **fields):
    body = {"hostCurrency": host_currency, "homeCurrency": home_currency, **fields}
    return user.client.put("/profile", json=body)


def test_account_requires_a_profile(new_user):
    response = new_user.put("accounts", name="Cash", type="cash", currency="EUR")

    assert get_error(response) == (409, "profile_required", None)


@pytest.mark.parametrize(
    ("currencies", "expected"),
    [
        (("ZZZ", None), (422, "currency_unsupported", "hostCurrency")),
        (("EUR", "ZZZ"), (422, "currency_unsupported", "homeCurrency")),
        (("EUR", "EUR"), (422, "invalid_input", "homeCurrency")),
    ],
)
def test_invalid_currencies_are_refused(new_user, currencies, expected):
    assert get_error(put_profile(new_user, *currencies)) == expected


def test_starter_categories_are_created_only_with_the_profile(new_user):
    parent = {"id": generate_id(), "name": "Food", "kind": "expense"}
    child = {"id": generate_id(), "name": "Cafés", "kind": "expense", "parentId": parent["id"]}
    put_profile(new_user, "EUR", starterCategories=[parent, child])

    put_profile(new_user, "EUR", starterCategories=[parent | {"id": generate_id()}])

    assert [row["name"] for row in new_user.sync()["categories"]] == ["Food", "Cafés"]


@pytest.mark.parametrize(
    ("before", "after"), [(("EUR", None), ("EUR", "INR")), (("EUR", "INR"), ("INR", "EUR"))]
)
def test_adding_or_swapping_currencies_changes_no_record(new_user, before, after):
    new_user.create_profile(*before).create_one_record_per_type()
    cursor = new_user.sync()["nextCursor"]

    put_profile(new_user, *after)

    page = new_user.sync(cursor)
    assert (page["profile"]["hostCurrency"], page["profile"]["homeCurrency"]) == after
    assert [name for name, value in page.items() if isinstance(value, list) and value] == []


def test_unused_currency_can_be_replaced(owner):
    owner.create_account(currency="EUR")

    assert put_profile(owner, "EUR", "USD").json["homeCurrency"] == "USD"


@pytest.mark.parametrize("home_currency", [None, "USD"])
@pytest.mark.parametrize(
    "create_record",
    [
        lambda user: user.create_account(currency="INR"),
        lambda user: user.create_budget(user.create_category(), currency="INR"),
        lambda user: user.create_transaction(
            user.create_account(), isRemittance=True, toAmountMinor=1
        ),
    ],
    ids=["account", "budget", "remittance"],
)
def test_used_currency_cannot_be_removed_or_replaced(owner, create_record, home_currency):
    create_record(owner)

    response = put_profile(owner, "EUR", home_currency)

    assert get_error(response) == (409, "currency_in_use", "homeCurrency")


def test_repeated_request_does_not_undo_a_later_one(owner):
    request_id = generate_id()
    put_profile(owner, "INR", "EUR", clientRequestId=request_id)
    put_profile(owner, "EUR", "INR")

    response = put_profile(owner, "INR", "EUR", clientRequestId=request_id)

    assert response.json["hostCurrency"] == "EUR"
