"""Substring search over encrypted posts."""

from collections.abc import Collection, Iterator
from datetime import datetime
from itertools import islice
from uuid import UUID

from sqlalchemy import Select, select

from kairan.attachments.models import Attachment
from kairan.core.database import db
from kairan.core.pagination import IdPage, build_id_page, encode_cursor, order_descending
from kairan.core.text import fold_text
from kairan.posts.models import Post
from kairan.posts.schemas import FeedQuery

SCAN_BATCH_SIZE = 1000


def build_search_text(title: str, body: str, attachment_ids: Collection[UUID] = ()) -> str:
    """Return the value of `Post.search_text`. No search word can span two of its fields."""
    texts = [title, body]
    if attachment_ids:
        file_names = select(Attachment.file_name).where(Attachment.id.in_(attachment_ids))
        texts.extend(db.session.scalars(file_names))
    return fold_text("\n".join(texts))


def paginate_matches(keys: Select[datetime, UUID], query: FeedQuery) -> IdPage:
    """Return one page of the posts in `keys` that contain every word of `query.search_text`."""
    matching_keys = scan_posts(keys, fold_text(query.search_text).split(), query.cursor)
    return build_id_page(list(islice(matching_keys, query.limit + 1)), query.limit)


def scan_posts(
    keys: Select[datetime, UUID], words: list[str], cursor: str | None
) -> Iterator[tuple[datetime, UUID]]:
    """Yield the key of each matching post after `cursor`, decrypting one batch at a time."""
    while True:
        batch = order_descending(keys, cursor).add_columns(Post.search_text).limit(SCAN_BATCH_SIZE)
        rows = db.session.execute(batch).all()
        for created_at, post_id, search_text in rows:
            if all(word in search_text for word in words):
                yield created_at, post_id
        if len(rows) < SCAN_BATCH_SIZE:
            return
        cursor = encode_cursor((rows[-1].created_at, rows[-1].id))
