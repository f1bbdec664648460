from http import HTTPStatus

from kairan.core.routing import create_blueprint
from kairan.erasure import service
from kairan.erasure.schemas import DeletionRequestResponse
from kairan.users.access import get_current_user

blueprint = create_blueprint("erasure")


@blueprint.post("/me/deletion-request", responses={202: DeletionRequestResponse})
def request_deletion() -> tuple[DeletionRequestResponse, HTTPStatus]:
    """Sign the caller out everywhere and start erasing their data. Not for the last HQ admin."""
    deletion_request = service.request_deletion(get_current_user())
    response = DeletionRequestResponse.model_validate(deletion_request, from_attributes=True)
    return response, HTTPStatus.ACCEPTED
