from threading import Semaphore

import pytest
from sqlalchemy import func, select

from tests.api_user import generate_id, get_error
from tests.receipts.photos import create_photo, download_receipt, get_receipt_path, upload_receipt
from twoshores.extensions import db
from twoshores.receipts import decoder_pool, service
from twoshores.receipts.images import convert_photo
from twoshores.receipts.models import Receipt

MIB = 1024**2


def count_receipts(app):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(Receipt))


def test_upload_syncs_the_receipt_id(owner, transaction):
    cursor, receipt_id = owner.sync()["nextCursor"], generate_id()

    response = upload_receipt(owner, transaction, receiptId=receipt_id)

    assert response.json["receiptId"] == receipt_id
    assert owner.sync(cursor)["transactions"] == [response.json]


def test_receipt_has_a_full_size_and_a_thumbnail(owner, transaction):
    upload_receipt(owner, transaction, create_photo((800, 600)))

    assert download_receipt(owner, transaction).size == (800, 600)
    assert download_receipt(owner, transaction, size="thumbnail").size == (400, 300)


def test_repeated_receipt_id_does_not_undo_a_replacement(owner, transaction):
    receipt_id = generate_id()
    upload_receipt(owner, transaction, create_photo((10, 10)), receiptId=receipt_id)
    replaced = upload_receipt(owner, transaction, create_photo((20, 20))).json

    response = upload_receipt(owner, transaction, create_photo((10, 10)), receiptId=receipt_id)

    assert response.json == replaced
    assert download_receipt(owner, transaction).size == (20, 20)


def test_replacing_the_transaction_keeps_its_receipt(owner, transaction):
    receipt_id = upload_receipt(owner, transaction).json["receiptId"]

    edited = owner.create_transaction({"id": transaction["accountId"]}, id=transaction["id"])

    assert edited["receiptId"] == receipt_id


def test_deletion_syncs_and_can_be_repeated(owner, transaction):
    upload_receipt(owner, transaction)
    cursor, path = owner.sync()["nextCursor"], get_receipt_path(transaction)

    statuses = [owner.client.delete(path).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert [row["receiptId"] for row in owner.sync(cursor)["transactions"]] == [None]
    assert get_error(owner.client.get(path)) == (404, "not_found", None)


@pytest.mark.parametrize(
    "path", ["/transactions/{id}", "/accounts/{accountId}", "/data", "/account"]
)
def test_receipt_is_deleted_with_its_transaction(app, owner, transaction, path):
    assert upload_receipt(owner, transaction).status_code == 200

    owner.client.delete(path.format(**transaction))

    assert count_receipts(app) == 0


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_only_the_owner_has_access(owner, other_user, client, transaction, method):
    upload_receipt(owner, transaction)
    path = get_receipt_path(transaction)

    assert other_user.client.open(path, method=method).status_code == 403
    assert client.open(path, method=method).status_code == 401


def test_refused_upload_keeps_the_stored_receipt(owner, transaction):
    upload_receipt(owner, transaction, create_photo((10, 10)))

    response = upload_receipt(owner, transaction, b"Milk 1.20")

    assert get_error(response) == (415, "image_unsupported", "file")
    assert download_receipt(owner, transaction).size == (10, 10)


def test_upload_without_a_file_names_the_field(owner, transaction):
    response = owner.client.put(get_receipt_path(transaction), data={"receiptId": generate_id()})

    assert get_error(response) == (422, "invalid_input", "file")


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [(15 * MIB, (200, None)), (15 * MIB + 1, (413, "too_large")), (16 * MIB, (413, "too_large"))],
)
def test_file_size_limit_is_15_mib(owner, transaction, byte_count, expected):
    response = upload_receipt(owner, transaction, create_photo().ljust(byte_count, b"\0"))

    assert (response.status_code, response.json.get("code")) == expected


def test_storage_limit_allows_a_replacement_but_no_addition(owner, transaction, monkeypatch):
    photo = create_photo()
    upload_receipt(owner, transaction, photo)
    stored_bytes = 2 * len(owner.client.get(get_receipt_path(transaction)).data)
    monkeypatch.setattr(service, "MAX_STORED_BYTES_PER_USER", stored_bytes)

    replacement = upload_receipt(owner, transaction, photo)
    addition = upload_receipt(owner, owner.create_transaction(owner.create_account()), photo)

    assert replacement.status_code == 200
    assert get_error(addition) == (409, "receipt_storage_full", "file")


def test_conversion_holds_no_database_connection(owner, transaction, monkeypatch):
    connection_counts = []

    def count_and_convert(file):
        connection_counts.append(db.engine.pool.checkedout())
        return convert_photo(file)

    monkeypatch.setattr(decoder_pool, "convert_photo", count_and_convert)

    upload_receipt(owner, transaction)

    assert connection_counts == [0]


def test_upload_to_a_deleted_transaction_is_refused(owner, transaction):
    owner.delete("transactions", transaction)

    assert get_error(upload_receipt(owner, transaction)) == (410, "record_deleted", None)


def test_upload_is_retryable_while_all_decoders_are_busy(owner, transaction, monkeypatch):
    monkeypatch.setattr(decoder_pool, "conversion_semaphore", Semaphore(0))
    monkeypatch.setattr(decoder_pool, "QUEUE_TIMEOUT_SECONDS", 0)

    assert get_error(upload_receipt(owner, transaction)) == (503, "unavailable", None)
