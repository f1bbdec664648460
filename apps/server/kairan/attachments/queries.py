from sqlalchemy import ColumnElement, Text, and_, cast, exists

from kairan.attachments.models import Attachment
from kairan.core.database import Model
from kairan.users.models import User

# The fields of `AttachmentResponse`.
ATTACHMENT_COLUMNS = (
    Attachment.id,
    Attachment.owner_id,
    Attachment.kind,
    Attachment.mime,
    Attachment.size_bytes,
    Attachment.storage_key,
    Attachment.file_name,
    Attachment.width,
    Attachment.height,
)

# `User.avatar_key` holds the id of an image that the user uploaded.
IS_AVATAR = exists().where(
    User.id == Attachment.owner_id, User.avatar_key == cast(Attachment.id, Text)
)


def is_unattached() -> ColumnElement[bool]:
    """Match the attachments that no record carries.

    The carriers are read from the schema's foreign keys, so this package need not import them.
    """
    references = [
        exists().where(foreign_key.parent == Attachment.id)
        for table in Model.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "attachments.id"
    ]
    return and_(~IS_AVATAR, *(~reference for reference in references))
