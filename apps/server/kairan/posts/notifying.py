"""The notices that point to a post."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import aliased

from kairan.core.database import db
from kairan.events.service import publish_event
from kairan.groups.models import Membership
from kairan.notices.models import Notice, NoticeType
from kairan.notices.schemas import NoticesReadEvent
from kairan.notices.service import NoticeBatch, add_notices_from_select
from kairan.posts.copies import select_copy_ids, select_recipients
from kairan.posts.models import Comment, Post


def add_post_notices(post: Post, notice_type: NoticeType) -> NoticeBatch:
    recipients = select_recipients(post).where(Membership.user_id != post.author_id)
    return add_notices_from_select(notice_type, post.author_id, recipients)


def dismiss_post_notices(post: Post) -> None:
    """Mark everyone's notices of every copy of `post` and of their comments as read, and commit.

    Call this without a lock on `post`: a confirmation locks its notice first, and then the post.
    """
    comment_ids = select(Comment.id).where(Comment.post_id.in_(select_copy_ids(post)))
    source_ids = select_copy_ids(post).union_all(comment_ids)
    statement = update(Notice).where(Notice.ref_id.in_(source_ids), ~Notice.read).values(read=True)
    user_ids = db.session.scalars(statement.returning(Notice.user_id)).all()
    db.session.commit()
    publish_event(NoticesReadEvent(), user_ids)


def move_broadcast_notices(user_id: UUID, previous_group_id: UUID, new_group_id: UUID) -> None:
    """Point a transferred user's notices to the new store's copies, in the caller's transaction."""
    new_copy = aliased(Post)
    db.session.execute(
        update(Notice)
        .where(Notice.user_id == user_id, Notice.ref_id == Post.id)
        .where(Post.group_id == previous_group_id, new_copy.group_id == new_group_id)
        .where(new_copy.broadcast_id == Post.broadcast_id)
        .values(ref_id=new_copy.id)
    )
