"""A user's list of notices, each with the source that it points to."""
