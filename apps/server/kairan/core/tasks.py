"""Celery setup. Feature packages declare their tasks with `celery.shared_task`."""

import time
from typing import Any

from celery import Celery, Task
from flask import Flask

from kairan.core.database import db
from kairan.core.redis_circuit import REDIS_TIMEOUT_OPTIONS, redis_circuit

COALESCING_DELAY_SECONDS = 0.25

start_times_by_task_name: dict[str, float] = {}


def create_celery(app: Flask, broker_url: str | None) -> Celery:
    """Create the default Celery app. Without `broker_url`, a task runs in its caller's process."""

    # `Any`, because one base class serves tasks of every signature.
    class AppContextTask(Task):  # type: ignore[type-arg]  # `Task` is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask, broker=broker_url or "memory://")
    celery.conf.update(
        task_always_eager=broker_url is None,
        task_ignore_result=True,
        task_publish_retry=False,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        broker_transport_options={
            **REDIS_TIMEOUT_OPTIONS,
            "max_retries": 0,
            # With it, a worker that holds unacknowledged tasks crashes when it loses Redis.
            # Scheduled tasks find lost work in the database, so nothing needs redelivery.
            "ack_emulation": False,
        },
        # A worker would otherwise exit after 100 attempts to reconnect.
        broker_connection_max_retries=None,
    )
    celery.set_default()
    return celery


def enqueue_task(task: "Task[..., object]", *args: object, delay_seconds: float = 0) -> None:
    """Enqueue `task` without failing the committed write that caused it.

    A broker outage drops the call, so a scheduled task must find the same work in the database.
    """
    # Releases the caller's connection. An eager task takes its own, which could exhaust the pool.
    db.session.commit()
    redis_circuit.call(lambda: task.apply_async(args, countdown=delay_seconds))


def enqueue_coalesced_task(task: "Task[[], object]") -> None:
    """Have `task` start after this call. The calls within the delay share one run."""
    now = time.monotonic()
    if task.app.conf.task_always_eager or now >= start_times_by_task_name.get(task.name, now):
        start_times_by_task_name[task.name] = now + COALESCING_DELAY_SECONDS
        enqueue_task(task, delay_seconds=COALESCING_DELAY_SECONDS)
