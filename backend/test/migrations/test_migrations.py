from io import StringIO
from pathlib import Path

import psycopg
import pytest
from alembic import command
from alembic.script import ScriptDirectory
from psycopg.rows import dict_row

from dev.databases import build_alembic_config, create_temporary_database, migrate_database

# <revision>.sql inserts sample rows into the schema of that revision. Every revision needs one.
ROWS_DIRECTORY = Path(__file__).parent / "rows"


@pytest.fixture
def empty_database_url(server_url):
    with create_temporary_database(server_url) as url:
        yield url


def read_rows_by_table(database_url):
    with psycopg.connect(database_url, row_factory=dict_row) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").fetchall()
        names = {table["tablename"] for table in tables} - {"alembic_version"}
        return {name: connection.execute(f'SELECT * FROM "{name}"').fetchall() for name in names}


def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_rows_written_at_each_revision_survive_the_upgrade_to_head(empty_database_url):
    scripts = ScriptDirectory.from_config(build_alembic_config(empty_database_url)).walk_revisions()
    written_rows = []
    for script in reversed(list(scripts)):
        migrate_database(empty_database_url, script.revision)
        with psycopg.connect(empty_database_url) as connection:
            connection.execute((ROWS_DIRECTORY / f"{script.revision}.sql").read_text())
        written_rows += [(name, row) for name, rows in read_rows_by_table(empty_database_url).items() for row in rows]

    head_rows = read_rows_by_table(empty_database_url)
    lost_rows = [
        (name, row)
        for name, row in written_rows
        if not any(row.items() <= head_row.items() for head_row in head_rows[name])
    ]
    assert lost_rows == []


def test_downgrade_to_base_removes_every_table(database_url):
    command.downgrade(build_alembic_config(database_url), "base")

    assert read_rows_by_table(database_url) == {}
