from dev.demo.people import DemoChain
from kairan.invites.schemas import CreateInviteRequest
from kairan.invites.service import create_invite
from kairan.users.models import Role

INVITES = (
    ("Maya Okafor", "Harbor Street", Role.EMPLOYEE, 3),
    ("Grace Kim", "University", Role.MANAGER, 1),
    ("Victor Osei", "Airport", Role.EMPLOYEE, 1),
    ("Felix Wagner", "Old Town", Role.EMPLOYEE, 8),
)


def seed_invites(chain: DemoChain) -> None:
    for creator_name, store_name, role, uses_left in INVITES:
        store = chain.groups_by_name[store_name]
        request = CreateInviteRequest(group_id=store.id, role=role, uses_left=uses_left)
        create_invite(chain.users_by_name[creator_name], store, request)
