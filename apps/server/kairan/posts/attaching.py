"""The files that posts carry."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, cast, delete, exists, func, insert, select

from kairan.attachments.models import Attachment
from kairan.attachments.queries import ATTACHMENT_COLUMNS
from kairan.attachments.schemas import AttachmentResponse
from kairan.attachments.service import lock_own_attachments
from kairan.core.database import db, is_among
from kairan.posts.access import VIEWER_CAN_READ_POST
from kairan.posts.copies import is_copy_of, select_copy_ids
from kairan.posts.models import Post, PostAttachment
from kairan.users.models import User

IS_ON_READABLE_POST = exists().where(
    PostAttachment.attachment_id == Attachment.id,
    Post.id == PostAttachment.post_id,
    VIEWER_CAN_READ_POST,
)

ATTACHMENT_ROWS = (
    select(PostAttachment.post_id, *ATTACHMENT_COLUMNS)
    .join_from(PostAttachment, Attachment)
    .where(is_among(PostAttachment.post_id, "post_ids"))
    .order_by(PostAttachment.position)
)


def add_post_attachments(
    post: Post, owner: User, attachment_ids: Sequence[UUID], previous_ids: Sequence[UUID] = ()
) -> None:
    """Attach files to every copy of `post` in order, in the caller's transaction.

    Each must be an upload of `owner` or among `previous_ids`, the files before an edit.
    """
    if not attachment_ids:
        return
    lock_own_attachments(owner, set(attachment_ids) - set(previous_ids))
    position = func.array_position(cast(attachment_ids, ARRAY(Uuid)), Attachment.id)
    rows = (
        select(Post.id, Attachment.id, position)
        .join_from(Post, Attachment, Attachment.id.in_(attachment_ids))
        .where(is_copy_of(post))
    )
    columns = ["post_id", "attachment_id", "position"]
    db.session.execute(insert(PostAttachment).from_select(columns, rows))


def remove_post_attachments(post: Post) -> None:
    copy_ids = select_copy_ids(post)
    db.session.execute(delete(PostAttachment).where(PostAttachment.post_id.in_(copy_ids)))


def list_attachment_ids(post: Post) -> list[UUID]:
    statement = select(PostAttachment.attachment_id).filter_by(post_id=post.id)
    return list(db.session.scalars(statement.order_by(PostAttachment.position)))


def get_attachments_by_post_id(
    post_ids: Sequence[UUID],
) -> defaultdict[UUID, list[AttachmentResponse]]:
    attachments_by_post_id = defaultdict(list)
    rows = db.session.execute(ATTACHMENT_ROWS, {"post_ids": post_ids}).all() if post_ids else []
    for row in rows:
        attachments_by_post_id[row.post_id].append(AttachmentResponse.model_validate(row._asdict()))
    return attachments_by_post_id
