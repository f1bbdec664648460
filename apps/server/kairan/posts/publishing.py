"""The steps of publishing that a single post and a broadcast share."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from kairan.core.database import db
from kairan.events.service import publish_event
from kairan.notices.models import NoticeType
from kairan.notices.service import deliver_notices
from kairan.posts.access import get_readable_post, include_hq_admins
from kairan.posts.attaching import add_post_attachments
from kairan.posts.copies import select_recipient_ids
from kairan.posts.mentioning import set_post_mentions
from kairan.posts.models import Confirmation, Post
from kairan.posts.notifying import add_post_notices
from kairan.posts.schemas import BroadcastChangedEvent, NewPostFields, PostChangedEvent
from kairan.posts.search import build_search_text
from kairan.posts.tagging import add_post_tags
from kairan.users.models import User

INSERT_POST = (
    insert(Post).on_conflict_do_nothing().returning(Post).execution_options(dml_strategy="orm")
)


def select_post_id(author: User, client_id: str) -> Select[UUID]:
    return select(Post.id).filter_by(author_id=author.id, client_id=client_id)


def get_resent_post_id(author: User, client_id: str) -> UUID:
    """Return the post that already has `client_id`, unless `author` can no longer read it."""
    post_id = db.session.scalars(select_post_id(author, client_id)).one()
    return get_readable_post(author, post_id).id


def insert_post(author: User, group_id: UUID, fields: NewPostFields) -> Post | None:
    """Insert the post, or return None if `author` has already used `fields.client_id`."""
    values = {
        "client_id": fields.client_id,
        "group_id": group_id,
        "author_id": author.id,
        "title": fields.title,
        "body": fields.body,
        "search_text": build_search_text(fields.title, fields.body, fields.attachment_ids),
        "requires_confirm": fields.requires_confirm,
        "confirm_due_at": fields.confirm_due_at if fields.requires_confirm else None,
    }
    return db.session.scalar(INSERT_POST, values)


def complete_post(author: User, post: Post, fields: NewPostFields) -> None:
    """Add the tags, files and notices of every inserted copy of `post`, commit, and announce it."""
    add_post_tags(post, fields.tag_names)
    add_post_attachments(post, author, fields.attachment_ids)
    if post.requires_confirm:
        # The author counts as a member, so without their confirmation 100% would be unreachable.
        db.session.add(Confirmation(post_id=post.id, user_id=author.id, post_version=post.version))

    notice_batches = []
    if post.broadcast_id:
        notice_batches.append(add_post_notices(post, NoticeType.BROADCAST))
    elif post.requires_confirm:
        notice_batches.append(add_post_notices(post, NoticeType.CONFIRM_REQUEST))
    if fields.mentioned_user_ids:
        notice_batches.append(set_post_mentions(post, fields.mentioned_user_ids))
    db.session.commit()

    publish_post_change(post)
    deliver_notices(*notice_batches)


def publish_post_change(post: Post) -> None:
    event = (
        BroadcastChangedEvent(broadcast_id=post.broadcast_id)
        if post.broadcast_id
        else PostChangedEvent(post_id=post.id, group_id=post.group_id)
    )
    publish_event(event, include_hq_admins(post, select_recipient_ids(post)))
