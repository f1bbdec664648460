from sqlalchemy.exc import IntegrityError

from kairan.core.database import db
from kairan.core.errors import InvalidFieldError
from kairan.core.text import fold_text
from kairan.groups.service import publish_group_change
from kairan.posts.models import Tag
from kairan.tags.schemas import UpdateTagRequest


def update_tag(tag: Tag, request: UpdateTagRequest) -> None:
    tag.name = request.name or tag.name
    tag.folded_name = fold_text(tag.name)
    tag.color = request.color or tag.color
    try:
        db.session.commit()
    except IntegrityError:
        raise InvalidFieldError("name", "This group already has a tag with that name.") from None
    publish_group_change(tag.group_id)


def delete_tag(tag: Tag) -> None:
    db.session.delete(tag)
    db.session.commit()
    publish_group_change(tag.group_id)
