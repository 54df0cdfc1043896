import pytest

from tests.api_user import get_error
from tests.receipts.photos import get_receipt_path, upload_receipt
from twoshores.ledger.records import RECORD_TYPES


@pytest.fixture
def records_by_path(owner, shared_account):
    category = owner.create_category()
    return {
        "accounts": shared_account,
        "categories": category,
        "budgets": owner.create_budget(category),
        "loans": owner.create_loan(shared_account),
        "recurring-rules": owner.create_recurring_rule(shared_account),
        "transactions": owner.create_transaction(shared_account),
        "payees": owner.put("payees", name="Kiosk").json,
    }


@pytest.mark.parametrize("path", [record_type.path for record_type in RECORD_TYPES])
def test_viewer_cannot_change_a_record_of_the_owner(owner, viewer, records_by_path, path):
    record, expected = records_by_path[path], owner.sync()

    responses = [
        viewer.put(path, record["id"], **record | {"ownerUid": None}),
        viewer.put(path, **record),
        viewer.patch(path, record),
        viewer.delete(path, record),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403, 403]
    assert owner.sync() == expected


def test_viewer_cannot_add_a_transaction_to_a_shared_account(viewer, shared_account):
    assert get_error(viewer.post_transaction(shared_account)) == (403, "forbidden", "accountId")


def test_viewer_cannot_change_the_receipt_of_a_shared_transaction(owner, viewer, shared_account):
    transaction = owner.create_transaction(shared_account)
    upload_receipt(owner, transaction)

    assert upload_receipt(viewer, transaction).status_code == 403
    assert viewer.client.delete(get_receipt_path(transaction)).status_code == 403
