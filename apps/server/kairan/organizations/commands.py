import click
from flask.cli import with_appcontext
from pydantic import TypeAdapter, ValidationError

from kairan.groups.schemas import GroupName
from kairan.organizations import service


@click.command("create-organization")
@click.argument("name")
@with_appcontext
def create_organization(name: str) -> None:
    """Create the organization NAME and print an invite code for its first HQ admin."""
    try:
        name = TypeAdapter(GroupName).validate_python(name)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint="NAME") from None

    invite = service.create_organization(name)
    click.echo(f"Created {name}. Its first HQ admin signs in with this single-use invite code:")
    click.echo(invite.code)
