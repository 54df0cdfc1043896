"""Additions to the generated OpenAPI document."""

from typing import Any

from apiflask import APIFlask

from twoshores.auth.guard import ProtectedBlueprint
from twoshores.errors import ErrorBody

SCHEMA_REFERENCE = "#/components/schemas/{model}"


def complete_document(app: APIFlask, spec: Any) -> Any:
    document_errors(spec)
    document_security(app, spec)
    return spec


def document_security(app: APIFlask, spec: Any) -> None:
    """APIFlask declares the token only for the first blueprint that requires it."""
    protected_tags = {
        name.title()
        for name, blueprint in app.blueprints.items()
        if isinstance(blueprint, ProtectedBlueprint)
    }
    for operation in list_operations(spec):
        if protected_tags.intersection(operation["tags"]):
            operation["security"] = [{"BearerAuth": []}]


def document_errors(spec: Any) -> None:
    """Declare ErrorBody as the default response of every operation in `spec`."""
    error_schema = ErrorBody.model_json_schema(ref_template=SCHEMA_REFERENCE)
    spec["components"]["schemas"] |= {**error_schema.pop("$defs"), "ErrorBody": error_schema}
    content = {"application/json": {"schema": {"$ref": SCHEMA_REFERENCE.format(model="ErrorBody")}}}
    for operation in list_operations(spec):
        operation["responses"]["default"] = {"description": "Error", "content": content}


def list_operations(spec: Any) -> list[dict[str, Any]]:
    return [operation for methods in spec["paths"].values() for operation in methods.values()]
