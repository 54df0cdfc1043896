import pytest

from tests.passkeys.authenticator import fetch_request_options, sign_in

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["FF"] * 32)


@pytest.mark.parametrize(
    ("settings", "origin"),
    [
        ({}, "http://localhost:5050"),
        ({"passkey_extra_origins": "http://localhost:80"}, "http://localhost"),
        (
            {"passkey_extra_origins": "http://localhost:8081/, http://localhost:8082"},
            "http://localhost:8081",
        ),
        ({"passkey_android_fingerprints": FINGERPRINT}, f"android:apk-key-hash:{'_' * 42}8"),
    ],
)
def test_configured_origin_signs_in(
    client, authenticator, passkey, override_settings, settings, origin
):
    override_settings(**settings)
    authenticator.origin = origin

    assert sign_in(client, authenticator).status_code == 200


def test_rp_id_is_the_host_of_the_public_url(client, override_settings):
    override_settings(public_url="https://Money.example.com:8443/api")

    assert fetch_request_options(client)["rpId"] == "money.example.com"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_file_is_missing_without_its_settings(client, path):
    assert client.get(path).status_code == 404


def test_apple_association_names_the_app(client, override_settings):
    override_settings(passkey_ios_app_id="TEAM123456.com.example.app")

    assert client.get(APPLE_PATH).json == {
        "webcredentials": {"apps": ["TEAM123456.com.example.app"]}
    }


def test_asset_links_name_the_app_and_its_certificate(client, override_settings):
    override_settings(
        passkey_android_package="com.example.app", passkey_android_fingerprints=FINGERPRINT.lower()
    )

    (statement,) = client.get(ANDROID_PATH).json

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }
