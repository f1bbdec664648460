from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import BindParameter, Uuid, bindparam, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from kairan.confirmations.queries import TRACKER_IDS
from kairan.confirmations.schemas import NewConfirmationEvent
from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.core.errors import ApiError, InvalidFieldError
from kairan.events.schemas import Event
from kairan.events.service import publish_to_sessions, select_session_ids
from kairan.groups.queries import select_group_hq_admin_ids
from kairan.notices.models import Notice, NoticeType
from kairan.posts.access import VIEWER_IS_RECIPIENT, require_not_deleted
from kairan.posts.copies import is_copy_of
from kairan.posts.models import Confirmation, Post
from kairan.users.access import VIEWER_ID
from kairan.users.models import User

REQUEST_NOTICE_TYPES = (NoticeType.CONFIRM_REQUEST, NoticeType.REMINDER, NoticeType.BROADCAST)

ORIGINAL_ID: BindParameter[UUID] = bindparam("original_id", type_=Uuid())
COPY_IDS = select(Post.id).where(or_(Post.id == ORIGINAL_ID, Post.broadcast_id == ORIGINAL_ID))
MARK_REQUESTS_READ = (
    update(Notice)
    .where(
        Notice.ref_id.in_(COPY_IDS),
        Notice.user_id == VIEWER_ID,
        Notice.type.in_(REQUEST_NOTICE_TYPES),
        ~Notice.read,
    )
    .values(read=True)
)
NEW_CONFIRMATION = (
    insert(Confirmation)
    .values(
        post_id=ORIGINAL_ID,
        user_id=VIEWER_ID,
        post_version=bindparam("version"),
        confirmed_at=CURRENT_TIME,
    )
    .on_conflict_do_nothing()
    .returning(Confirmation.confirmed_at)
    .cte()
)
INSERT_CONFIRMATION = select(NEW_CONFIRMATION.c.confirmed_at).add_cte(MARK_REQUESTS_READ.cte())

TRACKER_SESSION_IDS = select_session_ids(TRACKER_IDS)
BROADCAST_TRACKER_SESSION_IDS = select_session_ids(
    TRACKER_IDS.union_all(select_group_hq_admin_ids(bindparam("group_id")))
)


def create_confirmation(user: User, post: Post, post_version: int | None) -> None:
    """Record that `user` confirmed every copy of `post`. A repeated call keeps the first record."""
    require_confirmable(post)
    if post_version and post_version > post.version:
        raise InvalidFieldError("postVersion", "This version of the post doesn't exist.")

    parameters = {
        "original_id": post.original_id,
        "viewer_id": user.id,
        "version": post_version or post.version,
    }
    confirmed_at = db.session.scalar(INSERT_CONFIRMATION, parameters)
    db.session.commit()
    if confirmed_at is None:
        return

    for copy in list_received_copies(user, post):
        publish_to_trackers(NewConfirmationEvent(post_id=copy.id, user_id=user.id), copy, user)


def publish_to_trackers(event: Event, post: Post, actor: User) -> None:
    """Emit `event` to the users who track the confirmations of `post`, and to `actor`."""
    parameters = {"group_id": post.group_id, "author_id": post.author_id, "viewer_id": actor.id}
    session_ids = BROADCAST_TRACKER_SESSION_IDS if post.broadcast_id else TRACKER_SESSION_IDS
    publish_to_sessions(event, session_ids, parameters)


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
