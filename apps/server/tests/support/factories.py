from uuid import uuid4

from kairan.auth.service import add_user
from kairan.core.database import db
from kairan.groups.models import Group, GroupType, Membership, MembershipKind
from kairan.invites.models import Invite
from kairan.posts import service as post_service
from kairan.posts.models import Post
from kairan.posts.schemas import CreatePostRequest
from kairan.users.models import Organization, Role


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def update_record(record, **fields):
    for name, value in fields.items():
        setattr(record, name, value)
    return save_record(record)


def create_hq_group():
    """Create a new organization and return its HQ group."""
    organization = save_record(Organization(name="Juniper Coffee"))
    return save_record(Group(org_id=organization.id, type=GroupType.HQ, name="Headquarters"))


def create_store(hq_group, name="Harbor Street"):
    return save_record(Group(org_id=hq_group.org_id, type=GroupType.STORE, name=name))


def create_user(home_group, role, display_name, email=None):
    return save_record(add_user(home_group, role, email or f"{uuid4()}@shop.example", display_name))


def create_employee(store, display_name="Ren Sato", email=None):
    return create_user(store, Role.EMPLOYEE, display_name, email)


def create_manager(store, display_name="Maya Okafor"):
    return create_user(store, Role.MANAGER, display_name)


def create_hq_admin(hq_group, display_name="Grace Kim"):
    return create_user(hq_group, Role.HQ_ADMIN, display_name)


def create_help_membership(store, user, **fields):
    return save_record(
        Membership(group_id=store.id, user_id=user.id, kind=MembershipKind.HELP, **fields)
    )


def create_invite(store, role=Role.EMPLOYEE, **fields):
    return save_record(Invite(org_id=store.org_id, group_id=store.id, role=role, **fields))


def build_post_request(group, **fields):
    return {
        "clientId": str(uuid4()),
        "groupId": str(group.id),
        "title": "New allergen sheet",
        "body": "Read it before your next shift.",
        **fields,
    }


def create_post(group, author, **fields):
    request = CreatePostRequest.model_validate(build_post_request(group, **fields))
    return db.session.get_one(Post, post_service.create_post(author, group, request))
