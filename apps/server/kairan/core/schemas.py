"""Base classes and field types for request and response models."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

from kairan.core.text import fold_text, normalize_code


class Schema(BaseModel):
    """A JSON object: camelCase on the wire, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class OptionalBodySchema(Schema):
    """A request body whose fields are all optional, so that a client may omit the body."""

    @model_validator(mode="before")
    @classmethod
    def replace_missing_body(cls, body: object) -> object:
        return {} if body is None else body


class QuerySchema(Schema):
    """The parameters of a query string. An empty value, as in `?tagId=`, counts as omitted."""

    @model_validator(mode="before")
    @classmethod
    def remove_empty_values(cls, parameters: dict[str, object]) -> dict[str, object]:
        return {name: value for name, value in parameters.items() if value != ""}

    @classmethod
    @cache
    def model_json_schema(cls, **options: Any) -> dict[str, Any]:  # type: ignore[override]  # `cache` erases the signature.
        # flask-openapi3 calls this on every request, and generating a schema takes a millisecond.
        return super().model_json_schema(**options)


def parse_email_address(text: str) -> str:
    try:
        address = validate_email(fold_text(text).strip(), test_environment=True)
    except EmailNotValidError:
        raise ValueError("Enter an e-mail address such as name@example.com.") from None
    return address.normalized


# Text that a user typed, without surrounding whitespace. PostgreSQL cannot store NUL.
UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
RequiredText = Annotated[UserText, Field(min_length=1)]
ClientId = Annotated[
    RequiredText,
    Field(max_length=64, description="Chosen by the client; makes a resend idempotent."),
]
TypedCode = Annotated[RequiredText, Field(max_length=64), AfterValidator(normalize_code)]
EmailAddress = Annotated[RequiredText, Field(max_length=254), AfterValidator(parse_email_address)]
# The bounds keep conversion between time zones within the range of `datetime`.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]
