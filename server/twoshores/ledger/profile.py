"""Creating the profile and changing its currencies."""

from uuid import UUID

from twoshores.auth.ownership import find_owned_row
from twoshores.clock import get_current_time
from twoshores.errors import ConflictError, ErrorCode, InvalidFieldError
from twoshores.extensions import db
from twoshores.ledger.models import Account, Budget, Category, Profile, RecurringRule, Transaction
from twoshores.ledger.queries import get_profile, has_records
from twoshores.ledger.records.categories import CATEGORIES
from twoshores.ledger.schemas import ProfileInput, StarterCategory
from twoshores.ledger.service import apply_values
from twoshores.rates.service import require_supported_currency
from twoshores.sync.changes import ChangeSet, begin_changes


def save_profile(owner_uid: UUID, write: ProfileInput) -> Profile:
    changes = begin_changes(owner_uid, write.client_request_id)
    if changes.is_repeat:
        return get_profile(owner_uid)
    changes.require_reset_count(write.reset_count)

    profile = db.session.get(Profile, owner_uid)
    validate_currencies(profile, write)
    if profile is None:
        create_starter_categories(changes, write.starter_categories)
        profile = Profile(owner_uid=owner_uid, created_at=get_current_time())
    profile.host_currency = write.host_currency
    profile.home_currency = write.home_currency
    changes.save(profile)
    changes.commit()
    return profile


def validate_currencies(profile: Profile | None, write: ProfileInput) -> None:
    if write.home_currency == write.host_currency:
        raise InvalidFieldError("home_currency", "homeCurrency must differ from hostCurrency")
    requested = {"host_currency": write.host_currency, "home_currency": write.home_currency}
    for attribute, currency in requested.items():
        current_currency = getattr(profile, attribute, None)
        if currency is not None and currency != current_currency:
            require_supported_currency(attribute, currency)
        is_removed = current_currency not in requested.values()
        if (
            profile
            and current_currency
            and is_removed
            and is_currency_used(profile, current_currency)
        ):
            message = f"Records use {current_currency}"
            raise ConflictError(ErrorCode.CURRENCY_IN_USE, message, attribute)


def is_currency_used(profile: Profile, currency: str) -> bool:
    """Return whether a record uses `currency`. A remittance uses both profile currencies."""
    return (
        has_records(profile.owner_uid, Account, Account.currency == currency)
        or has_records(profile.owner_uid, Budget, Budget.currency == currency)
        or has_records(profile.owner_uid, Transaction, Transaction.is_remittance.is_(True))
        or has_records(profile.owner_uid, RecurringRule, RecurringRule.is_remittance.is_(True))
    )


def create_starter_categories(changes: ChangeSet, categories: list[StarterCategory]) -> None:
    for starter in categories:
        category = find_owned_row(changes.owner.uid, Category, starter.id) or Category(
            id=starter.id, owner_uid=changes.owner.uid, created_at=get_current_time()
        )
        apply_values(changes, CATEGORIES, category, starter.model_dump())
        # A later category may name this one as its parent.
        db.session.flush()
