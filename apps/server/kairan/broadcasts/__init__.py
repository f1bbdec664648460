"""Sending one post to many stores, and tracking it. `kairan.posts` edits and deletes the copies."""
