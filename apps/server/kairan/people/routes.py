from kairan.core.routing import create_blueprint
from kairan.people import queries
from kairan.people.schemas import PeopleQuery, PersonPage
from kairan.users.access import get_current_user

blueprint = create_blueprint("people")


@blueprint.get("/people", responses={200: PersonPage})
def search_people(query: PeopleQuery) -> PersonPage:
    """Search the caller's active colleagues by name or home store, the caller's store first."""
    return queries.search_people(get_current_user(), query)
