"""Controls the connections of one test's temporary database. Other databases on the server are not affected."""

import asyncio

from sqlalchemy import text

from dev.databases import connect_to_server, get_database_name
from test.socket_client import TIMEOUT_SECONDS

LOCK_WAIT_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def terminate_connections(database_url):
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [get_database_name(database_url)],
        )


def set_connections_allowed(database_url, is_allowed):
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {get_database_name(database_url)} ALLOW_CONNECTIONS {is_allowed}")


async def wait_for_blocked_transaction(database):
    """Return once a transaction is waiting for a lock."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        blocked_count = 0
        while blocked_count == 0:
            async with database.begin_transaction() as session:
                blocked_count = await session.scalar(LOCK_WAIT_COUNT)
