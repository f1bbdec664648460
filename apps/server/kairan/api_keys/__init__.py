"""The write-only keys with which the companion tools deliver."""
