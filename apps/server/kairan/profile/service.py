from uuid import UUID

from kairan.attachments.models import AttachmentKind
from kairan.attachments.service import delete_detached_attachments, lock_own_attachments
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.errors import InvalidFieldError
from kairan.events.service import publish_event
from kairan.profile.queries import get_user_summary, select_viewer_ids
from kairan.profile.schemas import SetStatusRequest, UpdateProfileRequest, UserChangedEvent
from kairan.users.models import User, UserStatus


def set_status(user: User, request: SetStatusRequest) -> None:
    status_until = request.status_until if request.status is UserStatus.PRIVATE else None
    if status_until and status_until <= get_current_time():
        raise InvalidFieldError("statusUntil", "Choose an end time in the future.")

    user.status = request.status
    user.status_until = status_until
    db.session.commit()

    publish_user_change(user)


def update_profile(user: User, request: UpdateProfileRequest) -> None:
    previous_avatar_key = user.avatar_key
    if "avatar_key" in request.model_fields_set:
        user.avatar_key = get_avatar_key(user, request.avatar_key) if request.avatar_key else None
    if request.display_name and request.display_name != user.display_name:
        user.previous_names = sorted({*user.previous_names, user.display_name})
        user.display_name = request.display_name
    db.session.commit()

    publish_user_change(user)
    if previous_avatar_key:
        delete_detached_attachments([UUID(previous_avatar_key)])


def get_avatar_key(user: User, attachment_id: UUID) -> str:
    """Return the key for `attachment_id`, which must be an image that `user` uploaded."""
    [attachment] = lock_own_attachments(user, [attachment_id], field="avatarKey")
    if attachment.kind is not AttachmentKind.IMAGE:
        raise InvalidFieldError("avatarKey", "Choose a photo for your profile.")
    return str(attachment.id)


def publish_user_change(user: User) -> None:
    publish_event(UserChangedEvent(user=get_user_summary(user)), select_viewer_ids(user))
