"""Fail if the models differ from the migrations: `python -m dev.check_migrations`."""

import flask_migrate

from dev.app import create_dev_app
from dev.databases import create_temporary_database


def main() -> None:
    with create_temporary_database("check") as url, create_dev_app(url).app_context():
        flask_migrate.upgrade()
        flask_migrate.check()


if __name__ == "__main__":
    main()
