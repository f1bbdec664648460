from sqlalchemy import func, select

from kairan.core.database import db
from kairan.groups.models import Group
from kairan.posts.models import PostTag, Tag
from kairan.tags.schemas import TagResponse

POST_COUNT = select(func.count()).where(PostTag.tag_id == Tag.id).label("post_count")


def list_tags(group: Group) -> list[TagResponse]:
    rows = db.session.execute(
        select(Tag.id, Tag.group_id, Tag.name, Tag.color, POST_COUNT)
        .where(Tag.group_id == group.id)
        .order_by(POST_COUNT.desc(), Tag.folded_name)
    )
    return [TagResponse.model_validate(row._asdict()) for row in rows]
