from kairan.core.routing import create_blueprint
from kairan.profile import queries
from kairan.profile.schemas import CurrentUser
from kairan.users.access import get_current_user

blueprint = create_blueprint("profile")


@blueprint.get("/me", responses={200: CurrentUser})
def get_profile() -> CurrentUser:
    """Get the caller's own record."""
    return queries.get_profile(get_current_user())
