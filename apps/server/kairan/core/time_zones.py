from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

TIME_ZONE_NAMES = available_timezones()


def validate_time_zone_name(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("Use a time zone such as Asia/Tokyo.")
    return name


TimeZoneName = Annotated[
    str, Field(description="An IANA time zone name."), AfterValidator(validate_time_zone_name)
]
