"""Defaults that gunicorn reads from the working directory."""

import gc

# A socket occupies its handler while it is open, so a thread pool would run out of threads.
# Do not add `preload_app`: psycopg must be imported after gevent has patched `select`.
worker_class = "gevent"
worker_connections = 10_000

# Every instance on a host would otherwise claim the same socket in the home directory.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Keep the garbage collector off the loaded app and off the objects of a single request."""
    gc.freeze()
    gc.set_threshold(10_000)
