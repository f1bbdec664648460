"""Invite codes, which place a new user in an organization and a store."""
