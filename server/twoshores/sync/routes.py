from twoshores.auth.guard import create_protected_blueprint, get_current_uid
from twoshores.sync.schemas import SyncPage, SyncQuery
from twoshores.sync.service import read_page

blueprint = create_protected_blueprint("sync")


@blueprint.get("/sync")
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncPage)
def get_changes(query: SyncQuery) -> SyncPage:
    """Download the changes after a cursor.

    `since` is the `nextCursor` of the previous page. Omit it for the first download.
    """
    return read_page(get_current_uid(), query.since)
