"""A client for a push gateway that takes the request format of gorush."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import TypeVar
from uuid import UUID

import httpx
from sqlalchemy import select

from kairan.core.database import db, is_among
from kairan.core.push import (
    DisabledPushSender,
    Push,
    PushDeliveryError,
    PushNotice,
    PushSender,
    collect_user_ids,
)
from kairan.core.settings import PushSettings
from kairan.push.models import PushDevice, PushPlatform
from kairan.users.models import IS_UNEXPIRED_SESSION, AuthSession

MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_TOKENS_PER_NOTIFICATION = 500

ItemT = TypeVar("ItemT")
Notification = dict[str, object]

DEVICE_ROWS = (
    select(AuthSession.user_id, PushDevice.platform, PushDevice.token)
    .join_from(PushDevice, AuthSession)
    .where(
        is_among(AuthSession.user_id, "user_ids"),
        IS_UNEXPIRED_SESSION,
    )
)


class GatewayPushSender(PushSender):
    def __init__(self, settings: PushSettings) -> None:
        token = settings.push_gateway_token
        self._url = str(settings.push_gateway_url)
        self._client = httpx.Client(
            headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else None,
            timeout=settings.push_gateway_timeout_seconds,
        )
        # On Android, `topic` would address a broadcast topic in place of the tokens.
        self._platform_fields: dict[PushPlatform, Notification] = {
            PushPlatform.IOS: {"platform": 1, "topic": settings.ios_bundle_identifier},
            PushPlatform.ANDROID: {"platform": 2},
        }

    def send_batch(self, pushes: Sequence[Push]) -> None:
        notifications = list(self._build_notifications(pushes))
        for chunk in split_into_chunks(notifications, MAX_NOTIFICATIONS_PER_REQUEST):
            self._post_notifications(chunk)

    def _build_notifications(self, pushes: Sequence[Push]) -> Iterator[Notification]:
        device_tokens = load_device_tokens(collect_user_ids(pushes))
        for user_ids, notice in pushes:
            for platform, platform_fields in self._platform_fields.items():
                tokens = [
                    token for user_id in user_ids for token in device_tokens[user_id, platform]
                ]
                for chunk in split_into_chunks(tokens, MAX_TOKENS_PER_NOTIFICATION):
                    yield {"tokens": chunk, **platform_fields, **build_content_fields(notice)}

    def _post_notifications(self, notifications: Sequence[Notification]) -> None:
        try:
            response = self._client.post(self._url, json={"notifications": notifications})
        except httpx.HTTPError as error:
            raise PushDeliveryError(f"Push request failed with {type(error).__name__}") from None
        if not response.is_success:
            raise PushDeliveryError(f"Push gateway answered with status {response.status_code}")


def create_push_sender(settings: PushSettings) -> PushSender:
    return GatewayPushSender(settings) if settings.push_gateway_url else DisabledPushSender()


def load_device_tokens(user_ids: list[UUID]) -> defaultdict[tuple[UUID, PushPlatform], list[str]]:
    device_tokens = defaultdict(list)
    for user_id, platform, token in db.session.execute(DEVICE_ROWS, {"user_ids": user_ids}):
        device_tokens[user_id, platform].append(token)
    return device_tokens


def build_content_fields(notice: PushNotice) -> Notification:
    data = {"type": notice.type, "refId": str(notice.ref_id)}
    return {"title": "Kairan", "message": notice.message, "data": data}


def split_into_chunks(items: Sequence[ItemT], chunk_size: int) -> list[Sequence[ItemT]]:
    return [items[start : start + chunk_size] for start in range(0, len(items), chunk_size)]
