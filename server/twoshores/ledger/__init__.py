"""The profile and the financial records of a user."""
