from sqlalchemy import ColumnElement, select, update

from kairan.core.database import db
from kairan.events.service import publish_event
from kairan.notices.models import Notice
from kairan.notices.schemas import NoticesReadEvent
from kairan.posts.copies import select_copy_ids
from kairan.posts.models import Comment, Post
from kairan.users.models import User


def mark_source_read(user: User, notice: Notice) -> None:
    mark_notices_read(user, Notice.ref_id == notice.ref_id)


def mark_post_notices_read(user: User, post: Post) -> None:
    """Cover every copy of `post`, but only the comments on this copy, which `user` has seen."""
    comment_ids = select(Comment.id).filter_by(post_id=post.id)
    mark_notices_read(user, Notice.ref_id.in_(select_copy_ids(post).union_all(comment_ids)))


def mark_notices_read(user: User, *conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Notice).where(Notice.user_id == user.id, ~Notice.read, *conditions).values(read=True)
    )
    db.session.commit()

    publish_event(NoticesReadEvent(), [user.id])
