"""The tags of posts. Every write joins the caller's transaction and covers all copies."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, Text, cast, delete, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, array, insert

from kairan.core.database import db
from kairan.core.text import fold_text
from kairan.groups.models import Group
from kairan.posts.copies import is_copy_of, select_copy_ids
from kairan.posts.models import Post, PostTag, Tag, TagColor

# The new tags of a group take the colors in turn. PostgreSQL's arrays start at index 1.
TAG_COUNT = select(func.count()).where(Tag.group_id == Group.id).scalar_subquery()
NEXT_COLOR = array([color.value for color in TagColor])[TAG_COUNT % len(TagColor) + 1]


def add_post_tags(post: Post, tag_names: Sequence[str]) -> None:
    if not tag_names:
        return
    add_missing_tags(select(Post.group_id).where(is_copy_of(post)), tag_names)

    folded_names = [fold_text(name) for name in tag_names]
    position = func.array_position(cast(folded_names, ARRAY(Text)), Tag.folded_name)
    rows = (
        select(Post.id, Tag.id, position)
        .join(Tag, Tag.group_id == Post.group_id)
        .where(is_copy_of(post), Tag.folded_name.in_(folded_names))
        # Skips a tag that is being deleted, which would otherwise violate the foreign key.
        .with_for_update(read=True, key_share=True, of=Tag)
    )
    db.session.execute(insert(PostTag).from_select(["post_id", "tag_id", "position"], rows))


def remove_post_tags(post: Post) -> None:
    db.session.execute(delete(PostTag).where(PostTag.post_id.in_(select_copy_ids(post))))


def replace_post_tags(post: Post, tag_names: list[str]) -> None:
    current_names = select(Tag.name).join(PostTag).filter_by(post_id=post.id)
    # Otherwise any edit of a broadcast would spread one store's renamed tag to the other stores.
    if tag_names != db.session.scalars(current_names.order_by(PostTag.position)).all():
        remove_post_tags(post)
        add_post_tags(post, tag_names)


def add_missing_tags(group_ids: Sequence[UUID] | Select[UUID], tag_names: Sequence[str]) -> None:
    """Create each of `tag_names` in the groups that have no tag of the same folded name."""
    # Names and groups are sorted, so that two transactions with the same tags cannot deadlock.
    for name in sorted(tag_names, key=fold_text):
        rows = (
            select(Group.id, literal(name), literal(fold_text(name)), NEXT_COLOR)
            .where(Group.id.in_(group_ids))
            .order_by(Group.id)
        )
        db.session.execute(
            insert(Tag)
            .from_select(["group_id", "name", "folded_name", "color"], rows, include_defaults=False)
            .on_conflict_do_nothing()
        )
