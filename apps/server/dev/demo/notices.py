"""An unread mention for each demo account."""

from sqlalchemy import select, update

from dev.demo.comments import CommentText, publish_demo_comment
from dev.demo.people import DemoChain
from kairan.core.database import db
from kairan.notices.models import Notice, NoticeType
from kairan.posts.models import Comment, Post

MENTIONS_BY_GROUP_AND_POST = {
    ("Harbor Street", "Grinder 2 is running coarse"): CommentText(
        "Yuki Tanaka", 170, "@Ren Sato can you check it at 2? @Maya Okafor we're low on beans too."
    ),
    ("Headquarters", "Store visits for next month"): CommentText(
        "Ingrid Solberg", 1020, "@Grace Kim would you like to join me at Harbor Street?"
    ),
}


def seed_notices(chain: DemoChain) -> None:
    for (group_name, title), comment_text in MENTIONS_BY_GROUP_AND_POST.items():
        group = chain.groups_by_name[group_name]
        posts = db.session.scalars(select(Post).filter_by(group_id=group.id))
        [post] = [post for post in posts if post.title == title]
        publish_demo_comment(chain, post, comment_text)

        comment_ids = select(Comment.id).filter_by(post_id=post.id)
        db.session.execute(
            update(Notice)
            .where(Notice.type == NoticeType.MENTION, Notice.ref_id.in_(comment_ids))
            .values(read=False)
        )
