from datetime import timedelta

import pytest
from sqlmodel import select

from dev.measurement_loader import insert_measurements
from test.api_client import get_invalid_fields
from test.factories.progress import create_measurement, insert_imported_measurement
from test.factories.workouts import build_timestamp
from topset.measurements.models import Measurement, MeasurementMetric, MeasurementSource, MeasurementTombstone
from topset.measurements.ranges import PLAUSIBLE_RANGES
from topset.measurements.series import MAX_SAMPLED_POINT_COUNT, RECENT_POINT_COUNT


async def get_chart_values(member, metric):
    return [point["value"] for point in (await member.get_json(f"/measurement-series/{metric}"))["points"]]


def test_every_metric_has_plausible_range():
    assert set(PLAUSIBLE_RANGES) == set(MeasurementMetric)


@pytest.mark.parametrize(("metric", "value"), [("weightKg", 19.9), ("weightKg", 400.1), ("bodyFatPct", 70.1)])
async def test_implausible_value_is_rejected(member, metric, value):
    response = await member.post("/measurements", json={"metric": metric, "value": value})

    assert get_invalid_fields(response) == ["value"]


@pytest.mark.parametrize("changes", [{"value": 19}, {"takenAt": "2199-01-01T00:00:00Z"}])
async def test_invalid_edit_changes_nothing(member, changes):
    measurement = await create_measurement(member, 20)

    response = await member.patch(f"/measurements/{measurement['id']}", json=changes)

    assert get_invalid_fields(response) == list(changes)
    assert await member.list_items("/measurements") == [measurement]


async def test_list_has_one_metric_newest_first(member):
    await create_measurement(member, 85, takenAt=build_timestamp(1))
    await create_measurement(member, 84, takenAt=build_timestamp(1))
    await create_measurement(member, 86, takenAt=build_timestamp(0))
    await create_measurement(member, 21, metric="bodyFatPct")

    assert [item["value"] for item in await member.list_items("/measurements", metric="weightKg")] == [84, 85, 86]


@pytest.mark.parametrize(("value", "expected_source"), [(84, "manual"), (85, "healthstore")])
async def test_changed_value_turns_source_to_manual_and_keeps_import_key(member, database, value, expected_source):
    measurement = await insert_imported_measurement(member, value=85)

    await member.patch(f"/measurements/{measurement.id}", json={"value": value})

    async with database.begin_transaction() as session:
        stored = await session.get_one(Measurement, measurement.id)
    assert (stored.source, stored.provider, stored.external_id) == (expected_source, "healthstore", "a")


async def test_only_imported_measurement_leaves_tombstone(member, database):
    await insert_imported_measurement(member)
    await create_measurement(member, 85)

    for measurement in await member.list_items("/measurements"):
        await member.delete(f"/measurements/{measurement['id']}")

    async with database.begin_transaction() as session:
        keys = (await session.exec(select(MeasurementTombstone.provider, MeasurementTombstone.external_id))).all()
    assert keys == [("healthstore", "a")]
    assert await member.list_items("/measurements") == []


async def test_chart_combines_sources(member):
    await create_measurement(member, 21, metric="bodyFatPct")
    await insert_imported_measurement(member, metric="bodyFatPct", value=20)

    assert await get_chart_values(member, "bodyFatPct") == [21, 20]


async def test_long_chart_is_bounded_and_keeps_first_and_recent_points(member, database, clock):
    values = [60 + index / 100 for index in range(1000)]
    readings = {clock.get_time() - timedelta(days=1000 - index): value for index, value in enumerate(values)}
    async with database.begin_transaction() as session:
        await insert_measurements(session, member.user.id, "weightKg", MeasurementSource.MANUAL, readings)

    chart_values = await get_chart_values(member, "weightKg")

    assert len(chart_values) <= RECENT_POINT_COUNT + MAX_SAMPLED_POINT_COUNT
    assert (chart_values[0], chart_values[-RECENT_POINT_COUNT:]) == (values[0], values[-RECENT_POINT_COUNT:])
