from uuid import UUID

from sqlalchemy import select

from kairan.core.database import db
from kairan.core.errors import ForbiddenError, NotFoundError
from kairan.posts.access import VIEWER_CAN_READ_POST, can_manage_post
from kairan.posts.models import Comment, Post
from kairan.users.models import User


def get_readable_comment(user: User, comment_id: UUID) -> Comment:
    """Load a comment, deleted or not, from a post that `user` can read."""
    statement = select(Comment).join(Post).where(Comment.id == comment_id, VIEWER_CAN_READ_POST)
    comment = db.session.scalar(statement, {"viewer_id": user.id})
    if comment is None:
        raise NotFoundError("This comment is no longer available to you.")
    return comment


def require_commenter_or_manager(user: User, comment: Comment, post: Post) -> None:
    if comment.author_id != user.id and not can_manage_post(user, post):
        raise ForbiddenError("Only its author and managers can delete a comment.")
