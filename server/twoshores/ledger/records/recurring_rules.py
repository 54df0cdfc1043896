from datetime import date

from sqlalchemy import ColumnElement, select

from twoshores.errors import InvalidFieldError
from twoshores.ledger import schemas
from twoshores.ledger.models import RecurringRule, Transaction
from twoshores.ledger.record_type import RecordType, WriteContext, get_previous_value, is_modified
from twoshores.ledger.records.entries import validate_entry
from twoshores.ledger.records.payees import assign_payee
from twoshores.sync.changes import ChangeSet


def validate_rule(rule: RecurringRule, context: WriteContext) -> None:
    if rule.end_date is not None and rule.end_date < rule.start_date:
        raise InvalidFieldError("end_date", "endDate must not be before startDate")
    is_rescheduled = is_modified(rule, "start_date") or is_modified(rule, "frequency")
    stored_next_due = None if is_rescheduled else get_previous_value(rule, "next_due")
    advance_rule(rule, stored_next_due or rule.next_due)
    validate_entry(rule, context)
    assign_payee(rule, context, is_new_use=False)


def advance_rule(rule: RecurringRule, next_due: date) -> None:
    """Move the rule to `next_due` unless it is further already, as after a Post elsewhere."""
    rule.next_due = max(rule.next_due, next_due, rule.start_date)
    if rule.end_date is not None and rule.next_due > rule.end_date:
        rule.status = "ended"


def detach_posted_transactions(rule: RecurringRule, changes: ChangeSet) -> None:
    detach_transactions_from_rules(changes, RecurringRule.id == rule.id)


def detach_transactions_from_rules(changes: ChangeSet, condition: ColumnElement[bool]) -> None:
    rule_ids = select(RecurringRule.id).where(
        RecurringRule.owner_uid == changes.owner.uid, condition
    )
    changes.update_where(Transaction, Transaction.recurring_id.in_(rule_ids), recurring_id=None)


RECURRING_RULES = RecordType(
    path="recurring-rules",
    model=RecurringRule,
    input_schema=schemas.RecurringRuleInput,
    output_schema=schemas.RecurringRule,
    before_save=validate_rule,
    before_delete=detach_posted_transactions,
)
