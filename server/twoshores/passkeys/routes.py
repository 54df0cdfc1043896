from http import HTTPStatus
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint

from twoshores.auth.guard import (
    create_protected_blueprint,
    get_client_ip,
    get_current_session,
    get_current_uid,
)
from twoshores.passkeys import models, relying_party, schemas, service

public_blueprint = APIBlueprint("passkey_sign_in", __name__)
blueprint = create_protected_blueprint("passkeys")


@blueprint.post("/passkeys/options")
@blueprint.output(schemas.PasskeyCreationOptions)
def post_creation_options() -> schemas.PasskeyCreationOptions:
    """Start adding a passkey."""
    return service.begin_registration(get_current_uid(), get_client_ip())


@blueprint.post("/passkeys")
@blueprint.input(schemas.PasskeyRegistration, arg_name="body")
@blueprint.output(schemas.Passkey)
def post_passkey(body: schemas.PasskeyRegistration) -> models.Passkey:
    """Add a passkey. The body is the credential that the authenticator created."""
    return service.register_passkey(get_current_session(), body)


@blueprint.get("/passkeys")
@blueprint.output(schemas.PasskeyList)
def get_passkeys() -> schemas.PasskeyList:
    """List the passkeys, oldest first."""
    return schemas.PasskeyList(passkeys=service.list_passkeys(get_current_uid()))


@blueprint.delete("/passkeys/<uuid:id>")
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def delete_passkey(id: UUID) -> None:
    """Remove a passkey."""
    service.delete_passkey(get_current_uid(), id)


@public_blueprint.post("/auth/passkey-options")
@public_blueprint.output(schemas.PasskeyRequestOptions)
def post_request_options() -> schemas.PasskeyRequestOptions:
    """Start signing in with a passkey. POST /auth/verify takes the assertion."""
    return service.begin_sign_in(get_client_ip())


@public_blueprint.get("/.well-known/apple-app-site-association")
@public_blueprint.doc(hide=True)
def get_apple_association() -> dict[str, Any]:
    return relying_party.build_apple_association()


@public_blueprint.get("/.well-known/assetlinks.json")
@public_blueprint.doc(hide=True)
def get_android_asset_links() -> list[dict[str, Any]]:
    return relying_party.build_android_asset_links()
