from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import text

from kairan.core.database import db
from tests.support.clients import build_auth_headers

BLOCKS_ANOTHER_SESSION = text(
    "SELECT EXISTS ("
    "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def commit_during_request(send_request):
    """Commit the test's changes once the request ends or waits for them. Return its response."""
    db.session.flush()
    with ThreadPoolExecutor() as executor:
        response = executor.submit(send_request)
        while not response.done() and not db.session.scalar(BLOCKS_ANOTHER_SESSION):
            wait([response], timeout=0.01)
        db.session.commit()
    return response.result()


def send_concurrently(client, user, path, **body):
    """Send the same POST from four threads, and return the JSON of each response."""
    headers = build_auth_headers(user)
    with ThreadPoolExecutor() as executor:
        responses = [
            executor.submit(client.post, path, json=body, headers=headers) for _ in range(4)
        ]
    return [response.result().json for response in responses]
