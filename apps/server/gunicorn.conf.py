"""Defaults that gunicorn reads from the working directory."""

# A socket occupies its handler while it is open, so a thread pool would run out of threads.
# Do not add `preload_app`: psycopg must be imported after gevent has patched `select`.
worker_class = "gevent"
worker_connections = 10_000

# Every instance on a host would otherwise claim the same socket in the home directory.
control_socket_disable = True
