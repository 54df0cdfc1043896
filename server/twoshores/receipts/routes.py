from http import HTTPStatus
from uuid import UUID, uuid4

from apiflask import FileSchema
from flask import Response, request

from twoshores.auth.guard import create_protected_blueprint, get_current_uid
from twoshores.config import MAX_JSON_BODY_BYTES
from twoshores.ledger import models, schemas
from twoshores.receipts import service
from twoshores.receipts.schemas import ReceiptInput, ReceiptQuery

blueprint = create_protected_blueprint("receipts")

RECEIPT_PATH = "/transactions/<uuid:id>/receipt"
# The margin holds the multipart headers and the other form fields.
MAX_UPLOAD_BODY_BYTES = service.MAX_FILE_BYTES + MAX_JSON_BODY_BYTES


@blueprint.before_request
def prepare_upload() -> None:
    """Run before the input decorator reads the body."""
    if request.method == "PUT" and request.view_args:
        request.max_content_length = MAX_UPLOAD_BODY_BYTES
        service.authorize_upload(get_current_uid(), request.view_args["id"])


@blueprint.put(RECEIPT_PATH)
@blueprint.input(ReceiptInput, location="files", arg_name="body")
@blueprint.output(schemas.Transaction)
def put_receipt(id: UUID, body: ReceiptInput) -> models.Transaction:
    """Attach a photo to a transaction, or replace its photo."""
    return service.save_receipt(get_current_uid(), id, body.receipt_id or uuid4(), body.file.stream)


@blueprint.get(RECEIPT_PATH)
@blueprint.input(ReceiptQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_receipt(id: UUID, query: ReceiptQuery) -> Response:
    """Download the photo of a transaction."""
    return Response(service.read_receipt(get_current_uid(), id, query.size), mimetype="image/jpeg")


@blueprint.delete(RECEIPT_PATH)
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def remove_receipt(id: UUID) -> None:
    """Delete the photo of a transaction."""
    service.delete_receipt(get_current_uid(), id)
