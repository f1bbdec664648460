"""Following up with the members who have not confirmed a post."""
