from collections import Counter
from datetime import date
from hashlib import sha256

import pytest
from sqlalchemy import func, select

from dev.demo.seed import DEMO_EMAIL, seed_demo
from twoshores.auth.users import find_or_create_user
from twoshores.extensions import db
from twoshores.family.models import FamilyLink
from twoshores.ledger.models import (
    Account,
    Budget,
    Category,
    Loan,
    Profile,
    RecurringRule,
    Transaction,
)

TODAY = date(2027, 1, 31)


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield


def list_records(model, *conditions):
    query = select(model).where(model.owner_uid == find_or_create_user(DEMO_EMAIL), *conditions)
    return db.session.scalars(query).all()


def get_budget_color(budget, today):
    categories = list_records(
        Category, (Category.id == budget.category_id) | (Category.parent_id == budget.category_id)
    )
    expenses = list_records(
        Transaction,
        Transaction.category_id.in_(category.id for category in categories),
        Transaction.currency == budget.currency,
        Transaction.date >= today.replace(day=1),
    )
    percentage = 100 * sum(expense.amount_minor for expense in expenses) // budget.limit_minor
    return "red" if percentage >= 100 else "amber" if percentage >= 80 else "green"


def list_overdrawn_accounts():
    accounts = {account.id: account for account in list_records(Account)}
    balances = Counter({id: account.opening_balance_minor for id, account in accounts.items()})
    overdrawn = set()
    for row in sorted(list_records(Transaction), key=lambda row: row.created_at):
        balances[row.account_id] += row.amount_minor * (1 if row.type == "income" else -1)
        balances[row.to_account_id] += row.to_amount_minor or row.amount_minor
        if balances[row.account_id] < 0:
            overdrawn.add(accounts[row.account_id].name)
    return sorted(overdrawn)


@pytest.mark.parametrize("today", [date(2027, 3, 1), TODAY])
def test_demo_shows_every_state_at_both_ends_of_a_month(today):
    seed_demo(today)

    colors = sorted(get_budget_color(budget, today) for budget in list_records(Budget))
    [due_rule] = list_records(
        RecurringRule, RecurringRule.status == "active", RecurringRule.next_due <= today
    )
    assert colors == ["amber", "green", "green", "red"]
    assert due_rule.next_due == today
    assert list_overdrawn_accounts() == ["Credit card"]
    assert list_records(Transaction, Transaction.date > today) == []


def test_demo_has_the_documented_pin_links_and_loan_figures():
    seed_demo(TODAY)

    [profile] = list_records(Profile)
    [loan] = list_records(Loan, Loan.name == "Car loan")
    payments = list_records(Transaction, Transaction.loan_id == loan.id)
    assert profile.pin_hash == sha256(f"{profile.pin_salt}:2580".encode()).hexdigest()
    assert sorted(link.status for link in list_records(FamilyLink)) == ["active", "pending"]
    assert loan.prior_installment_count + len(payments) == 29
    assert {payment.amount_minor for payment in payments} == {28127}


def test_second_seeding_adds_nothing():
    count_query = select(func.count()).select_from(Transaction)
    seed_demo(TODAY)
    transaction_count = db.session.scalar(count_query)

    seed_demo(date(2027, 2, 15))

    assert db.session.scalar(count_query) == transaction_count
