from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from kairan.attachments.service import delete_detached_attachments
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.errors import ForbiddenError
from kairan.events.service import publish_event
from kairan.groups.access import is_group_manager
from kairan.groups.models import Group
from kairan.groups.queries import select_member_ids
from kairan.notices.models import NoticeType
from kairan.notices.service import NoticeBatch, add_notices, deliver_notices
from kairan.posts.access import require_author, require_author_or_manager, require_not_deleted
from kairan.posts.attaching import (
    add_post_attachments,
    list_attachment_ids,
    remove_post_attachments,
)
from kairan.posts.mentioning import set_post_mentions
from kairan.posts.models import Comment, Confirmation, Post
from kairan.posts.schemas import CreatePostRequest, PostChangedEvent, UpdatePostRequest
from kairan.posts.search import build_search_text
from kairan.posts.tagging import add_post_tags, remove_post_tags
from kairan.users.models import User


def create_post(author: User, group: Group, request: CreatePostRequest) -> UUID:
    """Publish a post and return its id. A repeated `client_id` returns the first post's id."""
    if request.requires_confirm and not is_group_manager(author, group.id):
        raise ForbiddenError("Only this group's managers can ask for confirmation.")

    post = insert_post(author, request)
    if post is None:
        original = select(Post.id).filter_by(author_id=author.id, client_id=request.client_id)
        return db.session.scalars(original).one()

    add_post_tags(post, request.tag_names)
    add_post_attachments(post, author, request.attachment_ids)
    notice_batches = []
    if post.requires_confirm:
        notice_batches.append(request_confirmations(post))
    if request.mentioned_user_ids:
        notice_batches.append(set_post_mentions(post, request.mentioned_user_ids))
    db.session.commit()

    publish_post_change(post)
    deliver_notices(*notice_batches)
    return post.id


def insert_post(author: User, request: CreatePostRequest) -> Post | None:
    """Insert the post, or return None if `author` has already used `request.client_id`."""
    return db.session.scalar(
        insert(Post)
        .values(
            client_id=request.client_id,
            group_id=request.group_id,
            author_id=author.id,
            title=request.title,
            body=request.body,
            search_text=build_search_text(request.title, request.body, request.attachment_ids),
            requires_confirm=request.requires_confirm,
            confirm_due_at=request.confirm_due_at if request.requires_confirm else None,
        )
        .on_conflict_do_nothing()
        .returning(Post)
    )


def request_confirmations(post: Post) -> NoticeBatch:
    # The author counts as a member, so without their confirmation 100% would be unreachable.
    db.session.add(Confirmation(post_id=post.id, user_id=post.author_id, post_version=post.version))
    member_ids = select_member_ids(post.group_id)
    return add_notices(NoticeType.CONFIRM_REQUEST, post.id, post.author_id, member_ids)


def update_post(user: User, post: Post, request: UpdatePostRequest) -> None:
    require_author(user, post)
    lock_post(post)
    require_not_deleted(post)

    title, body = request.title or post.title, request.body or post.body
    previous_ids = list_attachment_ids(post)
    attachment_ids = previous_ids if request.attachment_ids is None else request.attachment_ids
    if attachment_ids != previous_ids:
        remove_post_attachments(post)
        add_post_attachments(post, user, attachment_ids)
    if (title, body, attachment_ids) != (post.title, post.body, previous_ids):
        post.title, post.body = title, body
        post.search_text = build_search_text(title, body, attachment_ids)
        post.version += 1
        post.edited_at = get_current_time()
    if request.tag_names is not None:
        remove_post_tags(post)
        add_post_tags(post, request.tag_names)
    if post.requires_confirm and "confirm_due_at" in request.model_fields_set:
        post.confirm_due_at = request.confirm_due_at
    notice_batches = []
    if request.mentioned_user_ids is not None:
        notice_batches.append(set_post_mentions(post, request.mentioned_user_ids))
    db.session.commit()

    delete_detached_attachments(set(previous_ids) - set(attachment_ids))
    publish_post_change(post)
    deliver_notices(*notice_batches)


def delete_post(user: User, post: Post) -> None:
    """Erase the content of `post` and keep its row as a placeholder. Idempotent."""
    require_author_or_manager(user, post)
    lock_post(post)

    post.deleted = True
    post.title = post.body = post.search_text = ""
    post.requires_confirm = False
    post.confirm_due_at = None
    post.mentioned_user_ids = []
    erase_comments(Comment.post_id == post.id)
    remove_post_tags(post)
    attachment_ids = list_attachment_ids(post)
    remove_post_attachments(post)
    db.session.commit()

    delete_detached_attachments(attachment_ids)
    publish_post_change(post)


def erase_comments(condition: ColumnElement[bool]) -> None:
    """Delete the content of the comments that match `condition`, in the caller's transaction."""
    db.session.execute(
        update(Comment)
        .where(condition, ~Comment.deleted)
        .values(deleted=True, text="", mentioned_user_ids=[])
    )


def lock_post(post: Post) -> None:
    """Reload `post` under a row lock, so that a concurrent edit cannot undo its deletion."""
    db.session.refresh(post, with_for_update=True)


def publish_post_change(post: Post) -> None:
    event = PostChangedEvent(post_id=post.id, group_id=post.group_id)
    publish_event(event, select_member_ids(post.group_id))
