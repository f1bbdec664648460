"""Removal of a user's name from the texts that mention them as `@Name`."""

import re
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, select

from kairan.core.database import db
from kairan.erasure.account import FORMER_MEMBER_NAME
from kairan.erasure.posts import list_original_posts, rebuild_search_text
from kairan.posts.copies import lock_copies, update_copies
from kairan.posts.models import Comment, Post
from kairan.rooms.models import Message
from kairan.users.models import User


def redact_mentions(user: User) -> None:
    for post in list_original_posts(any_(Post.mentioned_user_ids) == user.id):
        lock_copies(post)
        update_copies(post, body=redact_text(post.body, user, post.mentioned_user_ids))
        rebuild_search_text(post)
        db.session.commit()

    # The row locks keep these updates from restoring a text that is being deleted.
    comments = select(Comment).where(any_(Comment.mentioned_user_ids) == user.id)
    for comment in db.session.scalars(comments.with_for_update()).all():
        comment.text = redact_text(comment.text, user, comment.mentioned_user_ids)
    messages = select(Message).where(any_(Message.mentioned_user_ids) == user.id)
    for message in db.session.scalars(messages.with_for_update()).all():
        message.text = message.text and redact_text(message.text, user, message.mentioned_user_ids)
    db.session.commit()


def redact_text(text: str, user: User, mentioned_ids: Collection[UUID]) -> str:
    erased_names = {user.display_name, *user.previous_names}
    mentioned_names = db.session.scalars(
        select(User.display_name).where(User.id.in_(mentioned_ids))
    )
    # Longest first, so that erasing "Ren" leaves a mention of "Ren Sato" intact.
    names = sorted({*erased_names, *mentioned_names, FORMER_MEMBER_NAME}, key=len, reverse=True)
    pattern = rf"(?<![A-Za-z0-9])@({'|'.join(map(re.escape, names))})(?![A-Za-z0-9])"

    def replace_mention(match: re.Match[str]) -> str:
        return f"@{FORMER_MEMBER_NAME}" if match[1] in erased_names else match[0]

    return re.sub(pattern, replace_mention, text)
