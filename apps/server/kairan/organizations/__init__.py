"""Creation of an organization from the command line."""
