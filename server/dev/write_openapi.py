"""Writes openapi.json from the routes: python -m dev.write_openapi"""

import json
from pathlib import Path

from dev.settings import build_settings
from twoshores import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi_document() -> str:
    # Generating the document opens no database connection.
    app = create_app(build_settings("postgresql://localhost/unused"))
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(build_openapi_document())
