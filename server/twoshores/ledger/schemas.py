"""Each record type declares its fields once; its request and response schemas extend them."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    AliasChoices,
    Field,
    PlainSerializer,
    StrictBool,
    WithJsonSchema,
    create_model,
    model_validator,
)

from twoshores.schemas import ApiSchema, CalendarDate, CurrencyCode, Name, Note, Timestamp

MAX_AMOUNT_MINOR = 1_000_000_000_00
MAX_BALANCE_MINOR = 1_000_000_000_000_00
MAX_TERM_MONTHS = 600
MAX_USE_COUNT = 1_000_000_000

Amount = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_MINOR)]
Balance = Annotated[int, Field(strict=True, ge=-MAX_BALANCE_MINOR, le=MAX_BALANCE_MINOR)]
PositiveBalance = Annotated[int, Field(strict=True, gt=0, le=MAX_BALANCE_MINOR)]
NonNegativeBalance = Annotated[int, Field(strict=True, ge=0, le=MAX_BALANCE_MINOR)]
Percentage = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=4),
    # Removes what the pattern below does not allow: the sign of -0, and trailing zeros.
    AfterValidator(lambda value: abs(value).normalize()),
    PlainSerializer(lambda value: format(value, "f"), return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,3}(\.[0-9]{1,4})?$"}),
]
Month = Annotated[str, Field(pattern=r"^(19[7-9][0-9]|20[0-9]{2})-(0[1-9]|1[0-2])$")]
Slug = Annotated[str, Field(pattern=r"^[a-z0-9-]{1,40}$")]
AccountType = Literal["cash", "bank", "card", "savings", "investment", "property", "other"]
CategoryKind = Literal["expense", "income"]
TransactionType = Literal["expense", "income", "transfer"]


class WriteRequest(ApiSchema):
    client_request_id: UUID | None = None
    """A repeated id changes nothing, and returns the record of the first request."""
    reset_count: Annotated[int, Field(strict=True, ge=0)] | None = None
    """The `resetCount` of the last sync page. A stale value is refused with 409."""


class RecordWrite(WriteRequest):
    owner_uid: UUID | None = None
    """If present, it must be the caller's uid."""
    created_at: Timestamp | None = None
    """The time of entry on the device. It is ignored for an existing record."""


class StoredRecord(ApiSchema):
    id: UUID
    owner_uid: UUID
    created_at: Timestamp
    updated_at: Timestamp


def create_patch_schema(input_schema: type[RecordWrite]) -> type[RecordWrite]:
    """Derive a schema in which every field of `input_schema` may be omitted."""
    fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), Field(default_factory=lambda: None))
        for name, field in input_schema.model_fields.items()
        if name not in RecordWrite.model_fields
    }
    name = input_schema.__name__.replace("Input", "Patch")
    return create_model(name, __base__=RecordWrite, **fields)


class AccountFields(ApiSchema):
    name: Name
    type: AccountType
    currency: CurrencyCode
    opening_balance_minor: Balance = 0
    is_liability: StrictBool = False
    shared: StrictBool = False
    private: StrictBool = False
    archived: StrictBool = False


class AccountInput(AccountFields, RecordWrite): ...


class Account(AccountFields, StoredRecord): ...


class CategoryFields(ApiSchema):
    name: Name
    kind: CategoryKind
    parent_id: UUID | None = None
    icon: Slug | None = None
    color: Slug | None = None


class CategoryInput(CategoryFields, RecordWrite): ...


class Category(CategoryFields, StoredRecord): ...


class PayeeFields(ApiSchema):
    name: Name
    last_category_id: UUID | None = None
    use_count: Annotated[int, Field(strict=True, ge=0, le=MAX_USE_COUNT)] = 0


class PayeeInput(PayeeFields, RecordWrite): ...


class Payee(PayeeFields, StoredRecord): ...


class BudgetFields(ApiSchema):
    category_id: UUID
    currency: CurrencyCode
    limit_minor: PositiveBalance
    month: Month | None = None
    """Null means every month."""


class BudgetInput(BudgetFields, RecordWrite): ...


class Budget(BudgetFields, StoredRecord): ...


class LoanFields(ApiSchema):
    name: Name
    currency: CurrencyCode
    principal_minor: PositiveBalance
    annual_rate_pct: Percentage
    term_months: Annotated[int, Field(strict=True, ge=1, le=MAX_TERM_MONTHS)]
    start_date: CalendarDate
    account_id: UUID
    prior_installment_count: Annotated[int, Field(strict=True, ge=0, le=MAX_TERM_MONTHS)] = 0
    """Installments paid before tracking began."""
    opening_balance_minor: NonNegativeBalance | None = None
    """The balance when tracking began. Null means the balance that the schedule gives."""


class LoanInput(LoanFields, RecordWrite): ...


class Loan(LoanFields, StoredRecord): ...


class EntryFields(ApiSchema):
    type: TransactionType
    account_id: UUID
    to_account_id: UUID | None = None
    amount_minor: Amount
    to_amount_minor: Amount | None = None
    """The amount received in the other currency, for a transfer or a remittance."""
    category_id: UUID | None = None
    payee_id: UUID | None = None
    note: Note = ""
    is_remittance: StrictBool = False
    """An expense that arrives on a relative's account in the other currency."""


class EntryInput(EntryFields):
    currency: CurrencyCode | None = None
    """If present, it must be the currency of the account."""
    payee_name: Name | None = None
    """Finds or creates a payee, in place of `payeeId`."""


class Entry(EntryFields):
    currency: CurrencyCode


class TransactionFields(ApiSchema):
    date: CalendarDate
    is_adjustment: StrictBool = False
    loan_id: UUID | None = None
    interest_minor: NonNegativeBalance | None = None
    is_prepayment: StrictBool = False
    recurring_id: UUID | None = None


class TransactionInput(TransactionFields, EntryInput, RecordWrite):
    recurring_next_due: CalendarDate | None = None
    """Advances the rule `recurringId` in the same database transaction."""


class NewTransactionInput(TransactionInput):
    id: UUID | None = None


class Transaction(TransactionFields, Entry, StoredRecord):
    receipt_id: UUID | None
    client_request_id: UUID


class RecurringRuleFields(ApiSchema):
    frequency: Literal["weekly", "monthly", "yearly"]
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    next_due: CalendarDate
    status: Literal["active", "paused", "ended"] = "active"


class RecurringRuleInput(RecurringRuleFields, RecordWrite):
    template: EntryInput


class RecurringRule(RecurringRuleFields, StoredRecord):
    template: Entry

    @model_validator(mode="before")
    @classmethod
    def nest_template(cls, row: Any) -> Any:
        """The template's fields are columns of the rule's own row."""
        columns = row if isinstance(row, Mapping) else vars(row)
        return {"template": columns, **columns}


class StarterCategory(CategoryFields):
    id: UUID


class ProfileInput(WriteRequest):
    host_currency: CurrencyCode
    home_currency: CurrencyCode | None = None
    starter_categories: Annotated[list[StarterCategory], Field(max_length=50)] = []
    """Created with the profile, and ignored if it already exists."""


class Profile(ApiSchema):
    uid: UUID = Field(validation_alias=AliasChoices("uid", "owner_uid"))
    host_currency: CurrencyCode
    home_currency: CurrencyCode | None
    pin_hash: str | None
    pin_salt: str | None
    pin_length: int | None
    created_at: Timestamp
