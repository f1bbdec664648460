"""The start and end of a request's database session.

psycopg discards a connection's prepared statements at every ROLLBACK, and planning the hot
statements takes longer than executing them. So a successful request never ends with a ROLLBACK.
"""

from contextlib import suppress
from http import HTTPStatus

from flask import Flask, Response, current_app, request
from sqlalchemy.exc import OperationalError

from kairan.core.database import db, enable_autocommit
from kairan.core.routing import ViewT


def install_transaction_hooks(app: Flask) -> None:
    app.before_request(skip_needless_transaction)
    app.after_request(end_read_transaction)
    app.teardown_appcontext(close_session)


def mark_autocommit(view: ViewT) -> ViewT:
    """Run `view`, which writes with a single statement and takes no lock, without a transaction."""
    vars(view)["is_autocommit"] = True
    return view


def skip_needless_transaction() -> None:
    """Save two round trips. Under READ COMMITTED each statement has its own snapshot anyway."""
    view = current_app.view_functions.get(request.endpoint or "")
    if request.method == "GET" or hasattr(view, "is_autocommit"):
        enable_autocommit()


def end_read_transaction(response: Response) -> Response:
    """Commit the transaction that the reads after a service's own commit have opened."""
    if response.status_code < HTTPStatus.BAD_REQUEST:
        with suppress(OperationalError):
            db.session.commit()
    return response


def close_session(_error: BaseException | None) -> None:
    """End the session, so that a lost connection cannot replace a finished response with a 500."""
    with suppress(OperationalError):
        db.session.close()
