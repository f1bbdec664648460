"""Posts and the feed."""
