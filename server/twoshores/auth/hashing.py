"""Keyed hashes of values that are too short to be protected by a plain hash."""

import hmac

from twoshores.config import get_settings


def compute_keyed_hash(*parts: str) -> str:
    message = "\0".join(parts).encode()
    return hmac.new(get_settings().secret_key.encode(), message, "sha256").hexdigest()
