import pytest

from tests.statements import count_statements

REQUESTS = {
    "save": lambda user, records: user.post_transaction(records["accounts"], payeeName="Kiosk"),
    "patch": lambda user, records: user.patch("transactions", records["transactions"], note="x"),
    "sync": lambda user, _records: user.client.get("/sync"),
    "delete-data": lambda user, _records: user.client.delete("/data"),
    "delete-user": lambda user, _records: user.client.delete("/account"),
    **{
        f"delete-{path}": lambda user, records, path=path: user.delete(path, records[path])
        for path in ["categories", "payees", "loans", "recurring-rules"]
    },
    "delete-accounts": lambda user, records: (
        user.delete("loans", records["loans"]) and user.delete("accounts", records["accounts"])
    ),
}


def count_ledger_statements(app, user, send_request, transaction_count):
    records = user.create_one_record_per_type()
    for _ in range(transaction_count):
        user.create_transaction(
            records["accounts"],
            categoryId=records["categories"]["id"],
            payeeId=records["payees"]["id"],
            loanId=records["loans"]["id"],
            recurringId=records["recurring-rules"]["id"],
        )
    return count_statements(app, lambda: send_request(user, records))


@pytest.mark.parametrize("request_name", REQUESTS)
def test_statement_count_does_not_grow_with_the_row_count(app, owner, other_user, request_name):
    small_count = count_ledger_statements(app, owner, REQUESTS[request_name], transaction_count=1)
    large_count = count_ledger_statements(
        app, other_user, REQUESTS[request_name], transaction_count=8
    )

    assert large_count == small_count


@pytest.mark.parametrize(("request_name", "expected_count"), [("save", 8), ("sync", 2)])
def test_frequent_request_keeps_its_statement_count(app, owner, request_name, expected_count):
    assert count_ledger_statements(app, owner, REQUESTS[request_name], 1) == expected_count
