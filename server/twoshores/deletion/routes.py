from http import HTTPStatus

from twoshores.auth.guard import create_protected_blueprint, get_current_uid
from twoshores.deletion import service

blueprint = create_protected_blueprint("deletion")


@blueprint.delete("/data")
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def delete_data() -> None:
    """Delete every record. The login, sessions, currencies, PIN and family links stay."""
    service.delete_data(get_current_uid())


@blueprint.delete("/account")
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def delete_account() -> None:
    """Delete the login and everything that belongs to it."""
    service.delete_user(get_current_uid())
