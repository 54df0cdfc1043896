"""Generated valid and invalid requests for every operation of the OpenAPI document."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.write_openapi import OPENAPI_PATH
from tests.api_user import require_success
from tests.resources import create_resources, get_resource

EXAMPLE_COUNT = 15
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
OPERATIONS = [
    (method.upper(), path)
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method in operations
]
# The first segment of the URL path of each reference's target.
REFERENCE_PATHS = {
    "accountId": "accounts",
    "categoryId": "categories",
    "lastCategoryId": "categories",
    "loanId": "loans",
    "ownerUid": "shared",
    "parentId": "categories",
    "payeeId": "payees",
    "recurringId": "recurring-rules",
}


@pytest.fixture(scope="module")
def schema(migrated_app):
    return schemathesis.openapi.from_wsgi("/openapi.json", migrated_app)


@pytest.fixture
def resources(app, owner, other_user, mailbox):
    """The resources of `owner`, who also views the shared account of `other_user`."""
    other_user.create_transaction(other_user.create_account(shared=True), payeeName="Kiosk")
    link = other_user.client.post("/family/invite", json={"email": owner.email}).json
    require_success(owner.client.post(f"/family/{link['id']}/accept"))
    return create_resources(app, owner, "invitee@example.com")


@pytest.fixture
def existing_values(owner, resources):
    """Values of fields for which a random one would almost always be refused."""
    ids = {field: resources[path]["id"] for field, path in REFERENCE_PATHS.items()}
    euros = dict.fromkeys(["currency", "hostCurrency", "base"], "EUR")
    rupees = dict.fromkeys(["homeCurrency", "quote"], "INR")
    return ids | euros | rupees | {"toAccountId": owner.create_account(currency="INR")["id"]}


def replace_values(node, values):
    if not isinstance(node, dict):
        return node
    return {
        key: values.get(key, value) if isinstance(value, str) else replace_values(value, values)
        for key, value in node.items()
    }


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_replies_match_the_schema_and_are_no_server_errors(
    schema, owner, other_user, resources, existing_values, method, path
):
    operation = schema[path][method]
    # The WSGI transport of Schemathesis does not decompress a response.
    headers = {"Authorization": f"Bearer {owner.token}", "Accept-Encoding": "identity"}
    path_ids = resources | {"shared": {"id": other_user.uid}}
    has_input = bool(list(operation.body) or list(operation.query))
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]

    # Shrinking replays requests, which gives other results on a database that they have changed.
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of([operation.as_strategy(mode) for mode in modes]), st.integers(0, 3))
    def send_request(case, variant):
        # One request in four keeps its random ids.
        if variant < 3:
            case.body = replace_values(case.body, existing_values)
            case.query = replace_values(dict(case.query), existing_values)
            for name in list(case.path_parameters):
                case.path_parameters[name] = get_resource(path_ids, path)["id"]
        case.call_and_validate(headers=headers, checks=CHECKS)

    send_request()

    # A stored value that the sync schema refuses would block every later download.
    schema["/sync"]["GET"].Case().call_and_validate(headers=headers, checks=CHECKS)
