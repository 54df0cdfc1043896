from twoshores.sync import service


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
