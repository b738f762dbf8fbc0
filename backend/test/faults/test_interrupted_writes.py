import asyncio

import pytest

from test.database_control import terminate_connections
from test.factories.chat import get_open_thread
from test.faults.writers import FoodWriter, LogWriter, MessageWriter
from topset.access.tokens import create_access_token

# Only a failing test waits this long.
SCENARIO_TIMEOUT_SECONDS = 180


@pytest.fixture
async def writers(app, clock, production_server, member, bench_press_id):
    token = create_access_token(member.user, app.state.settings, clock.get_time())
    writers = [
        LogWriter(production_server.url, token, bench_press_id),
        FoodWriter(production_server.url, token),
        MessageWriter(production_server.url, token, (await get_open_thread(member))["id"]),
    ]
    yield writers
    for writer in writers:
        await writer.aclose()


async def write_during_faults(writers, inject_fault, min_fault_count):
    """Call `inject_fault` at least `min_fault_count` times, and until it has interrupted a write of every writer."""
    stop_event = asyncio.Event()
    async with asyncio.timeout(SCENARIO_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for writer in writers:
            tasks.create_task(writer.write_until(stop_event))
        await wait_for_acknowledgements(writers)
        fault_count = 0
        while fault_count < min_fault_count or any(writer.retry_count == 0 for writer in writers):
            await asyncio.to_thread(inject_fault)
            fault_count += 1
            await wait_for_acknowledgements(writers)
        stop_event.set()


async def wait_for_acknowledgements(writers):
    await asyncio.gather(*(writer.wait_for_acknowledgement() for writer in writers))


async def assert_each_write_is_stored_once(writers, member):
    for writer in writers:
        assert sorted(await writer.list_stored_keys(member)) == sorted(writer.acknowledged_keys)


async def test_killed_server_neither_loses_nor_duplicates_a_write(production_server, writers, member):
    def restart_server():
        production_server.kill_process()
        production_server.start_process()

    await write_during_faults(writers, restart_server, min_fault_count=2)

    await assert_each_write_is_stored_once(writers, member)


async def test_terminated_database_connections_neither_lose_nor_duplicate_a_write(database_url, writers, member):
    await write_during_faults(writers, lambda: terminate_connections(database_url), min_fault_count=15)

    await assert_each_write_is_stored_once(writers, member)
