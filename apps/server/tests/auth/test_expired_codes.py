from datetime import timedelta

import pytest

from kairan.auth.models import SignInChallenge
from kairan.auth.tasks import delete_expired_codes
from kairan.core.clock import get_current_time
from tests.support.factories import save_record
from tests.support.storage import count_rows


def create_challenge(minutes_since_expiry, **fields):
    expires_at = get_current_time() - timedelta(minutes=minutes_since_expiry)
    save_record(SignInChallenge(email_hash=b"hash", code_expires_at=expires_at, **fields))


@pytest.mark.parametrize(("minutes_since_expiry", "expected_count"), [(-5, 1), (14, 1), (16, 0)])
@pytest.mark.usefixtures("frozen_clock")
def test_code_is_deleted_15_minutes_after_it_expires(minutes_since_expiry, expected_count):
    create_challenge(minutes_since_expiry)

    delete_expired_codes()

    assert count_rows(SignInChallenge) == expected_count


def test_locked_address_stays_locked():
    create_challenge(60, locked_until=get_current_time() + timedelta(minutes=5))

    delete_expired_codes()

    assert count_rows(SignInChallenge) == 1
