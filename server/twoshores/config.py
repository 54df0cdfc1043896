"""Settings, read from environment variables."""

from typing import Annotated, Any

from flask import current_app
from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, ValidationError
from pydantic_core import from_json
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from twoshores.database_url import parse_database_url, validate_database_url

MAX_JSON_BODY_BYTES = 64 * 1024


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparated = BeforeValidator(split_list)
Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$")]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)] = Field(repr=False)
    secret_key: str = Field(min_length=32, repr=False)
    public_url: HttpUrl
    trusted_proxy_count: int = Field(default=0, ge=0)

    mail_server: str
    mail_port: int = Field(ge=1, le=65535)
    mail_use_tls: bool = True
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)

    rates_feed_url: HttpUrl = HttpUrl(
        "https://tassidicambio.bancaditalia.it/terzevalute-wf-web/rest/v1.0/dailyRates"
    )
    socketio_message_queue: str | None = Field(default=None, repr=False)

    passkey_ios_app_id: str | None = None
    """The team id and the bundle id, joined by a dot."""
    passkey_android_package: str | None = None
    passkey_android_fingerprints: Annotated[list[Fingerprint], NoDecode, CommaSeparated] = []
    """The SHA-256 fingerprints of the signing certificates, as keytool prints them."""
    passkey_extra_origins: Annotated[list[HttpUrl], NoDecode, CommaSeparated] = []
    """Web origins on which passkeys may be used, besides that of `public_url`."""


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}") from None


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings


def build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SETTINGS": settings,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": 10,
            "max_overflow": 0,
            "pool_timeout": 10,
            # The most recently used connection has the most statements prepared.
            "pool_use_lifo": True,
            # A sync page arrives as JSON, which this parses faster than json.loads.
            "json_deserializer": from_json,
            # Keeps amounts and notes out of logged exceptions.
            "hide_parameters": True,
        },
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 3,
        # A smaller body fits in one packet anyway.
        "COMPRESS_MIN_SIZE": 1400,
        "OPENAPI_VERSION": "3.1.0",
        # document_errors adds the one error shape to every operation instead.
        "AUTO_404_RESPONSE": False,
        "AUTO_AUTH_ERROR_RESPONSE": False,
        "AUTO_VALIDATION_ERROR_RESPONSE": False,
    }
