from typing import Annotated
from uuid import UUID

import werkzeug.datastructures
from flask import request
from flask_openapi3.models.file import FileStorage
from pydantic import AfterValidator, BaseModel, Field, field_validator

from kairan.attachments.models import AttachmentKind
from kairan.core.schemas import Schema


def remove_duplicates(attachment_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(attachment_ids))


AttachmentIds = Annotated[list[UUID], Field(max_length=10), AfterValidator(remove_duplicates)]


class AttachmentPath(BaseModel):
    attachment_id: UUID


class UploadForm(Schema):
    file: FileStorage
    file_name: str | None = Field(
        default=None, description="Replaces the name of the part, which phones percent-encode."
    )

    @field_validator("file")
    @classmethod
    def require_file_part(cls, part: object) -> object:
        if not isinstance(part, werkzeug.datastructures.FileStorage):
            raise ValueError("Choose a file to attach.")
        return part

    @field_validator("file_name", mode="before")
    @classmethod
    def read_unparsed_name(cls, _parsed_name: object) -> str | None:
        # flask-openapi3 parses each form value as JSON, which turns the name "1.50" into a number.
        return request.form.get("fileName")


class AttachmentResponse(Schema):
    id: UUID
    owner_id: UUID
    kind: AttachmentKind
    mime: str
    size_bytes: int
    storage_key: str = Field(description="Names the encrypted file. Downloads use `id`.")
    file_name: str
    width: int | None = Field(description="In pixels. Null for a document.")
    height: int | None
