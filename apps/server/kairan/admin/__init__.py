"""The summary that the Admin menu shows."""
