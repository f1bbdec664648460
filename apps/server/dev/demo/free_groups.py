"""Free groups across the demo stores, each with a few posts."""

from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import update

from dev.demo.people import DemoChain
from dev.demo.post_texts import PostText
from dev.demo.posts import publish_demo_post
from kairan.core.database import db
from kairan.free_groups.service import create_free_group
from kairan.groups.models import Membership


class DemoGroup(NamedTuple):
    name: str
    # The first person is the owner. Posts are written by the members in this order.
    member_names: str
    posts: tuple[PostText, ...]


BARISTA_TRAINERS = DemoGroup(
    "Barista trainers",
    "Maya Okafor, Jonas Lind, Omar Haddad, Rina Kato, Sofia Rossi, Ren Sato, Priya Nair, "
    "Aiko Hayashi, Mateo Cruz, Mei Lin, Ben Carter, Tara Singh, Kenji Ito, Anya Sokol, "
    "Pedro Alves, Mina Cho, Ravi Patel, Molly Hughes, Imani Cole, Wen Zhao, Isla Reid, Niko Laine",
    (
        PostText(
            "Trainer day is set",
            "We meet at the roastery on the first Tuesday of next month. Bring your own tamper.",
            ("Meetups",),
        ),
        PostText(
            "Recipe for the winter blend",
            "18 g in, 38 g out, 28 seconds. It turns sour quickly below 26, so taste every hour.",
            ("Recipes",),
        ),
        PostText(
            "Practise steaming without wasting milk",
            "Cold water and one drop of dish soap foams like milk. Our starters learned in a day.",
            ("Teaching tips",),
        ),
        PostText(
            "Oat milk splits in the filter roast",
            "Keeping it under 55 °C and pouring slowly fixed it for us at the Airport.",
            ("Recipes",),
        ),
        PostText(
            "A first-week checklist for new baristas",
            "Day one is cleaning and tasting only. Shots start on day two, milk on day four.",
            ("Teaching tips",),
        ),
    ),
)
RUNNING_CLUB = DemoGroup(
    "Running club",
    "Ren Sato, Liam Doyle, Nia Brooks, Tom Becker, Greta Holm, Hugo Blanc, Elsa Dahl, "
    "Owen Price, Carmen Ruiz",
    (
        PostText(
            "Easy 5 km on Sunday",
            "We start at the harbor steps at 8:00. Nobody gets left behind, and coffee is on me.",
            ("Runs",),
        ),
    ),
)
STORE_MANAGERS = DemoGroup(
    "Store managers",
    "Grace Kim, Felix Wagner, Maya Okafor, Leila Farouk, Victor Osei, Clara Jensen, Andre Laurent",
    (
        PostText(
            "Spring rota drafts by the 20th",
            "Tell us early if you're short, so that we can line up helpers from nearby stores.",
            ("Rota",),
        ),
        PostText(
            "A spare grinder is free to borrow",
            "It's serviced and has new burrs. Pick it up from Old Town any morning.",
            ("Equipment",),
        ),
    ),
)


def seed_free_groups(chain: DemoChain) -> None:
    for name, member_names, posts in (BARISTA_TRAINERS, RUNNING_CLUB, STORE_MANAGERS):
        members = [chain.users_by_name[member_name] for member_name in member_names.split(", ")]
        group = create_free_group(members[0], name, [member.id for member in members])
        db.session.execute(
            update(Membership)
            .filter_by(group_id=group.id)
            .values(joined_at=group.created_at - timedelta(days=60))
        )
        for index, text in enumerate(posts):
            publish_demo_post(group, members[index], text, timedelta(minutes=200 + 770 * index))
