from flask import g

from kairan.core.routing import create_blueprint
from kairan.push import service
from kairan.push.schemas import RegisterDeviceRequest

blueprint = create_blueprint("push")


@blueprint.put("/me/push-device", responses={204: None})
def register_device(body: RegisterDeviceRequest) -> None:
    """Send the caller's pushes to this device until its session ends."""
    service.register_device(g.session_id, body)
