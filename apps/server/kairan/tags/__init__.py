"""A group's tag list. `kairan.posts` owns the tables and creates tags."""
