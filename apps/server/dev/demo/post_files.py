"""The files of the demo posts."""

from sqlalchemy import select

from dev.demo.files import create_demo_document, create_demo_photo
from dev.demo.people import DemoChain
from kairan.attachments.models import Attachment
from kairan.core.database import db
from kairan.posts.attaching import add_post_attachments
from kairan.posts.models import Post
from kairan.posts.search import build_search_text
from kairan.users.models import User


def seed_post_files(chain: DemoChain) -> None:
    group_ids = [chain.groups_by_name[name].id for name in ("Harbor Street", "Headquarters")]
    posts = select(Post, User).join(User, User.id == Post.author_id)
    for post, author in db.session.execute(posts.where(Post.group_id.in_(group_ids))).all():
        attachment_ids = [attachment.id for attachment in create_files(post, author)]
        add_post_attachments(post, author, attachment_ids)
        post.search_text = build_search_text(post.title, post.body, attachment_ids)


def create_files(post: Post, author: User) -> list[Attachment]:
    match post.title:
        case "New allergen sheet starts Monday":
            return [create_demo_document(author, "Allergen sheet", post.body)]
        case "Closing checklist has two new steps":
            return [create_demo_document(author, "Closing checklist", post.body)]
        case "Store visits for next month":
            return [create_demo_document(author, "Visit plan", post.body)]
        case "Retail shelf is restocked" | "Spring menu tasting":
            return [create_demo_photo(author, "retail-shelf")]
        case "Double stamps before nine":
            return [
                create_demo_photo(author, "winter-drinks"),
                create_demo_photo(author, "retail-shelf"),
                create_demo_document(author, "Window poster", post.body),
            ]
        case _:
            return []
