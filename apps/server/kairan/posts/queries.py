from sqlalchemy import ColumnElement, and_, exists, select

from kairan.core.pagination import paginate_descending
from kairan.groups.models import Group
from kairan.posts.models import Confirmation, Post, PostAttachment, PostTag
from kairan.posts.responses import build_post_page
from kairan.posts.schemas import FeedQuery, PostPage
from kairan.posts.search import paginate_matches
from kairan.users.models import User


def get_feed_page(viewer: User, group: Group, query: FeedQuery) -> PostPage:
    keys = select(Post.created_at, Post.id).where(Post.group_id == group.id)
    if query.tag_id:
        keys = keys.join(PostTag).where(PostTag.tag_id == query.tag_id)
    if query.has_files:
        keys = keys.where(exists().where(PostAttachment.post_id == Post.id))
    if query.needs_confirmation:
        keys = keys.where(is_unconfirmed_by(viewer))
    if query.search_text:
        return build_post_page(viewer, paginate_matches(keys, query))
    return build_post_page(viewer, paginate_descending(keys, query))


def is_unconfirmed_by(user: User) -> ColumnElement[bool]:
    confirmation = exists().where(
        Confirmation.post_id == Post.original_id, Confirmation.user_id == user.id
    )
    return and_(Post.requires_confirm, ~confirmation)
