"""Renaming, recoloring and deletion of tags."""
