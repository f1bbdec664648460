from typing import ClassVar

from kairan.core.schemas import Schema


class Event(Schema):
    """A socket payload. Every direct subclass appears under `ServerEvents` in the OpenAPI file."""

    event_name: ClassVar[str]
