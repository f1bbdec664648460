"""Create, migrate and seed the development database: `python -m dev.prepare_database`."""

import getpass

import flask_migrate
import psycopg
from sqlalchemy import select

from dev.app import create_dev_app
from dev.databases import create_database_if_missing
from dev.demo.people import DEMO_ACCOUNTS
from dev.demo.seed import seed_demo_data
from dev.settings import get_database_url
from kairan.core.database import db
from kairan.users.models import Organization


def migrate_and_seed_database(database_url: str) -> None:
    with create_dev_app(database_url).app_context():
        flask_migrate.upgrade()
        if db.session.scalar(select(Organization.id).limit(1)) is None:
            seed_demo_data()


def describe_connection_error(error: psycopg.Error) -> str:
    reason = str(error).splitlines()[0]
    if "role" in reason and "does not exist" in reason:
        command = f"sudo -u postgres createuser --createdb {getpass.getuser()}"
        return f"PostgreSQL has no role for this user. Create one with: {command}"
    return f"Start PostgreSQL, or set DATABASE_URL to a role that can create databases ({reason})"


def main() -> None:
    database_url = get_database_url()
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        raise SystemExit(describe_connection_error(error)) from None
    migrate_and_seed_database(database_url)

    print("Demo logins (each sign-in code is printed here):")
    for account in DEMO_ACCOUNTS:
        print(f"  {account.email:<24}{account.description}")


if __name__ == "__main__":
    main()
