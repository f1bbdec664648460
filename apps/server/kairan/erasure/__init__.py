"""Deletion requests, and the job that erases a user's data. See docs/privacy.md."""
