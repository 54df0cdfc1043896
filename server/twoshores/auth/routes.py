from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from twoshores.auth import email_codes, schemas, sessions
from twoshores.auth.guard import (
    create_protected_blueprint,
    get_client_ip,
    get_current_session,
    get_current_uid,
)
from twoshores.auth.sign_in import sign_in

public_blueprint = APIBlueprint("auth", __name__)
blueprint = create_protected_blueprint("sessions")


@public_blueprint.post("/auth/email-code")
@public_blueprint.input(schemas.EmailCodeInput, arg_name="body")
@public_blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def post_email_code(body: schemas.EmailCodeInput) -> None:
    """E-mail a sign-in code. The reply is the same whether or not the address is known."""
    email_codes.send_code(body.email, get_client_ip())


@public_blueprint.post("/auth/verify")
@public_blueprint.input(schemas.VerifyInput, arg_name="body")
@public_blueprint.output(schemas.SignInResult)
def post_verification(body: schemas.VerifyInput) -> schemas.SignInResult:
    """Exchange a sign-in code or a passkey assertion for a session token."""
    return sign_in(body)


@blueprint.get("/sessions")
@blueprint.output(schemas.SessionList)
def get_sessions() -> schemas.SessionList:
    """List the signed-in devices, most recently active first."""
    return schemas.SessionList(sessions=sessions.list_sessions(get_current_session()))


@blueprint.delete("/sessions/current")
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def delete_current_session() -> None:
    """Sign this device out."""
    sessions.end_session(get_current_uid(), get_current_session().id)


@blueprint.delete("/sessions/<uuid:id>")
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def delete_session(id: UUID) -> None:
    """Sign a device out."""
    sessions.end_session(get_current_uid(), id)
