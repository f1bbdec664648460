from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, or_, select, true

from kairan.core.database import IdExpression
from kairan.core.name_search import contains_word
from kairan.core.pagination import paginate_by_text
from kairan.core.rows import fetch_responses
from kairan.groups.access import select_readable_group_ids
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, Group, Membership, MembershipKind
from kairan.groups.queries import HOME_STORE_NAME
from kairan.people.schemas import PeopleQuery, Person, PersonPage
from kairan.users.models import IS_ACTIVE_USER, User
from kairan.users.queries import USER_SUMMARY_COLUMNS

HOME_MEMBER_IDS = (
    select(Membership.user_id).where(Membership.kind == MembershipKind.HOME).correlate(None)
)


def select_colleague_ids(user_id: IdExpression) -> Select[UUID]:
    """Select the active members of the groups that `user_id` can read, `user_id` included."""
    return (
        select(Membership.user_id)
        .where(Membership.group_id.in_(select_readable_group_ids(user_id)), IS_ACTIVE_MEMBERSHIP)
        .correlate_except(Membership)
    )


def select_home_store_id(user_id: UUID) -> Select[UUID]:
    return HOME_MEMBER_IDS.with_only_columns(Membership.group_id).where(
        Membership.user_id == user_id
    )


def build_search_condition(org_id: UUID, search_text: str) -> ColumnElement[bool]:
    """Match a `User` if each word of `search_text` is in their name or their home store's name."""

    def match_word(word: str) -> ColumnElement[bool]:
        store_member_ids = HOME_MEMBER_IDS.join(Group).where(
            Group.org_id == org_id, contains_word(Group.search_name, word)
        )
        return or_(contains_word(User.search_name, word), User.id.in_(store_member_ids))

    return and_(true(), *map(match_word, search_text.split()))


def search_people(user: User, query: PeopleQuery) -> PersonPage:
    shares_home_store = User.id.in_(
        HOME_MEMBER_IDS.where(Membership.group_id.in_(select_home_store_id(user.id)))
    )
    sort_key = case((shares_home_store, "0"), else_="1") + User.search_name
    keys = select(sort_key, User.id).where(
        User.org_id == user.org_id,
        User.id != user.id,
        IS_ACTIVE_USER,
        build_search_condition(user.org_id, query.search_text),
    )
    if query.scope == "shared_groups":
        keys = keys.where(User.id.in_(select_colleague_ids(user.id)))

    page = paginate_by_text(keys, query)
    statement = (
        select(*USER_SUMMARY_COLUMNS, HOME_STORE_NAME, shares_home_store.label("shares_home_store"))
        .where(User.id.in_(page.ids))
        .order_by(sort_key, User.id)
    )
    people = fetch_responses(Person, statement)
    return PersonPage(items=people, next_cursor=page.next_cursor)
