"""Creation and delivery of notices."""
