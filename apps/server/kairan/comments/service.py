from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kairan.comments.access import get_readable_comment, require_commenter_or_manager
from kairan.comments.queries import select_participant_ids
from kairan.comments.schemas import CommentChangedEvent, CreateCommentRequest
from kairan.core.database import db
from kairan.events.service import publish_event
from kairan.mentions.queries import filter_mentioned_ids
from kairan.notices.models import NoticeType
from kairan.notices.service import NoticeBatch, add_notices, deliver_notices
from kairan.posts.access import require_not_deleted, select_reader_ids
from kairan.posts.models import Comment, Post
from kairan.posts.service import erase_comments, lock_post
from kairan.users.models import User


def create_comment(author: User, post: Post, request: CreateCommentRequest) -> UUID:
    """Add a comment and return its id. A repeated `client_id` returns the first comment's id."""
    lock_post(post)
    require_not_deleted(post)

    comment = insert_comment(author, post, request)
    if comment is None:
        original = select(Comment.id).filter_by(author_id=author.id, client_id=request.client_id)
        return get_readable_comment(author, db.session.scalars(original).one()).id

    notice_batches = add_comment_notices(post, comment)
    db.session.commit()

    publish_comment_change(post)
    deliver_notices(*notice_batches)
    return comment.id


def insert_comment(author: User, post: Post, request: CreateCommentRequest) -> Comment | None:
    """Insert the comment, or return None if `author` has already used `request.client_id`."""
    mentioned_ids = filter_mentioned_ids(request.mentioned_user_ids, select_reader_ids(post))
    return db.session.scalar(
        insert(Comment)
        .values(
            client_id=request.client_id,
            post_id=post.id,
            author_id=author.id,
            text=request.text,
            mentioned_user_ids=mentioned_ids,
        )
        .on_conflict_do_nothing()
        .returning(Comment)
    )


def add_comment_notices(post: Post, comment: Comment) -> list[NoticeBatch]:
    """Notify each person once. A mention takes precedence over a comment notice."""
    mentioned_ids = comment.mentioned_user_ids
    participant_ids = select_participant_ids(post).where(User.id.not_in(mentioned_ids))
    batches = [add_notices(NoticeType.COMMENT, comment.id, comment.author_id, participant_ids)]
    if mentioned_ids:
        batches.append(
            add_notices(NoticeType.MENTION, comment.id, comment.author_id, mentioned_ids)
        )
    return batches


def delete_comment(user: User, comment: Comment) -> None:
    """Idempotent."""
    post = db.session.get_one(Post, comment.post_id)
    require_commenter_or_manager(user, comment, post)

    erase_comments(Comment.id == comment.id)
    db.session.commit()

    publish_comment_change(post)


def publish_comment_change(post: Post) -> None:
    publish_event(CommentChangedEvent(post_id=post.id), select_reader_ids(post))
