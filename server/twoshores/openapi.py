"""Additions to the generated OpenAPI document."""

from typing import Any

from twoshores.errors import ErrorBody

SCHEMA_REFERENCE = "#/components/schemas/{model}"


def document_errors(spec: Any) -> Any:
    """Declare ErrorBody as the default response of every operation in `spec`."""
    error_schema = ErrorBody.model_json_schema(ref_template=SCHEMA_REFERENCE)
    spec["components"]["schemas"] |= {**error_schema.pop("$defs"), "ErrorBody": error_schema}
    content = {"application/json": {"schema": {"$ref": SCHEMA_REFERENCE.format(model="ErrorBody")}}}
    for operations in spec["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"description": "Error", "content": content}
    return spec
