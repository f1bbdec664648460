"""Search among the people of an organization."""
