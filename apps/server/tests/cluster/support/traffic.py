from concurrent.futures import ThreadPoolExecutor
from threading import Event

from sqlalchemy import select

from kairan.core.database import db
from kairan.posts.models import Confirmation
from tests.cluster.support.processes import wait_until
from tests.support.clients import get_ids
from tests.support.factories import build_post_request
from tests.support.rooms import build_message_request

ROUND_INTERVAL_SECONDS = 0.2


class Traffic:
    """Every device posts, confirms and chats in a thread of its own, until `stop`."""

    def __init__(self, devices, store, room_id, gateway):
        self._devices = devices
        self._store = store
        self._room_id = room_id
        self._gateway = gateway
        self._posts, self._confirmations, self._messages = [], [], []
        self._round_counts = dict.fromkeys(devices, 0)
        self._is_stopped = Event()
        self._executor = ThreadPoolExecutor(len(devices))
        self._futures = [self._executor.submit(self._run_rounds, device) for device in devices]

    def stop(self):
        self._is_stopped.set()
        self._executor.shutdown()

    def wait_until(self, condition, description):
        def check_condition():
            self._raise_device_errors()
            return condition()

        wait_until(check_condition, description)

    def wait_for_rounds(self, round_count):
        targets = {device: count + round_count for device, count in self._round_counts.items()}
        self.wait_until(
            lambda: all(self._round_counts[device] >= targets[device] for device in targets),
            f"{round_count} rounds on every device",
        )

    def assert_recovery(self):
        """Check that events and pushes flow, and that each acknowledged write exists once."""
        self._wait_for_pushes()
        self._wait_for_events()
        self.stop()
        self._raise_device_errors()

        messages = sorted(self._messages, key=lambda message: message["sequenceNumber"])
        for device in self._devices:
            feed = device.list_items(f"/groups/{self._store.id}/posts")
            assert sorted(get_ids(feed)) == sorted(get_ids(self._posts))
            entries = device.synchronize_messages(self._room_id)
            assert get_ids(item for item in entries if item["kind"] == "user") == get_ids(messages)
        assert self._load_confirmations() == sorted(set(self._confirmations))

    def _run_rounds(self, device):
        # A mention makes a write publish several events and enqueue a task.
        mentions = {"mentionedUserIds": [member.user_id for member in self._devices]}
        while not self._is_stopped.wait(ROUND_INTERVAL_SECONDS):
            for post in self._posts[-1:]:
                device.post_json(f"/posts/{post['id']}/confirm", {})
                self._confirmations.append((post["id"], device.user_id))

            post_request = build_post_request(self._store, requiresConfirm=True, **mentions)
            post = device.post_json("/posts", post_request)
            self._posts.append(post)
            self._confirmations.append((post["id"], device.user_id))

            message_request = build_message_request(self._room_id, **mentions)
            self._messages.append(device.send_message(message_request))
            self._round_counts[device] += 1

    def _raise_device_errors(self):
        for future in self._futures:
            if future.done():
                future.result()

    def _wait_for_pushes(self):
        def get_pushed_ids():
            return {item["data"]["refId"] for batch in self._gateway.batches for item in batch}

        post_ids = set(get_ids(self._posts))
        self.wait_until(lambda: post_ids <= get_pushed_ids(), "a push for every post")

    def _wait_for_events(self):
        earlier_ids = set(get_ids(self._messages))

        def count_senders(device):
            messages = device.socket.get_payloads("message:new")
            return len({item["senderId"] for item in messages if item["id"] not in earlier_ids})

        self.wait_until(
            lambda: all(count_senders(device) == len(self._devices) for device in self._devices),
            "every device to receive a new message from every device",
        )

    def _load_confirmations(self):
        user_ids = [device.user_id for device in self._devices]
        columns = select(Confirmation.post_id, Confirmation.user_id)
        rows = db.session.execute(columns.where(Confirmation.user_id.in_(user_ids)))
        return sorted((str(post_id), str(user_id)) for post_id, user_id in rows)
