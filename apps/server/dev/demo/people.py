"""The demo organization, its stores and its staff."""

import random
import unicodedata
from dataclasses import dataclass, field
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import update

from kairan.auth.service import add_user
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.groups.models import Group, GroupType, Membership
from kairan.organizations.service import create_organization
from kairan.users.models import Role, User, UserStatus


class DemoAccount(NamedTuple):
    email: str
    name: str
    description: str


DEMO_ACCOUNTS = (
    DemoAccount("ren@example.com", "Ren Sato", "Employee, Harbor Street"),
    DemoAccount("maya@example.com", "Maya Okafor", "Manager, Harbor Street"),
    DemoAccount("grace@example.com", "Grace Kim", "HQ admin, Juniper Coffee"),
)

HQ_STAFF = "Grace Kim, Daniel Moreau, Ingrid Solberg, Kwame Boateng"

# The first person of each store is its manager. First names are unique, and form the addresses.
STORE_STAFF = {
    "Harbor Street": (
        "Maya Okafor, Ren Sato, Lucía Vega, Tom Becker, Priya Nair, Hana Mori, Elias Novak, "
        "Chloe Martin, Samir Aziz, Nora Quinn, Diego Ramos, Yuki Tanaka, Amara Diallo"
    ),
    "Old Town": (
        "Felix Wagner, Jonas Lind, Sofia Rossi, Mateo Cruz, Aiko Hayashi, Liam Doyle, "
        "Zara Malik, Emil Berg, Ines Costa, Kofi Mensah, Greta Holm, Arjun Mehta"
    ),
    "Central Station": (
        "Leila Farouk, Omar Haddad, Ben Carter, Mei Lin, Pavel Horak, Tara Singh, Hugo Blanc, "
        "Nia Brooks, Kenji Ito, Rosa Delgado, Ivan Petrov, Alma Nyberg, Theo Grant, Dina Saleh, "
        "Marco Bianchi, Suki Park, Oscar Reyes, Freya Walsh"
    ),
    "Airport": (
        "Victor Osei, Anya Sokol, Caleb Wright, Rina Kato, Jamal Idris, Elsa Dahl, Pedro Alves, "
        "Mina Cho, Luca Ferri, Noor Rahman, Sean Murphy, Talia Levi, Bruno Silva, Keiko Abe, "
        "Adam Kowal, Fatima Noor"
    ),
    "Riverside": (
        "Clara Jensen, Ravi Patel, Molly Hughes, Sota Endo, Imani Cole, Erik Strand, Paula Ortiz, "
        "Yusuf Demir, Lena Vogel, Owen Price, Bianca Popa, Tariq Nasser, Jade Nguyen"
    ),
    "University": (
        "Andre Laurent, Wen Zhao, Isla Reid, Niko Laine, Carmen Ruiz, Haruto Ono, Esme Clarke, "
        "Dev Kapoor, Lotte Visser"
    ),
}


@dataclass
class DemoChain:
    """The seeded records, for the later seeding steps."""

    groups_by_name: dict[str, Group] = field(default_factory=dict)
    users_by_name: dict[str, User] = field(default_factory=dict)
    staff_by_group_name: dict[str, list[User]] = field(default_factory=dict)

    def add_member(self, group: Group, role: Role, name: str) -> None:
        first_name = unicodedata.normalize("NFKD", name.split()[0]).encode("ascii", "ignore")
        user = add_user(group, role, f"{first_name.decode().lower()}@example.com", name)
        self.groups_by_name[group.name] = group
        self.users_by_name[name] = user
        self.staff_by_group_name.setdefault(group.name, []).append(user)


def seed_people() -> DemoChain:
    chain = DemoChain()
    admin_invite = create_organization("Juniper Coffee")
    hq_group = db.session.get_one(Group, admin_invite.group_id)
    db.session.delete(admin_invite)
    for name in HQ_STAFF.split(", "):
        chain.add_member(hq_group, Role.HQ_ADMIN, name)

    for store_name, staff_names in STORE_STAFF.items():
        store = Group(org_id=hq_group.org_id, type=GroupType.STORE, name=store_name)
        db.session.add(store)
        for index, name in enumerate(staff_names.split(", ")):
            chain.add_member(store, Role.EMPLOYEE if index else Role.MANAGER, name)

    now = get_current_time()
    for name, user in chain.users_by_name.items():
        day_count = 0 if name == "Hana Mori" else random.Random(name).randint(90, 1200)
        joined_at = now - timedelta(days=day_count)
        db.session.execute(
            update(Membership).filter_by(user_id=user.id).values(joined_at=joined_at)
        )
    db.session.execute(
        update(User).where(User.id == Membership.user_id).values(created_at=Membership.joined_at)
    )
    for name in ("Lucía Vega", "Mei Lin", "Elsa Dahl"):
        user = chain.users_by_name[name]
        user.status = UserStatus.PRIVATE
        user.status_until = (now + timedelta(hours=9)).replace(minute=0, second=0, microsecond=0)
    return chain
