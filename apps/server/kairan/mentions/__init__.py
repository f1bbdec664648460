"""Mentions of people in the text of a post, comment or message."""
