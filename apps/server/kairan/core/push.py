from abc import ABC, abstractmethod
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID


class PushDeliveryError(Exception):
    """The push gateway was unreachable or refused the request."""


class PushNotice(NamedTuple):
    """A push payload. It passes through third parties, so `message` holds no names or content."""

    type: str
    ref_id: UUID
    message: str


class Push(NamedTuple):
    user_ids: Sequence[UUID]
    notice: PushNotice


class PushSender(ABC):
    def send(self, user_id: UUID, notice: PushNotice) -> None:
        self.send_batch([Push([user_id], notice)])

    @abstractmethod
    def send_batch(self, pushes: Sequence[Push]) -> None:
        """Send each notice to the devices of its users, or raise `PushDeliveryError`."""


class DisabledPushSender(PushSender):
    """The sender of a deployment without a push gateway."""

    def send_batch(self, pushes: Sequence[Push]) -> None:
        """Discard `pushes`."""


def collect_user_ids(pushes: Sequence[Push]) -> list[UUID]:
    return [user_id for push in pushes for user_id in push.user_ids]
