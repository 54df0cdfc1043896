"""Creating the demo user and a relative who shares an account with them."""

from datetime import date
from uuid import UUID

from dev.demo.catalog import add_catalog
from dev.demo.dates import add_months, get_history_start
from dev.demo.history import add_history
from dev.demo.ledger import DemoLedger
from dev.demo.planning import add_budgets, add_loans, add_recurring_rules
from twoshores.auth.users import find_or_create_user
from twoshores.extensions import db
from twoshores.family.models import FamilyLink
from twoshores.ledger.models import Profile

DEMO_EMAIL = "demo@example.com"
FAMILY_EMAIL = "family@example.com"
INVITED_EMAIL = "invited@example.com"
SCHOOL_FEES = "School fees"


def seed_demo(today: date) -> None:
    """Create the demo data up to `today`. A user who has a profile is left unchanged."""
    demo_uid = find_or_create_user(DEMO_EMAIL)
    if db.session.get(Profile, demo_uid):
        return
    family_uid = find_or_create_user(FAMILY_EMAIL)
    if not db.session.get(Profile, family_uid):
        seed_family_ledger(family_uid, demo_uid, today)

    ledger = DemoLedger(demo_uid, get_history_start(today))
    add_catalog(ledger)
    add_recurring_rules(ledger, today)
    add_loans(ledger, today)
    add_history(ledger, today)
    add_budgets(ledger, today)
    add_active_link(demo_uid, family_uid, FAMILY_EMAIL)
    db.session.add(FamilyLink(owner_uid=demo_uid, invite_email=INVITED_EMAIL))
    ledger.changes.commit()


def seed_family_ledger(family_uid: UUID, demo_uid: UUID, today: date) -> None:
    ledger = DemoLedger(family_uid, add_months(today.replace(day=1), -11))
    ledger.add_profile(host_currency="INR")
    ledger.add_account("Salary account", "bank", "INR", 64_000)
    ledger.add_account(SCHOOL_FEES, "savings", "INR", 70_400, shared=True)
    ledger.add_category("Salary", kind="income", icon="briefcase", color="green")
    ledger.add_category("Education", kind="expense", icon="school", color="blue")
    for month_index in range(12):
        day = add_months(ledger.start_date, month_index)
        ledger.add_income(day, "Salary account", 28_000, "Salary", "Employer")
        ledger.add_transfer(day, "Salary account", SCHOOL_FEES, 8000, note="Monthly saving")
        if month_index % 3 == 2:
            ledger.add_expense(day, SCHOOL_FEES, 18_500, "Education", "School", note="Term fees")
    add_active_link(family_uid, demo_uid, DEMO_EMAIL)
    ledger.changes.commit()


def add_active_link(owner_uid: UUID, viewer_uid: UUID, viewer_email: str) -> None:
    db.session.add(
        FamilyLink(
            owner_uid=owner_uid, viewer_uid=viewer_uid, invite_email=viewer_email, status="active"
        )
    )
