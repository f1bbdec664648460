from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from kairan.attachments.schemas import AttachmentResponse
from kairan.core.errors import ErrorResponse
from kairan.core.pagination import Page, PageQuery
from kairan.core.schemas import ClientId, Schema, UserText
from kairan.events.schemas import Event
from kairan.mentions.schemas import Mention, MentionedUserIds
from kairan.rooms.models import MessageKind
from kairan.users.schemas import UserSummary

MAX_MEMBER_COUNT = 200
MAX_SEQUENCE_NUMBER = 2**31 - 1

RoomName = Annotated[UserText, Field(max_length=60)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_MEMBER_COUNT)]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class RoomPath(BaseModel):
    room_id: UUID


class RoomMemberPath(RoomPath):
    user_id: UUID


class MessagePath(BaseModel):
    message_id: UUID


class CreateRoomRequest(Schema):
    member_ids: MemberIds
    name: RoomName | None = None


class RenameRoomRequest(Schema):
    name: RoomName | None = Field(description="Null or blank removes the name.")


class AddRoomMembersRequest(Schema):
    member_ids: MemberIds


class MuteRoomRequest(Schema):
    muted: bool


class MarkRoomReadRequest(Schema):
    sequence_number: SequenceNumber


class MessageQuery(PageQuery):
    since: SequenceNumber | None = Field(
        default=None,
        description="Lists the entries after this `sequenceNumber`, oldest first, with tombstones.",
    )


class SendMessageRequest(Schema):
    client_id: ClientId
    room_id: UUID
    text: Annotated[UserText, Field(max_length=5000)] | None = None
    attachment_id: UUID | None = None
    reply_to_id: UUID | None = None
    mentioned_user_ids: MentionedUserIds = Field(default_factory=list)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.attachment_id:
            raise ValueError("Write a message or attach a file.")
        return self


class MessageSummary(Schema):
    id: UUID
    room_id: UUID
    sequence_number: int
    kind: MessageKind
    client_id: str | None
    sender_id: UUID
    sender: UserSummary
    text: str | None
    attachment_id: UUID | None
    attachment: AttachmentResponse | None = None
    mentions: list[Mention] = Field(description="For a system line, those added or removed.")
    reply_to_id: UUID | None
    deleted: bool
    deleted_message_id: UUID | None = Field(description="The message that a tombstone deletes.")
    sent_at: datetime
    state: Literal["sent"] = Field(
        default="sent", description="`sending` and `failed` exist only in a client's queue."
    )


class MessageResponse(MessageSummary):
    reply_to: MessageSummary | None = Field(
        default=None, description="Null if the quoted message is deleted or hidden from the caller."
    )


class MessagePage(Page[MessageResponse]):
    last_sequence_number: int = Field(description="The `since` of the next synchronization.")


class MessageAccepted(Schema):
    ok: Literal[True] = True
    message: MessageResponse


class MessageRefused(Schema):
    ok: Literal[False] = False
    status: int = Field(description="The HTTP status of the same error.")
    error: ErrorResponse


class RoomResponse(Schema):
    id: UUID
    org_id: UUID
    name: str | None
    created_by: UUID
    member_ids: list[UUID] = Field(description="Longest-standing first.")
    preview_members: list[UserSummary] = Field(
        description="Up to three members other than the caller. Empty for a room with a name."
    )
    last_message: MessageSummary | None
    last_message_at: datetime
    last_sequence_number: int
    read_sequence_number: int
    unread_count: int
    muted: bool


class RoomPage(Page[RoomResponse]):
    pass


class RoomMemberResponse(UserSummary):
    home_store_name: str
    is_active: bool


class RoomMemberPage(Page[RoomMemberResponse]):
    pass


class ReadCount(Schema):
    read_count: int


class NewMessageEvent(MessageResponse, Event):
    event_name = "message:new"


class MessageReadEvent(Event):
    """Another member read at least one of the recipient's messages."""

    event_name = "message:read"

    room_id: UUID


class RoomUpdatedEvent(Event):
    event_name = "room:updated"

    room_id: UUID


class RoomReadEvent(Event):
    """The recipient read a room on one of their devices."""

    event_name = "room:read"

    room_id: UUID
    sequence_number: int
