from dev.demo.broadcasts import seed_broadcasts
from dev.demo.comments import seed_comments
from dev.demo.companion import seed_companion_tools
from dev.demo.free_groups import seed_free_groups
from dev.demo.help_stores import seed_help_stores
from dev.demo.invites import seed_invites
from dev.demo.notices import seed_notices
from dev.demo.people import seed_people
from dev.demo.post_files import seed_post_files
from dev.demo.posts import seed_posts
from dev.demo.read_markers import seed_read_markers
from dev.demo.rooms import seed_rooms
from kairan.core.database import db


def seed_demo_data() -> None:
    chain = seed_people()
    seed_posts(chain)
    seed_post_files(chain)
    seed_comments(chain)
    seed_notices(chain)
    # Before the helpers join, who would otherwise receive the reports of two stores.
    seed_companion_tools(chain)
    seed_help_stores(chain)
    seed_broadcasts(chain)
    seed_free_groups(chain)
    seed_invites(chain)
    seed_rooms(chain)
    seed_read_markers()
    db.session.commit()
