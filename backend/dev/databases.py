"""Database administration for the dev server, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit(f"DATABASE_URL must end with a database name, got {make_url(database_url)}")
    return name


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database on the server of `database_url`, or exit with one line."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start it, or set DATABASE_URL=postgresql://user:password@host:5432/topset_dev"
        ) from None


def create_database_if_absent(database_url: str, template_name: str = "template0") -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name), Identifier(template_name)))


@contextmanager
def create_temporary_database(server_url: str, template_name: str = "template0") -> Iterator[str]:
    """Yield the address of a new, uniquely named database on the server of `server_url`, and drop it on exit."""
    name = f"topset_tmp_{uuid4().hex}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_absent(database_url, template_name)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)
