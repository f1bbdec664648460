from sqlalchemy import ColumnElement, update

from kairan.core.database import db
from kairan.events.service import publish_event
from kairan.notices.models import Notice
from kairan.notices.schemas import NoticesReadEvent
from kairan.posts.models import Post
from kairan.posts.notifying import is_notice_of
from kairan.users.models import User


def mark_source_read(user: User, notice: Notice) -> None:
    mark_notices_read(user, Notice.ref_id == notice.ref_id)


def mark_post_notices_read(user: User, post: Post) -> None:
    mark_notices_read(user, is_notice_of(post))


def mark_notices_read(user: User, *conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Notice).where(Notice.user_id == user.id, ~Notice.read, *conditions).values(read=True)
    )
    db.session.commit()

    publish_event(NoticesReadEvent(), [user.id])
