"""Celery setup. Feature packages declare their tasks with `celery.shared_task`."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

BROKER_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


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
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
    )
    celery.set_default()
    return celery


def enqueue_task(task: "Task[..., object]", *args: object) -> None:
    """Enqueue `task` without failing the committed write that caused it.

    A broker outage drops the call, so a scheduled task must find the same work in the database.
    """
    try:
        task.delay(*args)
    except OperationalError:
        logger.warning("Broker unreachable; task %s was not enqueued", task.name)
