from uuid import UUID

from kairan.users.schemas import UserSummary


class CurrentUser(UserSummary):
    email: str
    org_id: UUID
    org_name: str
    home_store_id: UUID
    home_store_name: str
