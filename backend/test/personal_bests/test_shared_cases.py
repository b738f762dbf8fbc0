"""The app's test suite runs the same cases against the phone's implementation."""

import json
from pathlib import Path
from uuid import NAMESPACE_OID, uuid5

import pytest

from test.factories.workouts import save_log
from test.personal_bests.reference import compute_exact_value

CASES = json.loads((Path(__file__).parents[3] / "test-cases" / "personal-bests.json").read_text())
EXERCISE_NAMES = {"kg_reps": "Bench press", "time_s": "Plank", "distance_m": "Rowing machine"}


def build_id(log_name, set_index=None):
    return str(uuid5(NAMESPACE_OID, f"{log_name}.{set_index}"))


async def apply_step(member, exercise_id, step):
    if step["action"] == "delete":
        await member.delete(f"/logs/{build_id(step['log'])}")
        return
    sets = [
        values | {"id": build_id(step["log"], index), "exerciseId": exercise_id}
        for index, values in enumerate(step["sets"])
    ]
    log = await save_log(member, sets, id=build_id(step["log"]), startedAt=step["startedAt"])

    expected = step["expectedNewPersonalBest"]
    actual = [{"value": best["value"], "previousValue": best["previousValue"]} for best in log["newPersonalBests"]]
    assert actual == ([expected] if expected else [])


def derive_chart(points):
    """Return (setId, isRecord) for each point with a value, or for every point if none has a value."""
    chart_points = list(filter(compute_exact_value, points)) or points
    values = list(map(compute_exact_value, chart_points))
    return [
        (point["setId"], values[index] > max(values[:index], default=0)) for index, point in enumerate(chart_points)
    ]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
async def test_server_passes_the_shared_case(member, exercise_ids, case):
    exercise_id = exercise_ids[EXERCISE_NAMES[case["unit"]]]
    for step in case["steps"]:
        await apply_step(member, exercise_id, step)

    best = case["expected"]["personalBest"]
    expected_bests = [(build_id(best["log"], best["setIndex"]), best["value"])] if best else []
    assert [(item["setId"], item["value"]) for item in await member.list_items("/personal-bests")] == expected_bests

    series = await member.get_json(f"/exercise-series/{exercise_id}")
    assert derive_chart(series["points"]) == [
        (build_id(point["log"], point["setIndex"]), point["isRecord"]) for point in case["expected"]["chart"]
    ]
