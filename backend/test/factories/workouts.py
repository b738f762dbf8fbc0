from datetime import UTC, datetime, timedelta
from uuid import uuid4


def build_timestamp(day_offset):
    """An instant in the past, formatted as the API formats it."""
    return (datetime(2024, 1, 1, 17, tzinfo=UTC) + timedelta(days=day_offset)).strftime("%Y-%m-%dT%H:%M:%SZ")


def build_set(exercise_id, weight_kg=100, reps=5):
    return {"exerciseId": exercise_id, "weightKg": weight_kg, "reps": reps}


def build_log(sets, day_offset=0, **overrides):
    """Build the body of PUT /logs/{id}, plus its `id`. Each set gets an id and an index unless it has one."""
    started_at = overrides.get("startedAt", build_timestamp(day_offset))
    return {
        "id": str(uuid4()),
        "startedAt": started_at,
        "endedAt": started_at,
        "updatedAt": build_timestamp(0),
        "sets": [{"id": str(uuid4()), "setIndex": index} | entry for index, entry in enumerate(sets)],
    } | overrides


async def put_log(client, log):
    return await client.put(f"/logs/{log['id']}", json=log)


async def save_log(client, sets, day_offset=0, **overrides):
    response = await put_log(client, build_log(sets, day_offset, **overrides))
    assert response.status_code == 200, response.text
    return response.json()
