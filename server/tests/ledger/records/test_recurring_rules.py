from tests.api_user import generate_id, get_error


def test_sync_nests_the_template(owner):
    rule = owner.create_recurring_rule(owner.create_account())

    assert owner.sync()["recurringRules"] == [rule]
    assert rule["template"]["amountMinor"] == 115000


def test_skip_does_not_move_next_due_backwards(owner):
    rule = owner.create_recurring_rule(owner.create_account(), nextDue="2027-03-01")

    patched = owner.patch("recurring-rules", rule, nextDue="2027-02-01").json

    assert patched["nextDue"] == "2027-03-01"


def post_occurrence(owner, account, rule, next_due, **fields):
    return owner.post_transaction(
        account, recurringId=rule["id"], recurringNextDue=next_due, **fields
    )


def test_post_advances_next_due(owner, account):
    rule = owner.create_recurring_rule(account)
    cursor = owner.sync()["nextCursor"]

    post_occurrence(owner, account, rule, "2027-02-01")

    assert owner.sync(cursor)["recurringRules"][0]["nextDue"] == "2027-02-01"


def test_post_does_not_move_next_due_backwards(owner, account):
    rule = owner.create_recurring_rule(account, nextDue="2027-03-01")

    post_occurrence(owner, account, rule, "2027-02-01")

    assert owner.sync()["recurringRules"][0]["nextDue"] == "2027-03-01"


def test_refused_post_leaves_the_rule_unchanged(owner, account):
    rule = owner.create_recurring_rule(account)

    post_occurrence(owner, account, rule, "2027-02-01", type="transfer")

    assert owner.sync()["recurringRules"] == [rule]


def test_two_devices_that_post_one_occurrence_create_one_transaction(owner, account):
    rule = owner.create_recurring_rule(account)
    derived_ids = {"id": generate_id(), "clientRequestId": generate_id()}

    for _ in range(2):
        post_occurrence(owner, account, rule, "2027-02-01", **derived_ids)

    assert [row["id"] for row in owner.sync()["transactions"]] == [derived_ids["id"]]


def test_post_of_the_last_occurrence_ends_the_rule(owner, account):
    rule = owner.create_recurring_rule(account, endDate="2027-01-31")

    post_occurrence(owner, account, rule, "2027-02-01")

    assert owner.sync()["recurringRules"][0]["status"] == "ended"


def test_occurrence_on_the_end_date_keeps_the_rule_active(owner, account):
    rule = owner.create_recurring_rule(account, endDate="2027-02-01")

    assert owner.patch("recurring-rules", rule, nextDue="2027-02-01").json["status"] == "active"


def test_new_schedule_can_move_next_due_backwards(owner, account):
    rule = owner.create_recurring_rule(account, nextDue="2027-02-01")

    patched = owner.patch("recurring-rules", rule, frequency="weekly", nextDue="2027-01-08").json

    assert patched["nextDue"] == "2027-01-08"


def test_next_due_is_never_before_the_start_date(owner, account):
    rule = owner.create_recurring_rule(account)

    patched = owner.patch("recurring-rules", rule, startDate="2027-06-05").json

    assert patched["nextDue"] == "2027-06-05"


def test_end_date_before_the_start_date_is_refused(owner, account):
    rule = owner.create_recurring_rule(account)

    response = owner.patch("recurring-rules", rule, endDate="2026-12-31")

    assert get_error(response) == (422, "invalid_input", "endDate")


def test_template_follows_the_rules_of_a_transaction(owner, account):
    rule = owner.create_recurring_rule(account)

    response = owner.patch(
        "recurring-rules", rule, template=rule["template"] | {"type": "transfer"}
    )

    assert get_error(response) == (422, "invalid_input", "toAccountId")


def test_template_resolves_its_payee_name(owner, account):
    rule = owner.create_recurring_rule(account)

    owner.patch("recurring-rules", rule, template=rule["template"] | {"payeeName": "Landlord"})

    page = owner.sync()
    assert page["recurringRules"][0]["template"]["payeeId"] == page["payees"][0]["id"]


def test_deletion_keeps_posted_transactions(owner, account):
    rule = owner.create_recurring_rule(account)
    post_occurrence(owner, account, rule, "2027-02-01")
    cursor = owner.sync()["nextCursor"]

    owner.delete("recurring-rules", rule)

    assert [row["recurringId"] for row in owner.sync(cursor)["transactions"]] == [None]
