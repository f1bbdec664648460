"""Changes to the posts that outlive an erasure. None counts as an edit."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, delete, select

from kairan.attachments.models import Attachment
from kairan.core.database import db
from kairan.posts.attaching import list_attachment_ids
from kairan.posts.copies import lock_copies, select_copy_ids, update_copies
from kairan.posts.models import Post, PostAttachment
from kairan.posts.search import build_search_text
from kairan.users.models import User


def detach_post_files(owner: User) -> None:
    """Remove the files of `owner` from every post, and their names from its search text."""
    is_own_file = PostAttachment.attachment_id.in_(
        select(Attachment.id).filter_by(owner_id=owner.id)
    )
    for post in list_original_posts(Post.id.in_(select(PostAttachment.post_id).where(is_own_file))):
        lock_copies(post)
        is_on_copy = PostAttachment.post_id.in_(select_copy_ids(post))
        db.session.execute(delete(PostAttachment).where(is_on_copy, is_own_file))
        rebuild_search_text(post)
        db.session.commit()


def list_original_posts(condition: ColumnElement[bool]) -> Sequence[Post]:
    """List the posts that match `condition`, with one copy for each broadcast."""
    return db.session.scalars(select(Post).where(condition, Post.id == Post.original_id)).all()


def rebuild_search_text(post: Post) -> None:
    search_text = build_search_text(post.title, post.body, list_attachment_ids(post))
    update_copies(post, search_text=search_text)
