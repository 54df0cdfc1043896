import gzip
import json
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from tests.api_user import ApiUser, get_error
from twoshores.clock import get_current_time
from twoshores.errors import ApiError
from twoshores.sync import service
from twoshores.sync.changes import begin_changes


def test_pages_deliver_each_row_of_a_cascade_once(owner, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    account, category = owner.create_account(), owner.create_category()
    transactions = [
        owner.create_transaction(account, categoryId=category["id"], payeeName="Kiosk")
        for _ in range(3)
    ]
    owner.delete("categories", category)

    pages = [owner.sync()]
    while pages[-1]["hasMore"]:
        pages.append(owner.sync(pages[-1]["nextCursor"]))

    synced = [row for page in pages for row in page["transactions"]]
    assert sorted(row["id"] for row in synced) == sorted(row["id"] for row in transactions)
    assert [row["categoryId"] for row in synced] == [None, None, None]


def test_cursor_that_was_never_issued_restarts_the_download(owner):
    account = owner.create_account()

    page = owner.sync("2020-01-01T00:00:00.000000Z")

    assert (page["isCursorUnknown"], page["accounts"]) == (True, [account])


def test_user_without_data_gets_a_cursor_that_stays_valid(app):
    user = ApiUser.create(app, "new@example.com")
    cursor = user.sync()["nextCursor"]
    category = user.create_category()

    page = user.sync(cursor)

    assert (page["isCursorUnknown"], page["categories"]) == (False, [category])


def test_sync_without_changes_returns_the_same_cursor(owner):
    owner.create_account()
    cursor = owner.sync()["nextCursor"]

    page = owner.sync(cursor)

    assert (page["nextCursor"], page["profile"], page["accounts"]) == (cursor, None, [])


def test_page_holds_no_rows_of_another_user(owner, other_user):
    page = owner.sync()

    other_user.delete("budgets", other_user.create_one_record_per_type()["budgets"])

    assert owner.sync() == page


def test_first_of_several_pages_has_the_total_count(owner, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    for _ in range(3):
        owner.create_account()

    first_page = owner.sync()
    second_page = owner.sync(first_page["nextCursor"])

    assert (first_page["totalCount"], first_page["hasMore"]) == (4, True)
    assert (second_page["totalCount"], second_page["hasMore"]) == (None, False)


def test_row_edited_between_pages_is_delivered_again(owner, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    first, second = owner.create_account(), owner.create_account()
    cursor = owner.sync()["nextCursor"]

    renamed = owner.patch("accounts", first, name="Renamed").json

    assert owner.sync(cursor)["accounts"] == [second, renamed]


def test_write_on_a_server_with_an_earlier_clock_is_delivered(owner):
    cursor = owner.sync()["nextCursor"]

    with time_machine.travel(get_current_time() - timedelta(hours=1)):
        account = owner.create_account()

    assert owner.sync(cursor)["accounts"] == [account]


def test_cursor_of_a_commit_without_rows_stays_known(app, owner):
    with app.app_context():
        begin_changes(UUID(owner.uid)).commit()
    cursor = owner.sync()["nextCursor"]
    owner.create_account()

    assert owner.sync(cursor)["isCursorUnknown"] is False


def test_user_deleted_after_authentication_is_unauthorized(app):
    with app.app_context(), pytest.raises(ApiError) as raised:
        service.read_page(uuid4(), None)

    assert raised.value.body.code == "account_deleted"


@pytest.mark.parametrize("since", ["yesterday", "2027-01-10", "\x00", "9999-12-31T23:59:59-01:00"])
def test_malformed_cursor_is_refused(owner, since):
    response = owner.client.get("/sync", query_string={"since": since})

    assert get_error(response) == (422, "invalid_input", "since")


def test_page_is_compressed(owner):
    owner.create_one_record_per_type()

    response = owner.client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == owner.sync()
