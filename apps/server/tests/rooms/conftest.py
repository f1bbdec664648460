import pytest

from tests.support.factories import create_employee
from tests.support.rooms import create_room


@pytest.fixture
def colleague(store):
    return create_employee(store, "Lucía Vega")


@pytest.fixture
def non_member(store):
    return create_employee(store, "Tom Becker")


@pytest.fixture
def room_id(employee, colleague):
    """A room that `employee` created with `colleague`."""
    return create_room(employee, colleague, name="Weekend crew")
