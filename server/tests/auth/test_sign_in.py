import pytest

from tests.api_user import get_error


@pytest.mark.parametrize("field", ["email", "code", "deviceName", "appName"])
def test_missing_field_is_named(client, field):
    body = {"email": "a@example.com", "code": "123456", "deviceName": "Phone", "appName": "App"}
    del body[field]

    assert get_error(client.post("/auth/verify", json=body)) == (422, "invalid_input", field)
