from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from kairan.core.push import Push, PushNotice, PushSender


class FakePushSender(PushSender):
    """Records the notices that each user would receive."""

    def __init__(self) -> None:
        self.notices_by_user_id: defaultdict[UUID, list[PushNotice]] = defaultdict(list)

    def send_batch(self, pushes: Sequence[Push]) -> None:
        for user_ids, notice in pushes:
            for user_id in user_ids:
                self.notices_by_user_id[user_id].append(notice)
