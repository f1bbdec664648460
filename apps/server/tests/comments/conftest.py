import pytest

from tests.support.factories import create_post


@pytest.fixture
def post(store, manager):
    return create_post(store, manager)
