from kairan.core.database import db
from kairan.groups.models import Group, GroupType
from kairan.invites.models import Invite
from kairan.users.models import Organization, Role

HQ_GROUP_NAME = "Headquarters"


def create_organization(name: str) -> Invite:
    """Create an organization with its HQ group, and return the invite for its first admin."""
    organization = Organization(name=name)
    db.session.add(organization)
    db.session.flush()

    hq_group = Group(org_id=organization.id, type=GroupType.HQ, name=HQ_GROUP_NAME)
    db.session.add(hq_group)
    db.session.flush()

    invite = Invite(org_id=organization.id, group_id=hq_group.id, role=Role.HQ_ADMIN)
    db.session.add(invite)
    db.session.commit()
    return invite
