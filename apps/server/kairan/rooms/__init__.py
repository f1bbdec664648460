"""Talk rooms, their members and their messages."""
