"""Downloads of attachments, behind the access check of the records that carry them."""
