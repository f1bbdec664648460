from kairan.admin import queries
from kairan.admin.schemas import AdminOverview
from kairan.core.routing import create_blueprint
from kairan.users.access import get_current_admin_user

blueprint = create_blueprint("admin")


@blueprint.get("/admin/overview", responses={200: AdminOverview})
def get_admin_overview() -> AdminOverview:
    """Summarize what the caller administers. For managers and HQ admins."""
    return queries.get_overview(get_current_admin_user())
