from uuid import UUID

from sqlalchemy import Select, and_, select

from kairan.core.pagination import PageQuery, paginate_descending
from kairan.core.rows import fetch_response, fetch_responses
from kairan.groups.models import Group
from kairan.invites.access import is_administered_by
from kairan.invites.models import IS_USABLE_INVITE, Invite
from kairan.invites.schemas import InvitePage, InviteResponse
from kairan.users.models import User

IS_ACTIVE_INVITE = and_(IS_USABLE_INVITE, ~Group.archived)

INVITES = (
    select(
        Invite.id,
        Invite.code,
        Invite.org_id,
        Invite.group_id,
        Group.name.label("group_name"),
        Invite.role,
        Invite.uses_left,
        Invite.expires_at,
        IS_ACTIVE_INVITE.label("is_active"),
    )
    .join_from(Invite, Group)
    .order_by(Invite.created_at.desc(), Invite.id.desc())
)


def select_active_invite_ids(user: User) -> Select[UUID]:
    return select(Invite.id).join(Group).where(is_administered_by(user), IS_ACTIVE_INVITE)


def get_invite_page(user: User, query: PageQuery) -> InvitePage:
    keys = select_active_invite_ids(user).with_only_columns(Invite.created_at, Invite.id)
    page = paginate_descending(keys, query)
    invites = fetch_responses(InviteResponse, INVITES.where(Invite.id.in_(page.ids)))
    return InvitePage(items=invites, next_cursor=page.next_cursor)


def get_invite_response(invite: Invite) -> InviteResponse:
    return fetch_response(InviteResponse, INVITES.where(Invite.id == invite.id))
