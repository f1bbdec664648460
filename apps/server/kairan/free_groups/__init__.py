"""The members of free groups, which are not tied to a store."""
