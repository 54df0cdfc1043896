from dev.write_openapi import OPENAPI_PATH, build_openapi_document


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == build_openapi_document(), "Run: npm run generate:api"
