import pytest

from tests.api_user import get_error


@pytest.mark.parametrize("month", [None, "2027-01"])
def test_second_budget_for_the_same_period_is_refused(owner, month):
    category = owner.create_category()
    owner.create_budget(category, month=month)

    response = owner.put(
        "budgets", categoryId=category["id"], currency="EUR", limitMinor=1, month=month
    )

    assert get_error(response) == (409, "budget_exists", "categoryId")


@pytest.mark.parametrize("difference", [{"month": "2027-01"}, {"currency": "INR"}])
def test_budgets_of_another_month_or_currency_coexist(owner, difference):
    category = owner.create_category()

    budgets = [owner.create_budget(category), owner.create_budget(category, **difference)]

    assert owner.sync()["budgets"] == budgets


def test_budget_does_not_conflict_with_itself(owner):
    budget = owner.create_budget(owner.create_category())

    assert owner.patch("budgets", budget, limitMinor=500).json["limitMinor"] == 500


def test_currency_must_be_a_profile_currency(owner):
    response = owner.patch("budgets", owner.create_budget(owner.create_category()), currency="USD")

    assert get_error(response) == (422, "currency_mismatch", "currency")


def test_budget_for_a_deleted_category_is_refused(owner):
    category = owner.create_category()
    owner.delete("categories", category)

    response = owner.put("budgets", categoryId=category["id"], currency="EUR", limitMinor=1)

    assert get_error(response) == (422, "reference_not_found", "categoryId")
