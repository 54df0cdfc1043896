from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from flask import Response

from twoshores.auth.guard import create_protected_blueprint, get_current_uid
from twoshores.ledger import models, schemas
from twoshores.ledger.profile import save_profile
from twoshores.ledger.record_type import RecordType
from twoshores.ledger.records import RECORD_TYPES
from twoshores.ledger.records.transactions import TRANSACTIONS
from twoshores.ledger.service import delete_record, save_record
from twoshores.sync.models import Record

blueprint = create_protected_blueprint("ledger")

REPEAT_RESPONSES = {204: "A repeated request whose record has been deleted since"}


@blueprint.put("/profile")
@blueprint.input(schemas.ProfileInput, arg_name="body")
@blueprint.output(schemas.Profile)
def put_profile(body: schemas.ProfileInput) -> models.Profile:
    """Create the profile, or change its currencies."""
    return save_profile(get_current_uid(), body)


@blueprint.post("/transactions")
@blueprint.input(schemas.NewTransactionInput, arg_name="body")
@blueprint.output(schemas.Transaction)
@blueprint.doc(responses=REPEAT_RESPONSES)
def post_transaction(body: schemas.NewTransactionInput) -> Record | Response:
    """Create a transaction."""
    return render_record(save_record(get_current_uid(), TRANSACTIONS, body.id or uuid4(), body))


def register_record_routes(record_type: RecordType[Any]) -> None:
    path = f"/{record_type.path}/<uuid:id>"
    type_name = record_type.model.type_name

    @blueprint.put(path, endpoint=f"put_{type_name}")
    @blueprint.input(record_type.input_schema, arg_name="body")
    @blueprint.output(record_type.output_schema)
    @blueprint.doc(responses=REPEAT_RESPONSES)
    def put_record(id: UUID, body: schemas.RecordWrite) -> Record | Response:
        """Create or replace a record."""
        return render_record(save_record(get_current_uid(), record_type, id, body))

    @blueprint.patch(path, endpoint=f"patch_{type_name}")
    @blueprint.input(schemas.create_patch_schema(record_type.input_schema), arg_name="body")
    @blueprint.output(record_type.output_schema)
    @blueprint.doc(responses=REPEAT_RESPONSES)
    def patch_record(id: UUID, body: schemas.RecordWrite) -> Record | Response:
        """Change the given fields of a record."""
        return render_record(save_record(get_current_uid(), record_type, id, body, is_partial=True))

    @blueprint.delete(path, endpoint=f"delete_{type_name}")
    @blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
    def remove_record(id: UUID) -> None:
        """Delete a record."""
        delete_record(get_current_uid(), record_type, id)


def render_record(record: Record | None) -> Record | Response:
    return record or Response(status=HTTPStatus.NO_CONTENT)


for record_type in RECORD_TYPES:
    register_record_routes(record_type)
