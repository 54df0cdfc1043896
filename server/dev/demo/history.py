"""The everyday transactions of the demo user, generated day by day."""

from datetime import date, timedelta
from decimal import Decimal
from random import Random
from typing import NamedTuple

from dev.demo.catalog import (
    CARD,
    DEPOSIT,
    EMERGENCY_FUND,
    HOUSEHOLD,
    MAIN,
    PRIVATE_SAVINGS,
    WALLET,
)
from dev.demo.ledger import DemoLedger, convert_to_minor
from dev.demo.planning import GROCERIES_LIMIT
from dev.sample_rates import calculate_sample_rate

# The cost of each provider, as a fraction of the amount at the reference rate.
PROVIDER_COSTS = {"Transfer app": 0.007, "Exchange house": 0.015, "My bank": 0.026}
TRIP_MONTHS = (4, 11)


class PeriodicExpense(NamedTuple):
    interval_days: int
    account: str
    category: str
    payees: tuple[str, ...]
    min_amount: int
    max_amount: int


PERIODIC_EXPENSES = [
    PeriodicExpense(4, MAIN, "Groceries", ("Corner market", "Supermarket", "Asian store"), 22, 66),
    PeriodicExpense(8, CARD, "Eating out", ("Spice garden", "Pizzeria", "Lunch bar"), 11, 42),
    PeriodicExpense(6, WALLET, "Coffee", ("Station café", "Bakery"), 3, 9),
    PeriodicExpense(19, CARD, "Fuel", ("Fuel station",), 38, 56),
    PeriodicExpense(23, WALLET, "Entertainment", ("Cinema", "Cricket club"), 12, 30),
    PeriodicExpense(37, CARD, "Clothes", ("Department store",), 35, 140),
    PeriodicExpense(29, CARD, "Shopping", ("Online shop", "Bookshop"), 15, 95),
    PeriodicExpense(13, HOUSEHOLD, "Parents", ("Provision store", "Vegetable market"), 2400, 5600),
    PeriodicExpense(31, HOUSEHOLD, "Health", ("City clinic", "Pharmacy"), 900, 3800),
    PeriodicExpense(113, HOUSEHOLD, "Repairs", ("Plumber", "Painter"), 2500, 14_000),
]


def add_history(ledger: DemoLedger, today: date) -> None:
    for offset in range((today - ledger.start_date).days + 1):
        day = ledger.start_date + timedelta(days=offset)
        random = Random(day.toordinal())
        add_own_transfers(ledger, day)
        add_remittances(ledger, day, random)
        add_periodic_expenses(ledger, day, random)
        add_calendar_entries(ledger, day, random)
        if day == today - timedelta(days=45):
            ledger.add_expense(day, WALLET, Decimal("6.40"), None, None, is_adjustment=True)
    ledger.add_expense(today, WALLET, Decimal("12.50"), None, "Kiosk")


def add_own_transfers(ledger: DemoLedger, day: date) -> None:
    if ledger.calculate_balance(WALLET, day) < 60:
        ledger.add_transfer(day, MAIN, WALLET, 100, note="Cash withdrawal")
    if day.day == 2:
        ledger.add_transfer(day, MAIN, EMERGENCY_FUND, 700, note="Monthly saving")
        ledger.add_transfer(day, MAIN, PRIVATE_SAVINGS, 100)
    if day.day == 3:
        ledger.add_transfer(day, MAIN, CARD, -ledger.calculate_balance(CARD, day), note="Card bill")


def add_remittances(ledger: DemoLedger, day: date, random: Random) -> None:
    if day.day == 4:
        provider = ("My bank", "Transfer app", "Exchange house", "Transfer app")[day.month % 4]
        amount = 1200 if day.month == 10 else random.choice([450, 500, 500, 600])
        received = calculate_received_amount(amount, provider, day, random)
        ledger.add_transfer(day, MAIN, HOUSEHOLD, amount, to_amount=received, payee=provider)
    if day.day == 20 and day.month % 3 == 2:
        received = calculate_received_amount(200, "Transfer app", day, random)
        ledger.add_expense(
            day,
            MAIN,
            200,
            "Family",
            "Transfer app",
            note="For my sister's college fees",
            is_remittance=True,
            to_amount_minor=convert_to_minor(received),
        )


def calculate_received_amount(amount: int, provider: str, day: date, random: Random) -> int:
    cost = Decimal(PROVIDER_COSTS[provider] * random.uniform(0.85, 1.15))
    return round(amount * calculate_sample_rate("INR", day) * (1 - cost))


def add_periodic_expenses(ledger: DemoLedger, day: date, random: Random) -> None:
    for index, expense in enumerate(PERIODIC_EXPENSES):
        if (day.toordinal() + index) % expense.interval_days:
            continue
        amount = draw_amount(random, expense.min_amount, expense.max_amount)
        # The Groceries budget must be amber, and so below its limit, on any day.
        is_groceries = expense.category == "Groceries"
        if is_groceries and ledger.get_month_spending("Groceries", day) + amount >= GROCERIES_LIMIT:
            continue
        payee = random.choice(expense.payees)
        ledger.add_expense(day, expense.account, amount, expense.category, payee)


def add_calendar_entries(ledger: DemoLedger, day: date, random: Random) -> None:
    if day.day == 12:
        ledger.add_expense(day, MAIN, draw_amount(random, 54, 88), "Electricity", "City power")
        bill = random.randint(1600, 3200)
        ledger.add_expense(day, HOUSEHOLD, bill, "Electricity", "Electricity board")
    if day.day == 15:
        ledger.add_expense(day, MAIN, Decimal("184.60"), "Insurance", "Insurer")
    if (day.month, day.day) == (7, 22):
        price = draw_amount(random, 1100, 1600)
        ledger.add_expense(day, CARD, price, "Travel", "Seaside hotel", note="Summer holiday")
    if day.day == 28 and day.month % 3 == 0:
        interest = round(ledger.calculate_balance(DEPOSIT, day) * Decimal("0.0175"))
        ledger.add_income(day, DEPOSIT, interest, "Interest", "Deposit interest")
    if (day.month, day.day) == (12, 15):
        ledger.add_income(day, MAIN, 1800, "Bonus", "Employer", note="Year-end bonus")
    if (day.month, day.day) == (6, 14):
        gift_price = draw_amount(random, 280, 420)
        ledger.add_expense(day, PRIVATE_SAVINGS, gift_price, "Gifts", "Jeweller")
    if day.day == 9 and day.month + 2 in TRIP_MONTHS:
        fare = draw_amount(random, 640, 890)
        ledger.add_expense(day, CARD, fare, "Travel", "Airline", note="Flights home")
    if day.month in TRIP_MONTHS and day.day in (6, 11, 17):
        category, payee = {
            6: ("Travel", "Railways"),
            11: ("Gifts", "Sari shop"),
            17: ("Travel", "Hill resort"),
        }[day.day]
        amount = random.randint(30, 140) * 100
        ledger.add_expense(day, HOUSEHOLD, amount, category, payee, note="Trip home")


def draw_amount(random: Random, min_amount: int, max_amount: int) -> Decimal:
    return Decimal(random.randint(min_amount * 10, max_amount * 10)) / 10
