"""JSON parsing and serialization."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Raise ValueError for excessive nesting too, which Flask turns into a 400 error."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("JSON is nested too deeply") from None


def render_page(page: BaseModel) -> Response:
    """Serialize in one pass. APIFlask would first convert thousands of rows to dicts."""
    return Response(page.model_dump_json(by_alias=True), mimetype=JsonProvider.mimetype)
