"""Defaults that gunicorn reads from the working directory."""

import gc

from gunicorn.workers.base import Worker

# A socket occupies its handler while it is open, so a thread pool would run out of threads.
# Do not add `preload_app`: psycopg must be imported after gevent has patched `select`.
worker_class = "gevent"
worker_connections = 10_000
# Also the time for a connection's first request, which a busy worker may not read within 2 seconds.
keepalive = 30

# Every instance on a host would otherwise claim the same socket in the home directory.
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    # Imported here, because the master process reads this file before gevent has patched anything.
    from kairan.events.server import close_sockets_at_shutdown, socketio

    socketio.start_background_task(close_sockets_at_shutdown, lambda: worker.alive)

    # Keeps the garbage collector off the loaded app and off the objects of a single request.
    gc.freeze()
    gc.set_threshold(10_000)
