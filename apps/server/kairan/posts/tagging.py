from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from kairan.core.database import db
from kairan.core.text import fold_text
from kairan.posts.models import Post, PostTag, Tag, TagColor

TAG_COLORS = list(TagColor)


def add_post_tags(post: Post, tag_names: Sequence[str]) -> None:
    """Tag `post` with `tag_names` in order, in the caller's transaction."""
    if not tag_names:
        return
    tag_ids = find_or_create_tag_ids(post.group_id, tag_names)
    db.session.add_all(
        PostTag(post_id=post.id, tag_id=tag_id, position=position)
        for position, tag_id in enumerate(tag_ids)
    )


def remove_post_tags(post: Post) -> None:
    db.session.execute(delete(PostTag).where(PostTag.post_id == post.id))


def find_or_create_tag_ids(group_id: UUID, tag_names: Sequence[str]) -> list[UUID]:
    """Return one id for each distinct folded name. New tags take the group's next colors."""
    names_by_folded_name: dict[str, str] = {}
    for name in tag_names:
        names_by_folded_name.setdefault(fold_text(name), name)

    tag_count = db.session.scalars(select(func.count()).where(Tag.group_id == group_id)).one()
    # Sorted, so that two transactions that create the same tags cannot deadlock.
    rows = [
        {
            "group_id": group_id,
            "name": name,
            "folded_name": folded_name,
            "color": TAG_COLORS[index % len(TAG_COLORS)],
        }
        for index, (folded_name, name) in enumerate(sorted(names_by_folded_name.items()), tag_count)
    ]
    db.session.execute(insert(Tag).on_conflict_do_nothing(), rows)

    tags = db.session.execute(
        select(Tag.folded_name, Tag.id).where(
            Tag.group_id == group_id, Tag.folded_name.in_(names_by_folded_name)
        )
    )
    ids_by_folded_name = {tag.folded_name: tag.id for tag in tags}
    return [ids_by_folded_name[folded_name] for folded_name in names_by_folded_name]
