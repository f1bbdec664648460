"""The comments under a post."""
