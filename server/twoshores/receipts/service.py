"""Storing, reading and deleting the receipt of a transaction."""

from http import HTTPStatus
from os import SEEK_END
from typing import IO
from uuid import UUID, uuid5

from sqlalchemy import delete, func, select

from twoshores.auth.ownership import find_owned_row
from twoshores.errors import ApiError, ConflictError, ErrorCode, NotFoundError
from twoshores.extensions import db
from twoshores.ledger.models import Transaction
from twoshores.ledger.service import get_record
from twoshores.receipts.decoder_pool import run_conversion
from twoshores.receipts.images import ReceiptFiles
from twoshores.receipts.models import Receipt
from twoshores.receipts.schemas import ReceiptSize
from twoshores.sync.changes import begin_changes

MAX_FILE_BYTES = 15 * 1024**2
MAX_STORED_BYTES_PER_USER = 1024**3


def authorize_upload(owner_uid: UUID, transaction_id: UUID) -> None:
    """Check the transaction, and release the connection for the slow upload and conversion."""
    get_record(owner_uid, Transaction, transaction_id)
    db.session.close()


def save_receipt(
    owner_uid: UUID, transaction_id: UUID, receipt_id: UUID, file: IO[bytes]
) -> Transaction:
    if file.seek(0, SEEK_END) > MAX_FILE_BYTES:
        message = f"file is larger than {MAX_FILE_BYTES} bytes"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorCode.TOO_LARGE, message, "file")
    files = run_conversion(file)

    # A late repeat must not undo a replacement or a deletion, so the request itself is recorded.
    changes = begin_changes(owner_uid, uuid5(transaction_id, str(receipt_id)))
    transaction = get_record(owner_uid, Transaction, transaction_id)
    if changes.is_repeat:
        return transaction

    delete_files(transaction)
    require_free_storage(owner_uid, files)
    db.session.add(
        Receipt(
            owner_uid=owner_uid,
            transaction_id=transaction_id,
            image=files.image,
            thumbnail=files.thumbnail,
        )
    )
    transaction.receipt_id = receipt_id
    changes.save(transaction)
    changes.commit(transaction_id)
    return transaction


def read_receipt(owner_uid: UUID, transaction_id: UUID, size: ReceiptSize) -> bytes:
    get_record(owner_uid, Transaction, transaction_id)
    column = Receipt.thumbnail if size == "thumbnail" else Receipt.image
    content = db.session.scalar(
        select(column).filter_by(owner_uid=owner_uid, transaction_id=transaction_id)
    )
    if content is None:
        raise NotFoundError(f"Transaction {transaction_id} has no receipt")
    return content


def delete_receipt(owner_uid: UUID, transaction_id: UUID) -> None:
    """Deleting a missing receipt succeeds."""
    changes = begin_changes(owner_uid)
    transaction = find_owned_row(owner_uid, Transaction, transaction_id)
    if transaction is None or transaction.receipt_id is None:
        return
    delete_files(transaction)
    transaction.receipt_id = None
    changes.save(transaction)
    changes.commit()


def delete_files(transaction: Transaction) -> None:
    db.session.execute(
        delete(Receipt).filter_by(owner_uid=transaction.owner_uid, transaction_id=transaction.id)
    )


def require_free_storage(owner_uid: UUID, files: ReceiptFiles) -> None:
    # octet_length reads the size of a stored value without fetching it.
    receipt_bytes = func.octet_length(Receipt.image) + func.octet_length(Receipt.thumbnail)
    stored_bytes = db.session.scalar(
        select(func.sum(receipt_bytes)).where(Receipt.owner_uid == owner_uid)
    )
    if (stored_bytes or 0) + len(files.image) + len(files.thumbnail) > MAX_STORED_BYTES_PER_USER:
        message = f"The user's receipts would exceed {MAX_STORED_BYTES_PER_USER} bytes"
        raise ConflictError(ErrorCode.RECEIPT_STORAGE_FULL, message, "file")
