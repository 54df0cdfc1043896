"""The profile, accounts and categories of the demo user."""

from hashlib import sha256
from secrets import token_hex

from dev.demo.ledger import DemoLedger

DEMO_PIN = "2580"

MAIN = "Main account"
EMERGENCY_FUND = "Emergency fund"
WALLET = "Wallet"
CARD = "Credit card"
PRIVATE_SAVINGS = "Anniversary fund"
HOUSEHOLD = "Household"
DEPOSIT = "Fixed deposit"

# Each row has a kind, a name, an icon, a color, and the icon of each child by name.
CATEGORY_TREE: list[tuple[str, str, str, str, dict[str, str]]] = [
    ("expense", "Housing", "home", "blue", {"Rent": "home", "Repairs": "construct"}),
    ("expense", "Groceries", "cart", "red", {}),
    ("expense", "Eating out", "restaurant", "orange", {"Coffee": "cafe"}),
    ("expense", "Transport", "bus", "teal", {"Tickets": "bus", "Fuel": "car"}),
    ("expense", "Bills", "receipt", "brown", {"Electricity": "flash", "Internet": "wifi"}),
    ("expense", "Insurance", "receipt", "grey", {}),
    ("expense", "Family", "people", "purple", {"Parents": "people", "Gifts": "gift"}),
    ("expense", "Health", "medkit", "pink", {"Fitness": "barbell"}),
    ("expense", "Shopping", "pricetag", "pink", {"Clothes": "shirt"}),
    ("expense", "Entertainment", "film", "purple", {}),
    ("expense", "Travel", "airplane", "green", {}),
    ("expense", "Loan payments", "card", "grey", {}),
    ("income", "Salary", "briefcase", "green", {"Bonus": "cash"}),
    ("income", "Interest", "trending-up", "teal", {}),
]


def add_catalog(ledger: DemoLedger) -> None:
    pin_salt = token_hex(16)
    ledger.add_profile(
        host_currency="EUR",
        home_currency="INR",
        pin_salt=pin_salt,
        pin_hash=sha256(f"{pin_salt}:{DEMO_PIN}".encode()).hexdigest(),
        pin_length=len(DEMO_PIN),
    )

    ledger.add_account(MAIN, "bank", "EUR", 3200)
    ledger.add_account(EMERGENCY_FUND, "savings", "EUR", 7000)
    ledger.add_account(WALLET, "cash", "EUR", 90)
    ledger.add_account(CARD, "card", "EUR", -480, is_liability=True)
    ledger.add_account(PRIVATE_SAVINGS, "savings", "EUR", 600, private=True)
    ledger.add_account(HOUSEHOLD, "bank", "INR", 180_000, shared=True)
    ledger.add_account(DEPOSIT, "investment", "INR", 1_200_000)

    for kind, name, icon, color, children in CATEGORY_TREE:
        ledger.add_category(name, kind=kind, icon=icon, color=color)
        for child_name, child_icon in children.items():
            ledger.add_category(child_name, name, kind=kind, icon=child_icon, color=color)
