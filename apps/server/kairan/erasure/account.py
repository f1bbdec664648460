"""Erasure of a user's profile and of the rows that belong to them."""

from sqlalchemy import delete, select, union_all, update

from kairan.companion.models import ExternalLink
from kairan.confirmations.models import Reminder
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.groups.models import Membership
from kairan.invites.models import Invite
from kairan.notices.models import Notice
from kairan.posts.models import Comment, Confirmation
from kairan.posts.service import erase_comments
from kairan.rooms.models import Message, Room
from kairan.users.models import Role, User, UserStatus

FORMER_MEMBER_NAME = "Former member"


def erase_account(user: User) -> None:
    delete_notices_about(user)
    erase_comments(Comment.author_id == user.id)
    for model in (Confirmation, ExternalLink, Membership, Notice, Reminder):
        db.session.execute(delete(model).filter_by(user_id=user.id))
    db.session.execute(delete(Invite).filter_by(created_by=user.id))
    # Every room that still has a member has passed to that member.
    db.session.execute(update(Room).filter_by(created_by=user.id).values(name=None))
    anonymize_profile(user)
    db.session.commit()


def delete_notices_about(user: User) -> None:
    """Delete other people's notices of the comments, messages and help requests of `user`."""
    source_ids = union_all(
        select(Comment.id).filter_by(author_id=user.id),
        select(Message.id).filter_by(sender_id=user.id),
        select(Membership.id).filter_by(user_id=user.id),
    )
    db.session.execute(delete(Notice).where(Notice.ref_id.in_(source_ids)))


def anonymize_profile(user: User) -> None:
    """The row stays as the author of the posts of `user`."""
    user.display_name = FORMER_MEMBER_NAME
    user.previous_names = []
    user.avatar_key = None
    user.role = Role.EMPLOYEE
    user.status = UserStatus.WORKING
    user.status_until = None
    user.created_at = get_current_time()
