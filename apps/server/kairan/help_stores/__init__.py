"""Temporary memberships of a store other than the home store."""
