"""Organizations, users and their signed-in devices."""
