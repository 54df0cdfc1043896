from typing import Literal
from uuid import UUID

from apiflask.fields import UploadFile

from twoshores.schemas import ApiSchema

ReceiptSize = Literal["full", "thumbnail"]


class ReceiptInput(ApiSchema):
    file: UploadFile
    """A JPEG, PNG, WebP or HEIC image of at most 15 MiB and 60 megapixels."""
    receipt_id: UUID | None = None
    """Becomes the transaction's `receiptId`. A repeated id changes nothing."""


class ReceiptQuery(ApiSchema):
    size: ReceiptSize = "full"
