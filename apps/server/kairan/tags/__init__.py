"""Listing, editing and deletion of tags. `kairan.posts` owns the tables and creates tags."""
