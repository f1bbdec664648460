from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kairan.groups.models import Membership
from kairan.mentions.queries import filter_mentioned_ids
from kairan.notices.models import NoticeType
from kairan.notices.service import NoticeBatch, add_notices_from_select
from kairan.posts.copies import select_recipient_ids, select_recipients, update_copies
from kairan.posts.models import Post
from kairan.users.models import User


def set_post_mentions(post: Post, requested_ids: Sequence[UUID]) -> NoticeBatch:
    """Replace the mentions of `post` and notify the new ones, in the caller's transaction."""
    # The mention of someone who has left stays, so that an erasure still finds their name.
    previous_ids = select(User.id).where(User.id.in_(post.mentioned_user_ids))
    allowed_ids = select_recipient_ids(post).union_all(previous_ids)
    mentioned_ids = filter_mentioned_ids(requested_ids, allowed_ids)
    new_ids = set(mentioned_ids) - {post.author_id, *post.mentioned_user_ids}
    update_copies(post, mentioned_user_ids=mentioned_ids)
    recipients = select_recipients(post).where(Membership.user_id.in_(new_ids))
    return add_notices_from_select(NoticeType.MENTION, post.author_id, recipients)
