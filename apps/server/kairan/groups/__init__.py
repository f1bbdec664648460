"""Stores, free groups, the HQ group and their memberships."""
