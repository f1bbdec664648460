"""The endpoints to which the companion tools deliver. See docs/integrations.md."""
