from uuid import UUID

from sqlalchemy import select

from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.groups.access import (
    get_administered_group,
    require_unarchived,
    select_visible_group_ids,
)
from kairan.posts.models import Tag
from kairan.users.models import User


def get_writable_tag(user: User, tag_id: UUID) -> Tag:
    tag = db.session.scalar(
        select(Tag)
        .where(Tag.id == tag_id, Tag.group_id.in_(select_visible_group_ids(user)))
        .with_for_update()
    )
    if tag is None:
        raise NotFoundError("This tag no longer exists.")
    require_unarchived(get_administered_group(user, tag.group_id))
    return tag
