from celery import shared_task
from sqlalchemy import select

from kairan.core.database import db
from kairan.core.tasks import enqueue_task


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
