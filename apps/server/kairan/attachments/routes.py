from http import HTTPStatus

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from kairan.attachments import service
from kairan.attachments.errors import FileTooLargeError
from kairan.attachments.schemas import AttachmentResponse, UploadForm
from kairan.core.database import db
from kairan.core.error_handlers import HttpError, handle_exception
from kairan.core.rate_limits import limiter
from kairan.core.routing import create_blueprint
from kairan.core.settings import get_settings
from kairan.users.access import get_current_user
from kairan.users.rate_limits import get_user_rate_key

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = max(service.MAX_BYTES_BY_KIND.values()) + MULTIPART_OVERHEAD_BYTES

blueprint = create_blueprint("attachments")

limit_upload_rate = limiter.limit(
    lambda: get_settings().upload_rate_limit,
    key_func=get_user_rate_key,
    error_message="You're attaching files too quickly.",
)


@blueprint.before_request
def prepare_upload() -> None:
    request.max_content_length = MAX_UPLOAD_BODY_BYTES
    # Ends the transaction of the token check, so that a slow upload holds no pooled connection.
    db.session.commit()


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_body(_error: RequestEntityTooLarge) -> HttpError:
    return handle_exception(FileTooLargeError(service.TOO_LARGE_MESSAGE))


@blueprint.post("/attachments", responses={201: AttachmentResponse})
@limit_upload_rate
def upload_attachment(form: UploadForm) -> tuple[AttachmentResponse, HTTPStatus]:
    """Store an image of up to 10 MB or a document of up to 20 MB. The content decides the type."""
    file_name = form.file_name or form.file.filename or ""
    attachment = service.create_attachment(get_current_user(), form.file.stream, file_name)
    return AttachmentResponse.model_validate(attachment, from_attributes=True), HTTPStatus.CREATED
