"""Change stamping and incremental download."""
