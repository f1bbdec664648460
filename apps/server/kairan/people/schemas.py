from typing import Literal

from pydantic import Field

from kairan.core.name_search import NameSearchQuery
from kairan.core.pagination import Page
from kairan.users.schemas import UserSummary


class PeopleQuery(NameSearchQuery):
    scope: Literal["organization", "shared_groups"] = Field(
        default="organization",
        description="`shared_groups` keeps only people who share a group with the caller.",
    )


class Person(UserSummary):
    home_store_name: str
    shares_home_store: bool = Field(description="Whether the caller has the same home store.")


class PersonPage(Page[Person]):
    pass
