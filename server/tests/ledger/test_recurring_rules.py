def test_sync_nests_the_template(owner):
    rule = owner.create_recurring_rule(owner.create_account())

    assert owner.sync()["recurringRules"] == [rule]
    assert rule["template"]["amountMinor"] == 115000


def test_skip_does_not_move_next_due_backwards(owner):
    rule = owner.create_recurring_rule(owner.create_account(), nextDue="2027-03-01")

    patched = owner.patch("recurring-rules", rule, nextDue="2027-02-01").json

    assert patched["nextDue"] == "2027-03-01"
