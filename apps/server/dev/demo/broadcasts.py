"""Three demo broadcasts: one open, one complete, and one to two stores."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.demo.comments import CommentText, publish_demo_comment
from dev.demo.files import create_demo_photo
from dev.demo.people import DemoChain
from dev.demo.post_texts import PostText
from dev.demo.posts import backdate_post, confirm_demo_post
from kairan.broadcasts.schemas import CreateBroadcastRequest
from kairan.broadcasts.service import create_broadcast
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.posts.models import Post
from kairan.users.models import Role, User

WINTER_DRINKS = PostText(
    "Winter drinks launch on Friday",
    "Matcha cloud, dark mocha and berry chai go on the board at opening. Please make each one "
    "once before then.",
    ("Menu", "Campaign"),
)
CARD_READERS = PostText(
    "Card readers update overnight",
    "Leave them on their chargers when you close. The update takes about ten minutes.",
    ("Handover",),
)
FOOD_SAFETY = PostText(
    "Yearly food safety refresher",
    "It takes 20 minutes and counts as working time. Your manager has the sign-up sheet.",
    ("Training", "Safety"),
)

CONFIRMED_COUNTS = {
    "Airport": 5,
    "Central Station": 9,
    "Old Town": 9,
    "Riverside": 12,
    "Harbor Street": 12,
    "University": 9,
}

HARBOR_STREET_COMMENTS = (
    CommentText("Tom Becker", 9, "Does the berry chai come in the large size?"),
    CommentText("Grace Kim", 14, "Yes, all three do."),
    CommentText("Priya Nair", 22, "The matcha arrived this morning."),
    CommentText("Maya Okafor", 30, "Great. Let's practise after the lunch rush."),
)


def seed_broadcasts(chain: DemoChain) -> None:
    users, groups = chain.users_by_name, chain.groups_by_name
    post = publish_demo_broadcast(
        users["Ingrid Solberg"], FOOD_SAFETY, timedelta(days=19), requires_confirm=True
    )
    confirm_demo_post(post, [user for user in users.values() if user.role is not Role.HQ_ADMIN])

    store_ids = [groups["Airport"].id, groups["Central Station"].id]
    publish_demo_broadcast(
        users["Daniel Moreau"], CARD_READERS, timedelta(days=5, hours=3), store_ids=store_ids
    )
    seed_winter_drinks(chain)


def seed_winter_drinks(chain: DemoChain) -> None:
    author = chain.users_by_name["Grace Kim"]
    post = publish_demo_broadcast(
        author,
        WINTER_DRINKS,
        timedelta(minutes=131),
        attachment_ids=[create_demo_photo(author, "winter-drinks").id],
        requires_confirm=True,
        confirm_due_at=(get_current_time() + timedelta(days=3)).replace(hour=17, minute=0),
    )
    for store_name, confirmed_count in CONFIRMED_COUNTS.items():
        confirm_demo_post(post, chain.staff_by_group_name[store_name][:confirmed_count])

    store = chain.groups_by_name["Harbor Street"]
    copy = db.session.scalars(select(Post).filter_by(broadcast_id=post.id, group_id=store.id)).one()
    for comment_text in HARBOR_STREET_COMMENTS:
        publish_demo_comment(chain, copy, comment_text)


def publish_demo_broadcast(author: User, text: PostText, age: timedelta, **fields: object) -> Post:
    request = CreateBroadcastRequest.model_validate(
        {"client_id": str(uuid4()), **text._asdict(), **fields}
    )
    post = db.session.get_one(Post, create_broadcast(author, request))
    backdate_post(post, get_current_time() - age)
    return post
