"""Settings for development and tests."""

from typing import Any

from twoshores.config import Settings


def build_settings(database_url: str, **overrides: Any) -> Settings:
    """Return settings in which every address is on the loopback interface."""
    defaults = {
        "database_url": database_url,
        "secret_key": "development-only-secret-key-0123456789",
        "public_url": "http://localhost:5050",
        "mail_server": "127.0.0.1",
        "mail_port": 1025,
        "mail_use_tls": False,
        "mail_default_sender": "Two Shores <hello@example.com>",
        "rates_feed_url": "http://127.0.0.1:5051/rates",
    }
    return Settings.model_validate(defaults | overrides)
