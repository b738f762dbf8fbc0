from uuid import UUID

import pytest

from test.api_client import get_invalid_fields
from test.factories.progress import build_exercise_goal, build_goal


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"targetValue": 90}, "targetValue"),
        ({"targetValue": 19}, "targetValue"),
        ({"direction": "up"}, "direction"),
        ({"metric": "heightCm"}, "metric"),
    ],
)
async def test_invalid_measurement_goal_names_field(member, overrides, field):
    response = await member.post("/goals", json=build_goal(**overrides))

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"exerciseId": None}, "exerciseId"),
        ({"exerciseId": str(UUID(int=1))}, "exerciseId"),
        ({"metric": "maxTime"}, "metric"),
        ({"targetValue": 100, "direction": "down"}, "direction"),
    ],
)
async def test_invalid_exercise_goal_names_field(member, bench_press_id, overrides, field):
    response = await member.post("/goals", json=build_exercise_goal(bench_press_id, **overrides))

    assert get_invalid_fields(response) == [field]
