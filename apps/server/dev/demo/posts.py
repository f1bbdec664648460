"""A few weeks of demo posts and their confirmations."""

import random
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import update

from dev.demo import post_texts
from dev.demo.people import DemoChain
from dev.demo.post_texts import PostText
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.groups.models import Group, GroupType
from kairan.notices.models import Notice
from kairan.posts.copies import select_copy_ids, update_copies
from kairan.posts.models import Confirmation, Post
from kairan.posts.schemas import CreatePostRequest
from kairan.posts.service import create_post
from kairan.posts.tagging import add_missing_tags
from kairan.users.models import User

ALLERGEN_PENDING_NAMES = ("Ren Sato", "Lucía Vega", "Hana Mori")


def seed_posts(chain: DemoChain) -> None:
    for group in chain.groups_by_name.values():
        staff = chain.staff_by_group_name[group.name]
        if group.type is GroupType.STORE:
            seed_store_posts(group, staff)
        else:
            for index, text in enumerate(post_texts.HQ_POSTS, start=1):
                publish_demo_post(group, staff[index], text, timedelta(hours=20 * index))

    manager, *employees = chain.staff_by_group_name["Harbor Street"]
    post = publish_demo_post(
        chain.groups_by_name["Harbor Street"],
        manager,
        post_texts.ALLERGEN_SHEET,
        age=timedelta(minutes=96),
        time_to_confirm=timedelta(hours=9),
    )
    confirm_demo_post(
        post, [user for user in employees if user.display_name not in ALLERGEN_PENDING_NAMES]
    )


def seed_store_posts(store: Group, staff: list[User]) -> None:
    generator = random.Random(store.name)
    manager, *employees = staff
    for tag_name in post_texts.TAG_NAMES:
        add_missing_tags([store.id], [tag_name])

    for index, text in enumerate(post_texts.ROUTINE_POSTS):
        age = timedelta(hours=5 + 5 * index**2, minutes=generator.randrange(60))
        publish_demo_post(store, staff[(index + 2) % 5], text, age)

    for text, age_in_days, readers in (
        (post_texts.FIRE_DRILL, 4, employees[:-2]),
        (post_texts.CLOSING_CHECKLIST, 15, employees),
    ):
        post = publish_demo_post(
            store, manager, text, timedelta(days=age_in_days), timedelta(days=3)
        )
        confirm_demo_post(post, readers)


def publish_demo_post(
    group: Group,
    author: User,
    text: PostText,
    age: timedelta,
    time_to_confirm: timedelta | None = None,
) -> Post:
    """Publish `text` through the real service, then backdate it and its notices by `age`."""
    created_at = get_current_time() - age
    due_at = (created_at + time_to_confirm).replace(minute=0, second=0) if time_to_confirm else None
    request = CreatePostRequest(
        client_id=str(uuid4()),
        group_id=group.id,
        title=text.title,
        body=text.body,
        tag_names=list(text.tag_names),
        requires_confirm=due_at is not None,
        confirm_due_at=due_at,
    )
    post = db.session.get_one(Post, create_post(author, group, request))
    backdate_post(post, created_at)
    return post


def backdate_post(post: Post, created_at: datetime) -> None:
    update_copies(post, created_at=created_at)
    db.session.execute(
        update(Notice).where(Notice.ref_id.in_(select_copy_ids(post))).values(created_at=created_at)
    )
    db.session.execute(
        update(Confirmation).filter_by(post_id=post.id).values(confirmed_at=created_at)
    )


def confirm_demo_post(post: Post, readers: Sequence[User]) -> None:
    """Spread the confirmations of `readers` evenly between the post's creation and now."""
    interval = (get_current_time() - post.created_at) / (len(readers) + 1)
    db.session.add_all(
        Confirmation(
            post_id=post.id,
            user_id=reader.id,
            post_version=post.version,
            confirmed_at=post.created_at + interval * position,
        )
        for position, reader in enumerate(readers, start=1)
    )
    db.session.execute(
        update(Notice)
        .where(Notice.ref_id.in_(select_copy_ids(post)))
        .where(Notice.user_id.in_([reader.id for reader in readers]))
        .values(read=True)
    )
