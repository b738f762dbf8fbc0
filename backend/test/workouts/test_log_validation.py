import json
import math
from uuid import uuid4

import pytest

from test.api_client import get_invalid_fields
from test.factories.workouts import build_log, build_set, build_timestamp, put_log, save_log


async def get_rejected_fields(client, log):
    # httpx's own JSON encoder refuses NaN and lone surrogates.
    headers = {"Content-Type": "application/json"}
    return get_invalid_fields(await client.put(f"/logs/{log['id']}", content=json.dumps(log), headers=headers))


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("weightKg", -20),
        ("weightKg", 1000.5),
        ("weightKg", math.nan),
        ("weightKg", math.inf),
        ("weightKg", "12abc"),
        ("reps", 0),
        ("reps", 1001),
        ("reps", 5.5),
        ("reps", True),
        ("setIndex", 2**31),
        ("exerciseId", "00000000-0000-4000-8000-000000000000"),
    ],
)
async def test_invalid_set_value_names_the_set_and_field(member, bench_press_id, field, value):
    log = build_log([build_set(bench_press_id), build_set(bench_press_id) | {field: value}])

    assert await get_rejected_fields(member, log) == [f"sets.1.{field}"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("note", "a\x00b", id="NUL"),
        pytest.param("note", "\ud800", id="lone surrogate"),
        pytest.param("note", "x" * 2001, id="long note"),
        pytest.param("startedAt", "2024-01-01T17:00:00", id="naive timestamp"),
        pytest.param("startedAt", "0001-01-01T00:00:00+14:00", id="earliest timestamp"),
        pytest.param("updatedAt", "9999-12-31T23:59:59-12:00", id="latest timestamp"),
        pytest.param("endedAt", build_timestamp(-1), id="end before start"),
    ],
)
async def test_invalid_log_value_names_the_field(member, bench_press_id, field, value):
    assert await get_rejected_fields(member, build_log([build_set(bench_press_id)]) | {field: value}) == [field]


@pytest.mark.parametrize("set_count", [0, 201])
async def test_log_needs_1_to_200_sets(member, bench_press_id, set_count):
    assert await get_rejected_fields(member, build_log([build_set(bench_press_id)] * set_count)) == ["sets"]


@pytest.mark.parametrize("duplicate", [{"id": str(uuid4())}, {"setIndex": 0}], ids=["id", "setIndex"])
async def test_sets_must_be_distinct(member, bench_press_id, duplicate):
    assert await get_rejected_fields(member, build_log([build_set(bench_press_id) | duplicate] * 2)) == ["sets"]


async def test_each_unit_requires_its_own_value(member, exercise_ids):
    log = build_log([{"exerciseId": exercise_ids[name]} for name in ("Bench press", "Plank", "Rowing machine")])

    assert await get_rejected_fields(member, log) == ["sets.0.reps", "sets.1.seconds", "sets.2.meters"]


async def test_largest_values_are_accepted(member, exercise_ids):
    sets = [
        build_set(exercise_ids["Leg press"], 1000, 12),
        {"exerciseId": exercise_ids["Plank"], "seconds": 86_400},
        {"exerciseId": exercise_ids["Stationary bike"], "meters": 1_000_000},
    ]

    log = await save_log(member, sets)

    assert {best["value"] for best in log["newPersonalBests"]} == {1400, 86_400, 1_000_000}


async def test_rejected_edit_keeps_the_stored_log(member, bench_press_id):
    log = await save_log(member, [build_set(bench_press_id)])

    await put_log(member, build_log([build_set(str(uuid4()))], id=log["id"]))

    assert (await member.get_json(f"/logs/{log['id']}"))["sets"] == log["sets"]


async def test_naive_deletion_time_names_the_parameter(member):
    assert get_invalid_fields(await member.delete(f"/logs/{uuid4()}?updatedAt=2024-01-01T17:00:00")) == ["updatedAt"]
