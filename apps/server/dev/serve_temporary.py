"""Serve the demo data from a temporary database: `python -m dev.serve_temporary PORT`."""

import os
import signal
import subprocess
import sys

from dev.databases import create_temporary_database
from dev.prepare_database import migrate_and_seed_database


def main(port: str) -> None:
    # Exiting through an exception stops the server and drops the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with create_temporary_database("e2e") as database_url:
        migrate_and_seed_database(database_url)
        options = ["--bind", f"127.0.0.1:{port}", "--graceful-timeout=1", "--log-level=warning"]
        command = [sys.executable, "-m", "gunicorn", *options, "dev.wsgi:app"]
        with subprocess.Popen(command, env={**os.environ, "DATABASE_URL": database_url}) as server:
            try:
                server.wait()
            finally:
                server.terminate()


if __name__ == "__main__":
    main(sys.argv[1])
