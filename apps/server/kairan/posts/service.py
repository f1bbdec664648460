from uuid import UUID

from sqlalchemy import ColumnElement, update

from kairan.attachments.service import delete_detached_attachments
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.errors import ForbiddenError
from kairan.groups.access import is_group_manager
from kairan.groups.models import Group
from kairan.notices.service import deliver_notices
from kairan.posts.access import (
    require_delete_permission,
    require_edit_permission,
    require_not_deleted,
)
from kairan.posts.attaching import (
    add_post_attachments,
    list_attachment_ids,
    remove_post_attachments,
)
from kairan.posts.copies import lock_copies, select_copy_ids, update_copies
from kairan.posts.mentioning import set_post_mentions
from kairan.posts.models import Comment, Post
from kairan.posts.notifying import dismiss_post_notices
from kairan.posts.publishing import (
    complete_post,
    get_resent_post_id,
    insert_post,
    publish_post_change,
)
from kairan.posts.schemas import CreatePostRequest, UpdatePostRequest
from kairan.posts.search import build_search_text
from kairan.posts.tagging import remove_post_tags, replace_post_tags
from kairan.users.models import User


def create_post(author: User, group: Group, request: CreatePostRequest) -> UUID:
    """Publish a post and return its id. A repeated `client_id` returns the first post's id."""

    post = insert_post(author, group.id, request)
    if post is None:
        return get_resent_post_id(author, request.client_id)
    # After the insert, which a refusal rolls back, so that a resend succeeds after a demotion.
    if request.requires_confirm and not is_group_manager(author, group.id):
        raise ForbiddenError("Only this group's managers can ask for confirmation.")

    complete_post(author, post, request)
    return post.id


def update_post(user: User, post: Post, request: UpdatePostRequest) -> None:
    """Apply `request` to every copy of `post`."""
    require_edit_permission(user, post)
    lock_copies(post)
    require_not_deleted(post)

    title, body = request.title or post.title, request.body or post.body
    previous_ids = list_attachment_ids(post)
    attachment_ids = previous_ids if request.attachment_ids is None else request.attachment_ids
    if attachment_ids != previous_ids:
        remove_post_attachments(post)
        add_post_attachments(post, user, attachment_ids, previous_ids)
    if (title, body, attachment_ids) != (post.title, post.body, previous_ids):
        update_copies(
            post,
            title=title,
            body=body,
            search_text=build_search_text(title, body, attachment_ids),
            version=post.version + 1,
            edited_at=get_current_time(),
        )
    if request.tag_names is not None:
        replace_post_tags(post, request.tag_names)
    if post.requires_confirm and "confirm_due_at" in request.model_fields_set:
        update_copies(post, confirm_due_at=request.confirm_due_at)
    notice_batches = []
    if request.mentioned_user_ids is not None:
        notice_batches.append(set_post_mentions(post, request.mentioned_user_ids))
    db.session.commit()

    delete_detached_attachments(set(previous_ids) - set(attachment_ids))
    publish_post_change(post)
    deliver_notices(*notice_batches)


def delete_post(user: User, post: Post) -> None:
    """Erase the content of every copy of `post` and keep the rows as placeholders. Idempotent."""
    require_delete_permission(user, post)
    lock_copies(post)

    update_copies(
        post,
        deleted=True,
        title="",
        body="",
        search_text="",
        requires_confirm=False,
        confirm_due_at=None,
        mentioned_user_ids=[],
    )
    erase_comments(Comment.post_id.in_(select_copy_ids(post)))
    remove_post_tags(post)
    attachment_ids = list_attachment_ids(post)
    remove_post_attachments(post)
    db.session.commit()

    delete_detached_attachments(attachment_ids)
    publish_post_change(post)
    dismiss_post_notices(post)


def erase_comments(condition: ColumnElement[bool]) -> None:
    """Delete the content of the comments that match `condition`, in the caller's transaction."""
    db.session.execute(
        update(Comment)
        .where(condition, ~Comment.deleted)
        .values(deleted=True, text="", mentioned_user_ids=[])
    )


def lock_post(post: Post) -> None:
    """Reload `post` under a row lock, so that it cannot be deleted before the caller commits."""
    db.session.refresh(post, with_for_update=True)
