"""The endpoint that load balancers and the app's reachability check poll."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from twoshores.extensions import db
from twoshores.schemas import ApiSchema

blueprint = APIBlueprint("health", __name__)


class Health(ApiSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Check the database connection."""
    db.session.execute(select(1))
    return Health(status="ok")
