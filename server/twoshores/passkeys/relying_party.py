"""The domain to which passkeys are bound, and the apps and origins that may use them."""

from typing import Any

from pydantic import HttpUrl
from webauthn.helpers import bytes_to_base64url

from twoshores.config import get_settings
from twoshores.errors import NotFoundError

RP_NAME = "Two Shores"
ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]


def get_rp_id() -> str:
    return str(get_settings().public_url.host)


def get_allowed_origins() -> list[str]:
    settings = get_settings()
    ios_origin = f"https://{get_rp_id()}"
    return [
        ios_origin,
        *map(build_android_origin, settings.passkey_android_fingerprints),
        *map(build_web_origin, [settings.public_url, *settings.passkey_extra_origins]),
    ]


def build_android_origin(fingerprint: str) -> str:
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{bytes_to_base64url(digest)}"


def build_web_origin(url: HttpUrl) -> str:
    # HttpUrl omits a default port, as browsers do.
    return str(HttpUrl(f"{url.scheme}://{url.host}:{url.port}")).removesuffix("/")


def build_apple_association() -> dict[str, Any]:
    app_id = get_settings().passkey_ios_app_id
    if app_id is None:
        raise NotFoundError("PASSKEY_IOS_APP_ID is not set")
    return {"webcredentials": {"apps": [app_id]}}


def build_android_asset_links() -> list[dict[str, Any]]:
    settings = get_settings()
    if settings.passkey_android_package is None or not settings.passkey_android_fingerprints:
        raise NotFoundError("PASSKEY_ANDROID_PACKAGE or PASSKEY_ANDROID_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.passkey_android_package,
        "sha256_cert_fingerprints": list(map(str.upper, settings.passkey_android_fingerprints)),
    }
    return [{"relation": ANDROID_RELATIONS, "target": target}]
