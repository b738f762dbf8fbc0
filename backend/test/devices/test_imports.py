import asyncio
from datetime import UTC, datetime

import pytest

from test.factories.devices import build_record, get_link, get_values_by_id

SYNC_PATH = "/devices/healthstore/sync"


@pytest.fixture(autouse=True)
async def connect_health_store(member):
    await member.post("/devices/healthstore/connect")


async def sync_records(member, *records):
    return (await member.post(SYNC_PATH, json={"records": records})).json()


async def test_edited_record_is_kept_and_deleted_record_does_not_return(member):
    records = [build_record("a"), build_record("b")]
    await sync_records(member, *records)
    ids = {item["externalId"]: item["id"] for item in await member.list_items("/measurements")}
    await member.patch(f"/measurements/{ids['a']}", json={"value": 79})
    await member.delete(f"/measurements/{ids['b']}")

    await sync_records(member, *records)

    [item] = await member.list_items("/measurements")
    assert (item["externalId"], item["value"], item["source"]) == ("a", 79, "manual")


async def test_record_corrected_at_its_source_is_updated(member):
    await sync_records(member, build_record("a", 81))

    assert (await sync_records(member, build_record("a", 82)))["importedCount"] == 0
    assert await get_values_by_id(member) == {"a": 82}


@pytest.mark.parametrize("fields", [{"value": 19.9}, {"value": 401}, {"takenAt": "2199-01-01T00:00:00Z"}])
async def test_out_of_range_record_is_skipped_and_counted(member, fields):
    result = await sync_records(member, build_record("a"), build_record("b") | fields)

    assert result == {"importedCount": 1, "skippedCount": 1}


async def test_simultaneous_syncs_import_each_record_once(member):
    results = await asyncio.gather(*(sync_records(member, build_record("a"), build_record("b")) for _ in range(2)))

    assert sorted(result["importedCount"] for result in results) == [0, 2]


async def test_members_can_share_an_external_id(member, create_client):
    other_member = await create_client()
    await other_member.post("/devices/healthstore/connect")
    await sync_records(member, build_record("a"))

    assert (await sync_records(other_member, build_record("a")))["importedCount"] == 1


async def test_last_sync_at_waits_for_the_last_batch(member):
    await member.post(SYNC_PATH, json={"records": [build_record()], "hasMore": True})

    assert (await get_link(member, "healthstore"))["lastSyncAt"] is None


async def test_next_range_overlaps_the_last_sync_by_seven_days(member, clock):
    clock.set_time(datetime(2100, 3, 20, 12, tzinfo=UTC))

    await sync_records(member)

    assert (await get_link(member, "healthstore"))["syncSince"].startswith("2100-03-13")


async def test_connecting_after_a_disconnect_starts_30_days_back(member, clock):
    await sync_records(member)
    await member.delete("/devices/healthstore")
    clock.set_time(datetime(2100, 3, 31, 12, tzinfo=UTC))

    await member.post("/devices/healthstore/connect")

    assert (await get_link(member, "healthstore"))["syncSince"].startswith("2100-03-01")
