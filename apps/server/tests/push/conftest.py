import pytest

from kairan.core.settings import PushSettings
from kairan.push.gateway import create_push_sender
from tests.support.gateway import start_gateway


@pytest.fixture
def gateway():
    with start_gateway() as server:
        yield server


@pytest.fixture
def gateway_sender(gateway):
    return create_push_sender(
        PushSettings(
            push_gateway_url=gateway.url,
            push_gateway_token="gateway-token",
            push_gateway_timeout_seconds=60,
        )
    )
