"""These tests walk the URL map, so they cover every route that is added later."""

import re

import pytest

from dev.settings import build_settings
from tests.api_user import generate_id, get_error
from tests.resources import create_resources, get_resource
from twoshores import create_app
from twoshores.extensions import Base, db

PUBLIC_ROUTES = {
    ("GET", "/.well-known/apple-app-site-association"),
    ("GET", "/.well-known/assetlinks.json"),
    ("GET", "/health"),
    ("GET", "/openapi.json"),
    ("POST", "/auth/email-code"),
    ("POST", "/auth/passkey-options"),
    ("POST", "/auth/verify"),
}
PATH_PARAMETER = re.compile(r"<(?:\w+:)?(\w+)>")
ROUTES = {
    (method, PATH_PARAMETER.sub(r"{\1}", rule.rule))
    for rule in create_app(build_settings("postgresql:///unused")).url_map.iter_rules()
    for method in rule.methods - {"HEAD", "OPTIONS"}
}
PROTECTED_ROUTES = sorted(ROUTES - PUBLIC_ROUTES)


def build_url(path, resource_id):
    return re.sub(r"\{\w+\}", resource_id, path)


def read_rows(app, user):
    with app.app_context():
        return {
            table.name: set(db.session.execute(table.select().filter_by(owner_uid=user.uid)))
            for table in Base.metadata.sorted_tables
            if "owner_uid" in table.columns
        }


def test_every_public_route_exists():
    assert PUBLIC_ROUTES <= ROUTES


@pytest.mark.parametrize("token_state", ["missing", "forged", "revoked"])
def test_every_other_route_requires_a_session(client, owner, token_state):
    unsigned_part = owner.token.rpartition(".")[0]
    token = {"missing": None, "forged": f"{unsigned_part}.{'A' * 43}", "revoked": owner.token}
    if token_state == "revoked":
        owner.client.delete("/sessions/current")
    headers = {"Authorization": f"Bearer {token[token_state]}"} if token[token_state] else {}

    statuses = {
        (method, path): client.open(
            build_url(path, generate_id()), method=method, headers=headers
        ).status_code
        for method, path in PROTECTED_ROUTES
    }

    assert statuses == dict.fromkeys(PROTECTED_ROUTES, 401)


def test_openapi_document_declares_the_token_for_the_same_routes(migrated_app):
    declared_routes = [
        (method.upper(), path)
        for path, operations in migrated_app.spec["paths"].items()
        for method, operation in operations.items()
        if operation.get("security")
    ]

    assert sorted(declared_routes) == PROTECTED_ROUTES


@pytest.mark.usefixtures("mailbox")
@pytest.mark.parametrize(("method", "path"), [r for r in PROTECTED_ROUTES if "{" in r[1]])
def test_id_of_another_user_is_forbidden(app, owner, other_user, method, path):
    resource = get_resource(create_resources(app, owner, "invitee@example.com"), path)
    # This body is valid for the caller, so that only the id can be the reason for a refusal.
    body = get_resource(create_resources(app, other_user, "invitee@example.com"), path)
    rows = read_rows(app, owner)

    response = other_user.client.open(
        build_url(path, resource["id"]), method=method, json=body | {"clientRequestId": None}
    )

    assert get_error(response) == (403, "forbidden", None)
    assert read_rows(app, owner) == rows


def test_transaction_id_of_another_user_in_the_body_is_forbidden(owner, other_user):
    transaction = owner.create_transaction(owner.create_account())

    response = other_user.post_transaction(other_user.create_account(), id=transaction["id"])

    assert get_error(response) == (403, "forbidden", None)
