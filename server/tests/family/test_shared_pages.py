from functools import partial

import pytest

from tests.api_user import get_error
from tests.family.sharing import get_shared_page, request_shared_page
from tests.statements import count_statements
from twoshores.family import shared_pages


@pytest.fixture
def transactions(owner, shared_account, monkeypatch):
    """Two pages of transactions, in page order."""
    monkeypatch.setattr(shared_pages, "PAGE_SIZE", 2)
    rows = [owner.create_transaction(shared_account) for _ in range(4)]
    return sorted(rows, key=lambda row: row["id"])


def get_ids(rows):
    return [row["id"] for row in rows]


def test_pages_deliver_each_row_once(owner, viewer, shared_account, transactions):
    first = get_shared_page(viewer, owner)
    second = get_shared_page(viewer, owner, first["nextCursor"])

    assert (first["hasMore"], second["hasMore"], second["nextCursor"]) == (True, False, None)
    assert get_ids(first["transactions"] + second["transactions"]) == get_ids(transactions)
    assert get_ids(first["accounts"] + second["accounts"]) == [shared_account["id"]]


def test_edits_between_pages_neither_skip_nor_repeat_a_row(owner, viewer, transactions):
    cursor = get_shared_page(viewer, owner)["nextCursor"]
    owner.patch("transactions", transactions[0], date="2027-02-01")
    owner.delete("transactions", transactions[1])

    page = get_shared_page(viewer, owner, cursor)

    assert get_ids(page["transactions"]) == get_ids(transactions[2:])


def test_unsharing_applies_to_the_next_page(owner, viewer, shared_account, transactions):
    cursor = get_shared_page(viewer, owner)["nextCursor"]

    owner.patch("accounts", shared_account, shared=False)

    assert get_shared_page(viewer, owner, cursor)["transactions"] == []


def test_revoking_applies_to_the_next_page(owner, viewer, active_link, transactions):
    cursor = get_shared_page(viewer, owner)["nextCursor"]

    owner.delete("family", active_link)

    assert request_shared_page(viewer, owner, cursor).status_code == 403


def test_malformed_cursor_names_the_field(owner, viewer, active_link):
    assert get_error(request_shared_page(viewer, owner, "2")) == (422, "invalid_input", "cursor")


def test_statement_count_does_not_grow_with_the_row_count(app, owner, viewer, shared_account):
    send_request = partial(request_shared_page, viewer, owner)
    small_count = count_statements(app, send_request)
    for index in range(4):
        account, category = owner.create_account(shared=True), owner.create_category()
        owner.create_transaction(account, categoryId=category["id"], payeeName=f"Shop {index}")

    assert count_statements(app, send_request) == small_count
