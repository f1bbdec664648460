"""Creation, renaming and archiving of stores and free groups."""
