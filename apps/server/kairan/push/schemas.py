from pydantic import Field

from kairan.core.schemas import Schema
from kairan.push.models import PushPlatform


class RegisterDeviceRequest(Schema):
    platform: PushPlatform
    token: str = Field(
        max_length=1024, pattern=r"^[!-~]+$", description="The APNs or FCM device token."
    )
