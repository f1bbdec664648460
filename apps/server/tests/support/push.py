from uuid import uuid4

from kairan.core.push import PushNotice

MENTION_PUSH = PushNotice("mention", uuid4(), "Someone mentioned you.")


def register_device(client, headers, token="token-1", platform="ios"):
    body = {"platform": platform, "token": token}
    return client.put("/me/push-device", json=body, headers=headers)


def get_pushed_types(push_sender, user):
    return [notice.type for notice in push_sender.notices_by_user_id[user.id]]
