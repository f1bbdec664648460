import pytest

from tests.support.factories import create_employee


@pytest.fixture
def other_employee(other_store):
    return create_employee(other_store, "Jonas Lind")
