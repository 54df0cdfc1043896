"""The one check that an id in a request names a row of the caller."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from twoshores.auth.models import OwnedByUser
from twoshores.errors import ForbiddenError
from twoshores.extensions import db

OwnedT = TypeVar("OwnedT", bound=OwnedByUser)


def find_owned_row(owner_uid: UUID, model: type[OwnedT], row_id: UUID) -> OwnedT | None:
    """Return the row or None. Raises a 403 error if it belongs to another user."""
    # Mypy cannot tell that a class is hashable.
    query = build_id_query(model)  # type: ignore[arg-type]
    row: OwnedT | None = db.session.scalar(query, {"id": row_id})
    if row is not None and row.owner_uid != owner_uid:
        raise ForbiddenError(f"{model.__name__} {row_id} belongs to another user")
    return row


@cache
def build_id_query(model: type[OwnedByUser]) -> Select[Any]:
    """Session.get would build its query on each call."""
    return select(model).filter_by(id=bindparam("id"))
