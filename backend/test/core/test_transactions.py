from unittest.mock import AsyncMock

import pytest
from sqlmodel import select

from test.api_client import get_error
from test.database_control import set_connections_allowed, terminate_connections
from topset.core.database import run_after_commit
from topset.core.dependencies import RequestSession
from topset.users.models import User


async def test_after_commit_callback_sees_the_committed_write(database, member):
    names = []

    async def record_name():
        names.append((await member.get_json("/me"))["name"])

    async with database.begin_transaction() as session:
        run_after_commit(session, record_name)
        (await session.get_one(User, member.user.id)).name = "Renamed"

    assert names == ["Renamed"]


async def test_rollback_discards_after_commit_callbacks(database):
    callback = AsyncMock()

    async def run_failing_transaction():
        async with database.begin_transaction() as session:
            run_after_commit(session, callback)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await run_failing_transaction()

    assert callback.await_count == 0


async def test_failing_callback_does_not_stop_later_callbacks(database):
    later_callback = AsyncMock()

    async with database.begin_transaction() as session:
        run_after_commit(session, AsyncMock(side_effect=OSError))
        run_after_commit(session, later_callback)

    assert later_callback.await_count == 1


async def test_failed_commit_is_not_reported_as_success(app, anonymous_client, database_url):
    @app.post("/terminate-before-commit")
    async def terminate_before_commit(session: RequestSession):
        await session.exec(select(1))
        terminate_connections(database_url)

    assert get_error(await anonymous_client.post("/terminate-before-commit")) == (503, "service_unavailable")


async def test_terminated_idle_connection_is_replaced_without_an_error(member, database_url):
    terminate_connections(database_url)

    assert (await member.get("/me")).status_code == 200


async def test_server_answers_503_during_an_outage_and_then_recovers(anonymous_client, database_url):
    set_connections_allowed(database_url, False)
    # More requests than the pool has connections, so that a leak would exhaust it.
    outage_errors = {get_error(await anonymous_client.get("/health")) for _ in range(15)}
    set_connections_allowed(database_url, True)

    assert outage_errors == {(503, "service_unavailable")}
    assert (await anonymous_client.get("/health")).status_code == 200
