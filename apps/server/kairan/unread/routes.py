from kairan.core.routing import create_blueprint
from kairan.unread import queries
from kairan.unread.schemas import GroupCountsPage
from kairan.users.access import get_current_user

blueprint = create_blueprint("unread")


@blueprint.get("/me/group-counts", responses={200: GroupCountsPage})
def list_group_counts() -> GroupCountsPage:
    """Count the posts that await the caller in each of their groups."""
    return GroupCountsPage(items=queries.list_group_counts(get_current_user()))
