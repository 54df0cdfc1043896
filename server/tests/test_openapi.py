from dev.write_openapi import OPENAPI_PATH, build_openapi_document


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == build_openapi_document(), "Run: npm run generate:api"


def find_objects(node):
    """Yield every JSON object in `node`, at any depth."""
    if isinstance(node, dict):
        yield node
        node = list(node.values())
    if isinstance(node, list):
        for child in node:
            yield from find_objects(child)


def test_no_schema_is_a_bare_object(migrated_app):
    bare_schemas = [
        node
        for node in find_objects(migrated_app.spec)
        if node.get("type") == "object"
        and not node.get("properties")
        and not isinstance(node.get("additionalProperties"), dict)
    ]

    assert bare_schemas == []


def test_every_reference_resolves(migrated_app):
    spec = migrated_app.spec
    references = {node["$ref"] for node in find_objects(spec) if "$ref" in node}

    assert references <= {f"#/components/schemas/{name}" for name in spec["components"]["schemas"]}
