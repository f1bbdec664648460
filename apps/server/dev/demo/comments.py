"""Demo comments, a mention and a reminder in the Harbor Street store."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select, update

from dev.demo.people import DemoChain
from dev.demo.post_texts import ALLERGEN_SHEET
from kairan.comments.schemas import CreateCommentRequest
from kairan.comments.service import create_comment
from kairan.confirmations.models import Reminder
from kairan.core.database import db
from kairan.notices.models import Notice, NoticeType
from kairan.posts.models import Comment, Post
from kairan.reminders.schemas import SendRemindersRequest
from kairan.reminders.service import send_reminders


class CommentText(NamedTuple):
    author_name: str
    minutes_after_post: int
    text: str


COMMENTS_BY_POST_TITLE = {
    ALLERGEN_SHEET.title: (
        CommentText("Priya Nair", 16, "Does this affect the sugar-free one too?"),
        CommentText("Maya Okafor", 21, "No, only the regular bottle."),
    ),
    "Oat milk delivery moved to 6:30": (
        CommentText("Ren Sato", 12, "I open on Thursday. Where is the back door key now?"),
        CommentText("Tom Becker", 31, "On the hook behind the rota."),
    ),
    "Record Saturday, well done all": (
        CommentText("Lucía Vega", 9, "What a shift! @Ren Sato was so fast on the milk."),
        CommentText("Ren Sato", 44, "Only because you kept the cups coming."),
        CommentText("Priya Nair", 95, "@Maya Okafor is there any cake left for the Sunday crew?"),
        CommentText("Maya Okafor", 110, "I hid a second one behind the oat milk."),
    ),
}


def seed_comments(chain: DemoChain) -> None:
    store = chain.groups_by_name["Harbor Street"]
    posts = db.session.scalars(select(Post).filter_by(group_id=store.id))
    posts_by_title = {post.title: post for post in posts}
    for title, comment_texts in COMMENTS_BY_POST_TITLE.items():
        for comment_text in comment_texts:
            publish_demo_comment(chain, posts_by_title[title], comment_text)

    allergen_post = posts_by_title[ALLERGEN_SHEET.title]
    allergen_post.mentioned_user_ids = [chain.users_by_name["Tom Becker"].id]
    send_demo_reminder(chain, allergen_post, allergen_post.created_at + timedelta(minutes=25))


def publish_demo_comment(chain: DemoChain, post: Post, comment_text: CommentText) -> None:
    """Publish `comment_text` through the real service, then backdate it and its notices."""
    author_name, minutes_after_post, text = comment_text
    mentioned_ids = [user.id for name, user in chain.users_by_name.items() if f"@{name}" in text]
    request = CreateCommentRequest(
        client_id=str(uuid4()), text=text, mentioned_user_ids=mentioned_ids
    )
    comment_id = create_comment(chain.users_by_name[author_name], post, request)

    created_at = post.created_at + timedelta(minutes=minutes_after_post)
    db.session.execute(update(Comment).filter_by(id=comment_id).values(created_at=created_at))
    db.session.execute(
        update(Notice).filter_by(ref_id=comment_id).values(created_at=created_at, read=True)
    )


def send_demo_reminder(chain: DemoChain, post: Post, sent_at: datetime) -> None:
    request = SendRemindersRequest(user_id=chain.users_by_name["Ren Sato"].id)
    send_reminders(chain.users_by_name["Maya Okafor"], [post.id], request)

    db.session.execute(update(Reminder).filter_by(post_id=post.id).values(sent_at=sent_at))
    db.session.execute(
        update(Notice)
        .filter_by(ref_id=post.id, type=NoticeType.REMINDER)
        .values(created_at=sent_at)
    )
