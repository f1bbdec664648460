"""Translation of pydantic errors into messages for users."""

from typing import NoReturn, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake

from kairan.core.errors import InvalidFieldError

MESSAGE_TEMPLATES = {
    "missing": "{label} is required.",
    "string_too_short": "{label} can't be empty.",
    "string_too_long": "{label} can be at most {max_length:,} characters.",
    "string_pattern_mismatch": "{label} contains a character that can't be used.",
    "too_short": "{label}: choose at least {min_length:,}.",
    "too_long": "{label}: choose at most {max_length:,}.",
    "greater_than_equal": "{label} must be at least {ge}.",
    "less_than_equal": "{label} can be at most {le}.",
    "float_type": "{label} must be a number.",
    "float_parsing": "{label} must be a plain number, such as 78.5.",
    "extra_forbidden": "This field isn't known. Check its spelling.",
    "timezone_aware": "{label} needs a time zone.",
    "value_error": "{error}",
}
DEFAULT_TEMPLATE = "{label} isn't valid."

RequestT = TypeVar("RequestT", bound=BaseModel)


def convert_validation_error(error: ValidationError) -> InvalidFieldError:
    """Describe the first failure in `error`."""
    failure = error.errors()[0]
    field_names = [part for part in failure["loc"] if isinstance(part, str)]
    if not field_names and failure["type"] != "value_error":
        return InvalidFieldError(None, "The request must be a JSON object.")

    field = field_names[-1] if field_names else None
    label = to_snake(field or "").replace("_", " ").capitalize()
    template = MESSAGE_TEMPLATES.get(failure["type"], DEFAULT_TEMPLATE)
    return InvalidFieldError(field, template.format(label=label, **failure.get("ctx", {})))


def raise_invalid_field(error: ValidationError) -> NoReturn:
    raise convert_validation_error(error)


def parse_request(schema: type[RequestT], payload: object) -> RequestT:
    """Validate a `payload` that no route decorator has validated."""
    try:
        return schema.model_validate(payload)
    except ValidationError as error:
        raise_invalid_field(error)
