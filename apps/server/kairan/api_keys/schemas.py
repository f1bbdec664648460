from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from kairan.core.pagination import Page
from kairan.core.schemas import RequiredText, Schema


class ApiKeyPath(BaseModel):
    api_key_id: UUID


class CreateApiKeyRequest(Schema):
    name: RequiredText = Field(max_length=60)


class CreatedApiKey(Schema):
    id: UUID
    name: str
    secret: str = Field(description="The bearer token. No later response contains it.")


class ApiKeyResponse(Schema):
    id: UUID
    name: str
    secret_suffix: str = Field(description="The last characters of the secret.")
    created_at: datetime
    last_used_at: datetime | None


class ApiKeyPage(Page[ApiKeyResponse]):
    pass
