"""Roles, transfers and deactivation of an organization's members."""
