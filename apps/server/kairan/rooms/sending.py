from sqlalchemy import bindparam

from kairan.attachments.service import lock_own_attachments
from kairan.core.database import db
from kairan.core.errors import InvalidFieldError, NotFoundError
from kairan.mentions.queries import filter_mentioned_ids
from kairan.notices.models import NoticeType
from kairan.notices.service import NoticeBatch, add_notices, deliver_notices
from kairan.push.service import deliver_pushes
from kairan.rooms.access import ROOM_ID, ROOM_NOT_FOUND_MESSAGE, VIEWER_CAN_READ_MESSAGE
from kairan.rooms.delivery import prepare_delivery, publish_message
from kairan.rooms.log import NewEntry, add_entry
from kairan.rooms.message_queries import MESSAGE_ROWS, fetch_messages, load_quotes
from kairan.rooms.models import Message, MessageKind, RoomMember
from kairan.rooms.queries import select_room_member_ids
from kairan.rooms.schemas import MessageResponse, SendMessageRequest
from kairan.users.access import VIEWER_ID
from kairan.users.models import User

SENT_MESSAGE_ROW = MESSAGE_ROWS.join(RoomMember, VIEWER_CAN_READ_MESSAGE).where(
    Message.sender_id == VIEWER_ID,
    Message.room_id == ROOM_ID,
    Message.client_id == bindparam("client_id"),
)


def send_message(sender: User, request: SendMessageRequest) -> MessageResponse:
    """Store and deliver a message. A repeated `client_id` returns the first message."""
    new_messages = add_entry(prepare_entry(sender, request))
    if not new_messages:
        db.session.rollback()
        return get_sent_message(sender, request)

    (message,) = new_messages
    load_quotes(sender, [message])
    audience = prepare_delivery(message)
    # Membership is read under the room's lock, so no message can follow its sender's removal.
    if not audience.includes_sender:
        db.session.rollback()
        raise NotFoundError(ROOM_NOT_FOUND_MESSAGE)
    notice_batches = add_mention_notices(message)
    db.session.commit()

    publish_message(message, audience)
    deliver_notices(*notice_batches)
    deliver_pushes()
    return message


def prepare_entry(sender: User, request: SendMessageRequest) -> NewEntry:
    """Check what `request` refers to. Plain text executes no statement."""
    if request.attachment_id:
        lock_own_attachments(sender, [request.attachment_id], field="attachmentId")
    if request.reply_to_id:
        quoted = db.session.get(Message, request.reply_to_id)
        if not quoted or quoted.room_id != request.room_id or quoted.kind is not MessageKind.USER:
            raise InvalidFieldError("replyToId", "You can only reply to a message in this room.")
    mentioned_ids = request.mentioned_user_ids and filter_mentioned_ids(
        request.mentioned_user_ids, select_room_member_ids(request.room_id)
    )
    return NewEntry(
        request.room_id,
        sender.id,
        MessageKind.USER,
        client_id=request.client_id,
        text=request.text or None,
        attachment_id=request.attachment_id,
        mentioned_user_ids=mentioned_ids,
        reply_to_id=request.reply_to_id,
    )


def get_sent_message(sender: User, request: SendMessageRequest) -> MessageResponse:
    parameters = {
        "viewer_id": sender.id,
        "target_room_id": request.room_id,
        "client_id": request.client_id,
    }
    messages = fetch_messages(SENT_MESSAGE_ROW, parameters)
    if not messages:
        raise NotFoundError(ROOM_NOT_FOUND_MESSAGE)
    load_quotes(sender, messages)
    return messages[0]


def add_mention_notices(message: MessageResponse) -> list[NoticeBatch]:
    if not message.mentions:
        return []
    mentioned_ids = [mention.id for mention in message.mentions]
    return [add_notices(NoticeType.MENTION, message.id, message.sender_id, mentioned_ids)]
