"""Confirming posts and tracking who has confirmed."""
