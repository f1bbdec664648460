from http import HTTPStatus

from kairan.core.pagination import PageQuery
from kairan.core.routing import create_blueprint
from kairan.groups.access import get_administered_group
from kairan.invites import queries, service
from kairan.invites.access import get_administered_invite
from kairan.invites.schemas import CreateInviteRequest, InvitePage, InvitePath, InviteResponse
from kairan.users.access import get_current_admin_user, get_current_user, lock_current_user

blueprint = create_blueprint("invites")


@blueprint.post("/invites", responses={201: InviteResponse})
def create_invite(body: CreateInviteRequest) -> tuple[InviteResponse, HTTPStatus]:
    """Create an invite code. Managers invite employees; HQ admins invite any role."""
    user = lock_current_user()
    group = get_administered_group(user, body.group_id)
    invite = service.create_invite(user, group, body)
    return queries.get_invite_response(invite), HTTPStatus.CREATED


@blueprint.get("/invites", responses={200: InvitePage})
def list_invites(query: PageQuery) -> InvitePage:
    """List the active invites that the caller could have created, newest first."""
    return queries.get_invite_page(get_current_admin_user(), query)


@blueprint.get("/invites/<uuid:invite_id>", responses={200: InviteResponse})
def get_invite(path: InvitePath) -> InviteResponse:
    """Get an invite, active or not."""
    return queries.get_invite_response(get_administered_invite(get_current_user(), path.invite_id))


@blueprint.delete("/invites/<uuid:invite_id>", responses={204: None})
def revoke_invite(path: InvitePath) -> None:
    """Make an invite expire now. Idempotent."""
    service.revoke_invite(get_administered_invite(get_current_user(), path.invite_id))
