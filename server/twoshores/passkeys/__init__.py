"""Registering passkeys and signing in with them."""
