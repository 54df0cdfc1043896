"""The module in which the `flask` command looks for the application factory."""

from twoshores import create_app

__all__ = ["create_app"]
