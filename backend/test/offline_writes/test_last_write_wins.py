import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from test.api_client import get_error
from test.factories.workouts import build_log, build_set, build_timestamp, put_log

LOG_ID = str(uuid4())
EARLIEST, MIDDLE, LATEST = map(build_timestamp, range(3))


@pytest.fixture
def save_version(member, bench_press_id):
    async def put_version(updated_at, note=None):
        return await put_log(member, build_log([build_set(bench_press_id)], id=LOG_ID, updatedAt=updated_at, note=note))

    return put_version


async def delete_log(client, updated_at):
    response = await client.delete(f"/logs/{LOG_ID}", params={"updatedAt": updated_at})
    assert response.status_code == 204


async def list_notes(client):
    return [log["note"] for log in await client.list_items("/logs")]


async def test_two_phones_store_two_logs_when_one_sends_twice(member, bench_press_id):
    first_log, second_log = (build_log([build_set(bench_press_id)], note=note) for note in ("first", "second"))

    responses = await asyncio.gather(*(put_log(member, log) for log in (first_log, second_log, first_log)))

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert sorted(await list_notes(member)) == ["first", "second"]


@pytest.mark.parametrize(
    ("updated_at", "expected_note"), [(EARLIEST, "stored"), (MIDDLE, "incoming"), (LATEST, "incoming")]
)
async def test_incoming_edit_wins_unless_it_is_older(member, save_version, updated_at, expected_note):
    await save_version(MIDDLE, "stored")

    response = await save_version(updated_at, "incoming")

    assert response.json()["note"] == expected_note
    assert await list_notes(member) == [expected_note]


@pytest.mark.parametrize(("updated_at", "expected_notes"), [(EARLIEST, ["stored"]), (MIDDLE, []), (LATEST, [])])
async def test_incoming_deletion_wins_unless_it_is_older(member, save_version, updated_at, expected_notes):
    await save_version(MIDDLE, "stored")

    await delete_log(member, updated_at)

    assert await list_notes(member) == expected_notes


async def test_edit_older_than_the_deletion_leaves_the_log_deleted(member, save_version):
    await save_version(EARLIEST)
    await delete_log(member, LATEST)

    assert get_error(await save_version(MIDDLE)) == (410, "record_deleted")
    assert await list_notes(member) == []


@pytest.mark.parametrize("updated_at", [MIDDLE, LATEST])
async def test_edit_not_older_than_the_deletion_restores_the_log(member, save_version, updated_at):
    await save_version(EARLIEST)
    await delete_log(member, MIDDLE)

    await save_version(updated_at, "restored")

    assert await list_notes(member) == ["restored"]


async def test_deletion_that_arrives_before_the_first_save_wins(member, save_version):
    await delete_log(member, LATEST)

    assert get_error(await save_version(EARLIEST)) == (410, "record_deleted")


async def test_older_deletion_does_not_move_the_tombstone_back(member, save_version):
    await delete_log(member, LATEST)
    await delete_log(member, EARLIEST)

    assert get_error(await save_version(MIDDLE)) == (410, "record_deleted")


async def test_another_members_tombstone_does_not_block_a_save(create_client, save_version):
    await delete_log(await create_client(), LATEST)

    assert (await save_version(EARLIEST)).status_code == 200


async def test_future_edit_time_is_capped_at_the_server_time(clock, save_version):
    response = await save_version((clock.get_time() + timedelta(days=365)).isoformat())

    assert datetime.fromisoformat(response.json()["updatedAt"]) <= clock.get_time()


async def test_future_deletion_time_is_capped_at_the_server_time(member, clock, save_version):
    await delete_log(member, (clock.get_time() + timedelta(days=365)).isoformat())

    assert (await save_version(clock.get_time().isoformat())).status_code == 200
