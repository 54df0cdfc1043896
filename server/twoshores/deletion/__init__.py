"""Deleting all data, or the whole user."""
