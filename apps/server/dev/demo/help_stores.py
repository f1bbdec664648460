"""Two approved helpers, and a request that waits for Maya."""

from datetime import timedelta

from sqlalchemy import select, update

from dev.demo.people import DemoChain
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.groups.models import Membership
from kairan.help_stores.service import approve_request, request_membership
from kairan.notices.models import Notice
from kairan.posts.models import Confirmation, Post

APPROVAL_AGE = timedelta(days=3)


def seed_help_stores(chain: DemoChain) -> None:
    seed_helper(chain, "Ren Sato", "Old Town", day_count=8)
    seed_helper(chain, "Jonas Lind", "Harbor Street", day_count=12)
    seed_request(chain, "Omar Haddad", "Harbor Street", day_count=9)


def seed_request(chain: DemoChain, user_name: str, store_name: str, day_count: int) -> Membership:
    membership_id = request_membership(
        chain.users_by_name[user_name],
        chain.groups_by_name[store_name].help_code,
        get_current_time() + timedelta(days=day_count),
    )
    return db.session.get_one(Membership, membership_id)


def seed_helper(chain: DemoChain, user_name: str, store_name: str, day_count: int) -> None:
    """Add a helper who confirmed the store's earlier posts on their first day."""
    membership = seed_request(chain, user_name, store_name, day_count)
    approve_request(chain.staff_by_group_name[store_name][0], membership, None)

    membership.joined_at -= APPROVAL_AGE
    db.session.execute(
        update(Notice)
        .filter_by(ref_id=membership.id)
        .values(created_at=membership.joined_at, read=True)
    )
    earlier_posts = select(Post).where(
        Post.group_id == membership.group_id,
        Post.requires_confirm,
        Post.created_at < membership.joined_at,
    )
    db.session.add_all(
        Confirmation(
            post_id=post.id,
            user_id=membership.user_id,
            post_version=post.version,
            confirmed_at=membership.joined_at,
        )
        for post in db.session.scalars(earlier_posts).all()
    )
