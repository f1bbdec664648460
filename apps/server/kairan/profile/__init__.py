"""A user's name, photo and status, for themselves and for their colleagues."""
