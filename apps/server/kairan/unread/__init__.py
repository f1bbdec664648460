"""The counts behind the badges of each group."""
