from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, cast, func, insert, select

from kairan.broadcasts.access import select_active_copy_ids
from kairan.broadcasts.audience import resolve_store_ids
from kairan.broadcasts.schemas import CreateBroadcastRequest
from kairan.confirmations.service import require_confirmable
from kairan.core.database import db, is_among
from kairan.events.service import publish_event
from kairan.groups.models import IS_GROUP_MANAGER, Group, Membership
from kairan.posts.access import include_hq_admins
from kairan.posts.copies import select_recipient_ids
from kairan.posts.models import Post
from kairan.posts.publishing import complete_post, get_resent_post_id, insert_post, select_post_id
from kairan.posts.schemas import BroadcastChangedEvent
from kairan.reminders.schemas import SendRemindersRequest
from kairan.reminders.service import send_reminders
from kairan.users.access import require_hq_admin
from kairan.users.models import User

# The columns of `posts` that are the same in every copy.
SHARED_COLUMNS = [
    column
    for column in Post.__table__.columns
    if column.name not in ("id", "original_id", "client_id", "group_id")
]


def create_broadcast(author: User, request: CreateBroadcastRequest) -> UUID:
    """Publish a copy in each store and return the first one's id. Idempotent for `client_id`."""
    require_hq_admin(author)
    # Before the stores are checked, so that a resend succeeds after one of them was archived.
    sent_broadcast = select_post_id(author, request.client_id).where(Post.broadcast_id.is_not(None))
    if sent_id := db.session.scalar(sent_broadcast):
        return sent_id
    first_store_id, *other_store_ids = resolve_store_ids(author, request)

    post = insert_post(author, first_store_id, request)
    if post is None:
        return get_resent_post_id(author, request.client_id)

    post.broadcast_id = post.id
    post.to_all_stores = request.store_ids is None
    add_copies(post, other_store_ids)
    complete_post(author, post, request)
    return post.id


def add_copies(post: Post, store_ids: Sequence[UUID]) -> None:
    # Only the first copy has the request's `client_id`, which is unique for each author.
    rows = (
        select(Group.id, cast(func.gen_random_uuid(), Text), *SHARED_COLUMNS)
        .join_from(Post, Group, is_among(Group.id, "store_ids"))
        .where(Post.id == post.id)
        .params(store_ids=store_ids)
    )
    column_names = ["group_id", "client_id", *(column.name for column in SHARED_COLUMNS)]
    db.session.execute(insert(Post).from_select(column_names, rows, include_defaults=False))


def send_broadcast_reminders(sender: User, post: Post, request: SendRemindersRequest) -> int:
    require_confirmable(post)
    reminded_count = send_reminders(sender, select_active_copy_ids(post.original_id), request)

    manager_ids = (
        select_recipient_ids(post).join(User, User.id == Membership.user_id).where(IS_GROUP_MANAGER)
    )
    event = BroadcastChangedEvent(broadcast_id=post.original_id)
    publish_event(event, include_hq_admins(post, manager_ids))
    return reminded_count
