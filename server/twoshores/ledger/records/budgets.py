from twoshores.errors import ConflictError, ErrorCode
from twoshores.ledger import schemas
from twoshores.ledger.models import Budget
from twoshores.ledger.queries import get_profile, has_records, require_currency
from twoshores.ledger.record_type import RecordType, WriteContext


def validate_budget(budget: Budget, _context: WriteContext) -> None:
    require_currency(budget.currency, get_profile(budget.owner_uid).currencies)
    if has_records(
        budget.owner_uid,
        Budget,
        Budget.id != budget.id,
        Budget.category_id == budget.category_id,
        Budget.currency == budget.currency,
        Budget.month == budget.month,
    ):
        message = "A budget with this categoryId, currency and month exists"
        raise ConflictError(ErrorCode.BUDGET_EXISTS, message, "category_id")


BUDGETS = RecordType(
    path="budgets",
    model=Budget,
    input_schema=schemas.BudgetInput,
    output_schema=schemas.Budget,
    before_save=validate_budget,
)
