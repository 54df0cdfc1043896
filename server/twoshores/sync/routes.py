from flask import Response

from twoshores.auth.guard import create_protected_blueprint, get_current_uid
from twoshores.json_provider import render_page
from twoshores.sync.schemas import SyncPage, SyncQuery
from twoshores.sync.service import read_page

blueprint = create_protected_blueprint("sync")


@blueprint.get("/sync")
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncPage)
def get_changes(query: SyncQuery) -> Response:
    """Download the changes after a cursor.

    `since` is the `nextCursor` of the previous page. Omit it for the first download.
    """
    return render_page(read_page(get_current_uid(), query.since))
