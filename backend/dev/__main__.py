"""Run the dev server: create the database if absent, migrate it, seed it once, and serve it on HOST and PORT."""

import argparse
import asyncio
from tempfile import TemporaryDirectory

import uvicorn

from dev.app import create_dev_app
from dev.databases import create_database_if_absent, create_temporary_database, migrate_database
from dev.seed import seed_database_if_empty
from dev.settings import DevSettings
from dev.signals import exit_on_sigterm


def run_server(settings: DevSettings) -> None:
    migrate_database(settings.database_url)
    asyncio.run(seed_database_if_empty(settings))
    uvicorn.run(create_dev_app(settings), host=settings.host, port=settings.port)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--temporary-database", action="store_true", help="seed a new database and drop it on exit")
    arguments = parser.parse_args()

    exit_on_sigterm()
    settings = DevSettings()
    if arguments.temporary_database:
        with create_temporary_database(settings.database_url) as database_url, TemporaryDirectory() as media_directory:
            run_server(DevSettings(database_url=database_url, media_directory=media_directory))
    else:
        create_database_if_absent(settings.database_url)
        run_server(settings)


if __name__ == "__main__":
    main()
