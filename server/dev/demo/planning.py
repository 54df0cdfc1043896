"""The recurring rules, loans and budgets of the demo user, with their transactions."""

from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from dev.demo.catalog import CARD, HOUSEHOLD, MAIN
from dev.demo.dates import add_months
from dev.demo.ledger import DemoLedger, convert_to_minor
from twoshores.ledger.records.budgets import BUDGETS
from twoshores.ledger.records.loans import LOANS
from twoshores.ledger.records.recurring_rules import RECURRING_RULES

CENT = Decimal("0.01")
GROCERIES_LIMIT = 400
EATING_OUT_LIMIT = 150


class LoanTerms(NamedTuple):
    name: str
    currency: str
    account: str
    lender: str
    principal: int
    annual_rate_pct: str
    term_months: int


CAR_LOAN = LoanTerms("Car loan", "EUR", MAIN, "Car finance", 12_000, "5.9", 48)
HOME_LOAN = LoanTerms("Home loan", "INR", HOUSEHOLD, "Housing finance", 1_200_000, "8.5", 120)


def add_recurring_rules(ledger: DemoLedger, today: date) -> None:
    """Add rules that are posted up to `today`, except for the rent, which is due on it."""

    def add_monthly_rule(
        start_date: date,
        last_posted_day: date,
        type: str,
        entry: tuple[str, int, str, str],
        status: str = "active",
    ) -> None:
        occurrences = [add_months(start_date, index) for index in range(26)]
        rule_id = ledger.add_record(
            RECURRING_RULES,
            template=ledger.build_entry(type, *entry),
            frequency="monthly",
            start_date=start_date,
            next_due=next(day for day in occurrences if day > last_posted_day),
            status=status,
        )
        add_transaction = ledger.add_income if type == "income" else ledger.add_expense
        for day in occurrences:
            if day <= last_posted_day:
                add_transaction(day, *entry, recurring_id=rule_id)

    start, yesterday = ledger.start_date, today - timedelta(days=1)
    add_monthly_rule(start, today, "income", (MAIN, 4200, "Salary", "Employer"))
    add_monthly_rule(add_months(today, -24), yesterday, "expense", (MAIN, 1150, "Rent", "Landlord"))
    add_monthly_rule(start, today, "expense", (CARD, 58, "Tickets", "Monthly ticket"))
    add_monthly_rule(start.replace(day=18), today, "expense", (MAIN, 35, "Internet", "Broadband"))
    gym_entry = (MAIN, 32, "Fitness", "Gym")
    add_monthly_rule(start.replace(day=8), add_months(today, -3), "expense", gym_entry, "paused")


def add_loans(ledger: DemoLedger, today: date) -> None:
    """Add two loans that predate the ledger. The latest installment of the car loan is unpaid."""
    car_due_date = today.replace(day=min(today.day, 28))
    add_loan(ledger, CAR_LOAN, add_months(car_due_date, -30), car_due_date - timedelta(days=1))
    add_loan(ledger, HOME_LOAN, add_months(today.replace(day=5), -60), today)


def add_loan(ledger: DemoLedger, terms: LoanTerms, start_date: date, last_paid_day: date) -> None:
    due_dates = [add_months(start_date, number) for number in range(1, terms.term_months + 1)]
    loan_id = ledger.add_record(
        LOANS,
        name=terms.name,
        currency=terms.currency,
        principal_minor=convert_to_minor(terms.principal),
        annual_rate_pct=terms.annual_rate_pct,
        term_months=terms.term_months,
        start_date=start_date,
        account_id=ledger.account_ids[terms.account],
        prior_installment_count=sum(day < ledger.start_date for day in due_dates),
    )

    annual_rate_pct = Decimal(terms.annual_rate_pct)
    monthly_rate = annual_rate_pct / 1200
    remaining = Decimal(terms.principal)
    emi = round_to_cents(remaining * monthly_rate / (1 - (1 + monthly_rate) ** -terms.term_months))
    for day in due_dates:
        interest = round_to_cents(remaining * annual_rate_pct / 1200)
        remaining -= emi - interest
        if ledger.start_date <= day <= last_paid_day:
            payment = (terms.account, emi, "Loan payments", terms.lender)
            ledger.add_expense(
                day, *payment, loan_id=loan_id, interest_minor=convert_to_minor(interest)
            )


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def add_budgets(ledger: DemoLedger, today: date) -> None:
    """Add budgets, and the expenses that make Groceries amber and Eating out red this month."""
    for category, currency, limit in [
        ("Eating out", "EUR", EATING_OUT_LIMIT),
        ("Groceries", "EUR", GROCERIES_LIMIT),
        ("Transport", "EUR", 220),
        ("Health", "INR", 10_000),
    ]:
        ledger.add_record(
            BUDGETS,
            category_id=ledger.category_ids[category],
            currency=currency,
            limit_minor=convert_to_minor(limit),
        )

    day = today.replace(day=max(1, today.day - 2))
    for category, target, payee, note in [
        ("Groceries", GROCERIES_LIMIT * Decimal("0.841"), "Wholesale market", "Rice and spices"),
        ("Eating out", EATING_OUT_LIMIT * Decimal("1.21"), "Spice garden", "Birthday dinner"),
    ]:
        shortfall = target - ledger.get_month_spending(category, today)
        if shortfall > 0:
            ledger.add_expense(day, CARD, shortfall, category, payee, note=note)
