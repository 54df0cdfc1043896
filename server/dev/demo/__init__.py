"""Demo data: two years in the life of an expat who earns in EUR and has family in India."""
