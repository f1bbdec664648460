from unittest.mock import Mock

import pytest
from celery import shared_task
from sqlalchemy import select

from kairan.core.database import db
from kairan.core.tasks import COALESCING_DELAY_SECONDS, enqueue_coalesced_task, enqueue_task


def test_caller_holds_no_connection_during_an_eager_task():
    connection_counts = []

    @shared_task
    def count_connections():
        connection_counts.append(db.engine.pool.checkedout())

    db.session.execute(select(1))

    enqueue_task(count_connections)

    assert connection_counts == [0]


def test_failure_of_an_eager_task_does_not_reach_its_caller(caplog):
    @shared_task
    def raise_error():
        raise RuntimeError

    enqueue_task(raise_error)

    assert caplog.records[-1].exc_info[0] is RuntimeError


@pytest.mark.parametrize(
    ("interval_seconds", "expected_count"),
    [(COALESCING_DELAY_SECONDS - 0.01, 1), (COALESCING_DELAY_SECONDS, 2)],
)
def test_calls_share_a_run_only_until_it_can_start(monkeypatch, interval_seconds, expected_count):
    task = Mock(**{"app.conf.task_always_eager": False})
    clock = Mock(**{"monotonic.side_effect": [0, interval_seconds]})
    monkeypatch.setattr("kairan.core.tasks.time", clock)

    enqueue_coalesced_task(task)
    enqueue_coalesced_task(task)

    assert task.apply_async.call_count == expected_count
