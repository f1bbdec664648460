from collections.abc import Sequence
from uuid import UUID

from kairan.mentions.queries import filter_mentioned_ids
from kairan.notices.models import NoticeType
from kairan.notices.service import NoticeBatch, add_notices
from kairan.posts.access import select_reader_ids
from kairan.posts.models import Post


def set_post_mentions(post: Post, requested_ids: Sequence[UUID]) -> NoticeBatch:
    """Replace the mentions of `post` and notify the new ones, in the caller's transaction."""
    mentioned_ids = filter_mentioned_ids(requested_ids, select_reader_ids(post))
    new_ids = set(mentioned_ids) - set(post.mentioned_user_ids)
    post.mentioned_user_ids = mentioned_ids
    return add_notices(NoticeType.MENTION, post.id, post.author_id, new_ids)
