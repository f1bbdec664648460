from kairan.events.schemas import Event
from kairan.notices.models import NoticeType


class NewNoticeEvent(Event):
    event_name = "notice:new"

    type: NoticeType
