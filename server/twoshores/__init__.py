"""The Two Shores API server."""

from twoshores.app import create_app

__all__ = ["create_app"]
