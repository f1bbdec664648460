from kairan.events.schemas import Event
from kairan.notices.models import NoticeType


class NewNoticeEvent(Event):
    event_name = "notice:new"

    type: NoticeType


class NoticesReadEvent(Event):
    """The user read notices on one of their devices."""

    event_name = "notice:read"
