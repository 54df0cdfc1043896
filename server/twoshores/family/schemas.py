"""A viewer's schemas extend no ledger schema, so that a new ledger field stays unshared."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator

from twoshores.ledger.schemas import AccountType, CategoryKind, TransactionType
from twoshores.schemas import ApiSchema, CurrencyCode, Email, Timestamp


class InviteInput(ApiSchema):
    email: Email


class FamilyLink(ApiSchema):
    id: UUID
    owner_uid: UUID
    owner_email: str
    viewer_uid: UUID | None
    """Null until the invitation is accepted."""
    invite_email: str
    status: Literal["pending", "active", "revoked"]
    created_at: Timestamp


class Family(ApiSchema):
    members: list[FamilyLink]
    """The pending and active links that the caller owns."""
    invitations: list[FamilyLink]
    """The pending links to the caller's address."""
    owners: list[FamilyLink]
    """The active links in which the caller is the viewer."""


class SharedQuery(ApiSchema):
    cursor: Annotated[UUID | None, BeforeValidator(lambda value: value or None)] = None


class SharedAccount(ApiSchema):
    id: UUID
    name: str
    type: AccountType
    currency: CurrencyCode
    opening_balance_minor: int
    is_liability: bool
    archived: bool
    created_at: Timestamp


class SharedTransaction(ApiSchema):
    id: UUID
    type: TransactionType
    account_id: UUID | None
    """Null in a transfer from an account that is not shared."""
    to_account_id: UUID | None
    """Null in a transfer to an account that is not shared."""
    amount_minor: int
    """In a transfer with one shared side, the amount that left or reached that side."""
    to_amount_minor: int | None
    currency: CurrencyCode
    """The currency of `amountMinor`."""
    date: date
    category_id: UUID | None
    payee_id: UUID | None
    note: str
    is_adjustment: bool
    is_remittance: bool
    created_at: Timestamp


class SharedCategory(ApiSchema):
    id: UUID
    name: str
    kind: CategoryKind
    parent_id: UUID | None
    """Null unless a shared transaction uses the parent too."""
    icon: str | None
    color: str | None


class SharedPayee(ApiSchema):
    id: UUID
    name: str


class SharedPage(ApiSchema):
    """Accounts, categories and payees are complete on the first page, and empty on the others."""

    accounts: list[SharedAccount] = []
    transactions: list[SharedTransaction]
    categories: list[SharedCategory] = []
    payees: list[SharedPayee] = []
    next_cursor: str | None
    has_more: bool
