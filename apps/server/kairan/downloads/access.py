from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select

from kairan.attachments.models import Attachment
from kairan.attachments.queries import IS_AVATAR, is_unattached
from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.posts.attaching import IS_ON_READABLE_POST
from kairan.rooms.access import IS_ON_READABLE_MESSAGE
from kairan.users.access import VIEWER_ID
from kairan.users.models import User


@cache
def select_readable_attachment() -> Select[Attachment]:
    """Built on first use, because `is_unattached` needs every model to have been imported."""
    return select(Attachment).where(
        Attachment.id == bindparam("attachment_id"),
        # One clause for each kind of record that carries files.
        or_(
            IS_ON_READABLE_POST,
            IS_ON_READABLE_MESSAGE,
            IS_AVATAR.where(User.org_id == bindparam("viewer_org_id")),
            and_(Attachment.owner_id == VIEWER_ID, is_unattached()),
        ),
    )


def get_readable_attachment(user: User, attachment_id: UUID) -> Attachment:
    attachment = db.session.scalar(
        select_readable_attachment(),
        {"viewer_id": user.id, "viewer_org_id": user.org_id, "attachment_id": attachment_id},
    )
    if attachment is None:
        raise NotFoundError("This file is no longer available to you.")
    return attachment
