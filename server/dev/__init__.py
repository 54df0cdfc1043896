"""Development entry point and stand-ins. A production deployment omits this package."""
