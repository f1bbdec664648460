from kairan.core.routing import create_blueprint
from kairan.groups.access import get_readable_group
from kairan.groups.schemas import GroupPath
from kairan.tags import queries
from kairan.tags.schemas import TagPage
from kairan.users.access import get_current_user

blueprint = create_blueprint("tags")


@blueprint.get("/groups/<uuid:group_id>/tags", responses={200: TagPage})
def list_tags(path: GroupPath) -> TagPage:
    """List a group's tags with their post counts, most used first."""
    group = get_readable_group(get_current_user(), path.group_id)
    return TagPage(items=queries.list_tags(group))
