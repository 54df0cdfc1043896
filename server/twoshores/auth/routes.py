from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from twoshores.auth import email_codes, schemas, sessions
from twoshores.auth.guard import create_protected_blueprint, get_current_session, get_current_uid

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
    """Exchange a sign-in code for a session token."""
    uid = email_codes.redeem_code(body.email, body.code)
    token = sessions.create_session(uid, body.device_name, body.app_name)
    return schemas.SignInResult(token=token, uid=uid)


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


def get_client_ip() -> str:
    # A request that arrives on a Unix socket has no address.
    return request.remote_addr or ""
