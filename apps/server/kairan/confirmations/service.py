from collections.abc import Sequence
from http import HTTPStatus

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from kairan.confirmations.queries import select_event_recipient_ids
from kairan.confirmations.schemas import NewConfirmationEvent
from kairan.core.database import db
from kairan.core.errors import ApiError, InvalidFieldError
from kairan.events.service import publish_event
from kairan.notices.models import Notice, NoticeType
from kairan.posts.access import VIEWER_IS_RECIPIENT, require_not_deleted
from kairan.posts.copies import is_copy_of, select_copy_ids
from kairan.posts.models import Confirmation, Post
from kairan.users.models import User

REQUEST_NOTICE_TYPES = (NoticeType.CONFIRM_REQUEST, NoticeType.REMINDER, NoticeType.BROADCAST)


def create_confirmation(user: User, post: Post, post_version: int | None) -> None:
    """Record that `user` confirmed every copy of `post`. A repeated call keeps the first record."""
    require_confirmable(post)
    if post_version and post_version > post.version:
        raise InvalidFieldError("postVersion", "This version of the post doesn't exist.")

    confirmed_at = db.session.scalar(
        insert(Confirmation)
        .values(
            post_id=post.original_id, user_id=user.id, post_version=post_version or post.version
        )
        .on_conflict_do_nothing()
        .returning(Confirmation.confirmed_at)
    )
    if confirmed_at is None:
        return
    mark_requests_read(user, post)
    db.session.commit()

    for copy in list_received_copies(user, post):
        event = NewConfirmationEvent(post_id=copy.id, user_id=user.id)
        publish_event(event, select_event_recipient_ids(copy, user))


def list_received_copies(user: User, post: Post) -> Sequence[Post]:
    if post.broadcast_id is None:
        return [post]
    copies = select(Post).where(is_copy_of(post), VIEWER_IS_RECIPIENT)
    return db.session.scalars(copies, {"viewer_id": user.id}).all()


def require_confirmable(post: Post) -> None:
    require_not_deleted(post)
    if not post.requires_confirm:
        message = "This post doesn't ask for confirmation."
        raise ApiError(HTTPStatus.CONFLICT, "confirmation_not_required", message)


def mark_requests_read(user: User, post: Post) -> None:
    db.session.execute(
        update(Notice)
        .where(
            Notice.ref_id.in_(select_copy_ids(post)),
            Notice.user_id == user.id,
            Notice.type.in_(REQUEST_NOTICE_TYPES),
        )
        .values(read=True)
    )
