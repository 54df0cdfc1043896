import pytest

from tests.api_user import get_error


@pytest.fixture
def parent(owner):
    return owner.create_category()


@pytest.fixture
def child(owner, parent):
    return owner.create_category(parentId=parent["id"])


def test_third_level_is_refused(owner, child):
    response = owner.put("categories", name="Third", kind="expense", parentId=child["id"])

    assert get_error(response) == (422, "invalid_input", "parentId")


@pytest.mark.usefixtures("child")
def test_parent_cannot_become_a_child(owner, parent):
    response = owner.patch("categories", parent, parentId=owner.create_category()["id"])

    assert get_error(response) == (422, "invalid_input", "parentId")


def test_category_cannot_be_its_own_parent(owner, parent):
    response = owner.patch("categories", parent, parentId=parent["id"])

    assert get_error(response) == (422, "invalid_input", "parentId")


def test_child_must_have_the_kind_of_its_parent(owner, child):
    response = owner.patch("categories", child, kind="income")

    assert get_error(response) == (422, "invalid_input", "parentId")


@pytest.mark.usefixtures("child")
def test_kind_of_a_parent_is_fixed(owner, parent):
    response = owner.patch("categories", parent, kind="income")

    assert get_error(response) == (422, "invalid_input", "kind")


def test_deletion_promotes_children(owner, parent, child):
    cursor = owner.sync()["nextCursor"]

    owner.delete("categories", parent)

    synced = owner.sync(cursor)["categories"]
    assert [(row["id"], row["parentId"]) for row in synced] == [(child["id"], None)]


def test_deletion_includes_budgets(owner, parent):
    budget = owner.create_budget(parent)

    owner.delete("categories", parent)

    assert owner.sync()["tombstones"] == [
        {"type": "budget", "id": budget["id"]},
        {"type": "category", "id": parent["id"]},
    ]


def test_deletion_clears_every_reference(owner, account, parent):
    rule = owner.create_recurring_rule(account)
    owner.patch("recurring-rules", rule, template=rule["template"] | {"categoryId": parent["id"]})
    owner.create_transaction(account, categoryId=parent["id"], payeeName="Kiosk")
    cursor = owner.sync()["nextCursor"]

    owner.delete("categories", parent)

    page = owner.sync(cursor)
    assert page["transactions"][0]["categoryId"] is None
    assert page["recurringRules"][0]["template"]["categoryId"] is None
    assert page["payees"][0]["lastCategoryId"] is None
