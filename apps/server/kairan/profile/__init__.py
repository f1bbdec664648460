"""The signed-in user's own record."""
