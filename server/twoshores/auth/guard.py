"""Authentication of HTTP requests."""

from typing import cast
from uuid import UUID

from apiflask import APIBlueprint, HTTPTokenAuth
from flask import request

from twoshores.auth.sessions import ActiveSession, authenticate_token

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_token)


class ProtectedBlueprint(APIBlueprint):
    """Marks the operations for which the OpenAPI document declares the token."""


def create_protected_blueprint(name: str) -> APIBlueprint:
    """Return a blueprint whose routes all require a session."""
    blueprint = ProtectedBlueprint(name, __name__)

    @blueprint.before_request
    @blueprint.auth_required(token_auth)
    def require_session() -> None:
        """Run token_auth before each route of the blueprint."""

    return blueprint


def get_current_session() -> ActiveSession:
    return cast(ActiveSession, token_auth.current_user)


def get_current_uid() -> UUID:
    return get_current_session().owner_uid


def get_client_ip() -> str:
    # A request that arrives on a Unix socket has no address.
    return request.remote_addr or ""
