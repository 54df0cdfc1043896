"""Family links, and the read-only view of shared accounts."""
