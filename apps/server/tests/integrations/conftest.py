import pytest

from tests.support.integrations import IntegrationClient


@pytest.fixture
def integration(client, hq_admin):
    return IntegrationClient(client, hq_admin)
