from uuid import UUID

from kairan.api_keys.models import ApiKey
from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.users.models import Role, User


def get_administered_api_key(user: User, api_key_id: UUID) -> ApiKey:
    api_key = db.session.get(ApiKey, api_key_id)
    if api_key is None or api_key.org_id != user.org_id or user.role is not Role.HQ_ADMIN:
        raise NotFoundError("This key has already been revoked.")
    return api_key
