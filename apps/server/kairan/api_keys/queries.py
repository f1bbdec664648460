from uuid import UUID

from sqlalchemy import select

from kairan.api_keys.models import ApiKey
from kairan.api_keys.schemas import ApiKeyResponse
from kairan.core.database import db


def list_api_keys(org_id: UUID) -> list[ApiKeyResponse]:
    api_keys = db.session.scalars(
        select(ApiKey).filter_by(org_id=org_id).order_by(ApiKey.created_at.desc())
    )
    return [ApiKeyResponse.model_validate(api_key, from_attributes=True) for api_key in api_keys]
