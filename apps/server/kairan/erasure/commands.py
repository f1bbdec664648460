from uuid import UUID

import click
from flask.cli import with_appcontext

from kairan.core.database import db
from kairan.core.errors import ApiError
from kairan.erasure.service import request_deletion
from kairan.users.models import User


@click.command("erase-user")
@click.argument("user_id", type=click.UUID)
@with_appcontext
def erase_user(user_id: UUID) -> None:
    """Request the deletion of USER_ID, who cannot sign in or whom a backup has restored."""
    user = db.session.get(User, user_id)
    if user is None:
        raise click.BadParameter(f"no user has the id {user_id}", param_hint="USER_ID")
    try:
        request_deletion(user)
    except ApiError as error:
        raise click.ClickException(error.response.message) from None
    click.echo("The account is closed. The Celery worker erases its data.")
