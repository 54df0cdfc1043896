from twoshores.errors import InvalidFieldError
from twoshores.extensions import db
from twoshores.ledger import schemas
from twoshores.ledger.models import Budget, Category, Payee, RecurringRule, Transaction
from twoshores.ledger.queries import has_records
from twoshores.ledger.record_type import RecordType, WriteContext, is_modified
from twoshores.sync.changes import ChangeSet


def validate_category(category: Category, _context: WriteContext) -> None:
    if is_modified(category, "kind") and has_children(category):
        raise InvalidFieldError("kind", "kind cannot change while the category has children")
    if category.parent_id is None:
        return
    parent = db.session.get_one(Category, category.parent_id)
    if parent.parent_id is not None or has_children(category):
        raise InvalidFieldError("parent_id", "Categories have at most two levels")
    if parent.kind != category.kind:
        raise InvalidFieldError("parent_id", f"The parent's kind must be {category.kind}")


def detach_category(category: Category, changes: ChangeSet) -> None:
    for model in (Transaction, RecurringRule):
        changes.update_where(model, model.category_id == category.id, category_id=None)
    changes.update_where(Payee, Payee.last_category_id == category.id, last_category_id=None)
    changes.update_where(Category, Category.parent_id == category.id, parent_id=None)
    changes.delete_where(Budget, Budget.category_id == category.id)


def has_children(category: Category) -> bool:
    return has_records(category.owner_uid, Category, Category.parent_id == category.id)


CATEGORIES = RecordType(
    path="categories",
    model=Category,
    input_schema=schemas.CategoryInput,
    output_schema=schemas.Category,
    before_save=validate_category,
    before_delete=detach_category,
)
