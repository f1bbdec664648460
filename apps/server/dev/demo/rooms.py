"""Demo rooms, written through the real services and then backdated."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from dev.demo.files import create_demo_document, create_demo_photo
from dev.demo.people import DemoChain
from dev.demo.room_texts import ROOM_TEXTS, MessageText, RoomText
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.notices.models import Notice
from kairan.rooms.models import Message, Room, RoomMember
from kairan.rooms.schemas import CreateRoomRequest, SendMessageRequest
from kairan.rooms.sending import send_message
from kairan.rooms.service import open_room, set_muted
from kairan.users.models import User


def seed_rooms(chain: DemoChain) -> None:
    users = {name.split()[0]: user for name, user in chain.users_by_name.items()}
    for room_text in ROOM_TEXTS:
        seed_room(room_text, users)


def seed_room(room_text: RoomText, users: dict[str, User]) -> None:
    members = [users[name] for name in room_text.members.split()]
    member_ids = [member.id for member in members]
    room_id = open_room(members[0], CreateRoomRequest(name=room_text.name, member_ids=member_ids))

    message_id = None
    for message_text in room_text.messages:
        sender, text = users[message_text.sender], message_text.text
        request = SendMessageRequest(
            client_id=str(uuid4()),
            room_id=room_id,
            text=text,
            attachment_id=create_file(sender, message_text),
            reply_to_id=message_id if message_text.replies_to_previous else None,
            mentioned_user_ids=[user.id for user in members if f"@{user.display_name}" in text],
        )
        message_id = send_message(sender, request).id
        backdate_message(room_id, message_id, message_text.minutes_ago)

    message_count = len(room_text.messages)
    markers = update(RoomMember).filter_by(room_id=room_id)
    db.session.execute(markers.values(read_sequence_number=message_count))
    if room_text.unread:
        name, unread_count = room_text.unread
        marker = markers.filter_by(user_id=users[name].id)
        db.session.execute(marker.values(read_sequence_number=message_count - unread_count))
    if room_text.muted_by:
        set_muted(users[room_text.muted_by], room_id, muted=True)


def create_file(owner: User, message_text: MessageText) -> UUID | None:
    match message_text.file:
        case None:
            return None
        case "photo":
            return create_demo_photo(owner, "retail-shelf").id
        case title:
            return create_demo_document(owner, title, message_text.text).id


def backdate_message(room_id: UUID, message_id: UUID, minutes_ago: int) -> None:
    sent_at = get_current_time() - timedelta(minutes=minutes_ago)
    db.session.execute(update(Message).filter_by(id=message_id).values(sent_at=sent_at))
    db.session.execute(update(Room).filter_by(id=room_id).values(last_message_at=sent_at))
    db.session.execute(update(Notice).filter_by(ref_id=message_id).values(created_at=sent_at))
