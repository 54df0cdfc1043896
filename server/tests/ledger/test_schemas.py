import pytest

from tests.api_user import get_error

INVALID_VALUES = {
    ("transactions", "amountMinor"): [0, -1, 100_000_000_001, 12.5, "1250", True, None],
    ("transactions", "date"): ["1969-12-31", "2100-01-01", "2027-02-29", "10.01.2027", 1799539200],
    ("transactions", "note"): ["x" * 201, "a\x00b", "half \ud83d", None],
    ("transactions", "payeeName"): [" ", "x" * 41, "\x00", "\udc00"],
    ("transactions", "type"): ["refund", "\ud83d", "\x00"],
    ("transactions", "accountId"): ["1", "\ud83d", "\x00", None],
    ("transactions", "createdAt"): [
        "2027-01-10T10:00:00",
        "1970-01-01T00:00:00+01:00",
        "2099-12-31T23:30:00-01:00",
        "0001-01-01T00:00:00+01:00",
        "\ud83d",
    ],
    ("accounts", "name"): ["", "  ", "x" * 41, "\x00", "\ud83d", None],
    ("accounts", "currency"): ["eur", "EUR\n", "\ud83d", "EU\x00"],
    ("accounts", "openingBalanceMinor"): [100_000_000_000_001, -100_000_000_000_001],
    ("accounts", "archived"): ["true", 1],
    ("categories", "icon"): ["\x00", "\ud83d"],
    ("budgets", "limitMinor"): [0, 100_000_000_000_001],
    ("budgets", "month"): ["2027-13", "2027-1", "1969-12"],
    ("loans", "termMonths"): [0, 601],
    ("loans", "annualRatePct"): ["-1", "100.01", "1.00001", "NaN", "1e999999999", "\ud83d"],
}


@pytest.mark.parametrize(("path", "field"), INVALID_VALUES)
def test_invalid_value_is_refused_with_the_field_name(owner, path, field):
    record = owner.create_one_record_per_type()[path]
    values = INVALID_VALUES[path, field]

    errors = [get_error(owner.patch(path, record, **{field: value})) for value in values]

    assert errors == [(422, "invalid_input", field)] * len(values)


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("transactions", "amountMinor", 100_000_000_000),
        ("transactions", "date", "1970-01-01"),
        ("transactions", "date", "2099-12-31"),
        ("transactions", "note", "🙂" * 200),
        ("transactions", "note", "'; DROP TABLE users; -- %s <b>\n"),
        ("accounts", "name", "ख" * 40),
        ("accounts", "openingBalanceMinor", -100_000_000_000_000),
        ("budgets", "limitMinor", 100_000_000_000_000),
        ("loans", "principalMinor", 100_000_000_000_000),
        ("loans", "termMonths", 600),
    ],
)
def test_boundary_value_is_stored_unchanged(owner, path, field, value):
    record = owner.create_one_record_per_type()[path]

    owner.patch(path, record, **{field: value})

    assert owner.sync()[path][0][field] == value


def test_error_names_a_field_of_the_template(owner):
    rule = owner.create_recurring_rule(owner.create_account())

    response = owner.patch("recurring-rules", rule, template=rule["template"] | {"note": "\x00"})

    assert get_error(response) == (422, "invalid_input", "template.note")


@pytest.mark.parametrize("key", ["unknown", "\x00", "\ud83d", "receiptId", "updatedAt"])
def test_unknown_or_read_only_key_is_ignored(owner, key):
    transaction = owner.create_transaction(owner.create_account(), **{key: "\ud83d"})

    assert owner.sync()["transactions"] == [transaction]
