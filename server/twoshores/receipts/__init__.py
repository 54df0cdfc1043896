"""One photo for each transaction."""
