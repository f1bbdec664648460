"""One resolver for each kind of record that a notice can point to.

A resolver takes the viewer and the `ref_ids` of a page, and returns by id those of its own kind
that the viewer can read. It executes one statement.
"""
