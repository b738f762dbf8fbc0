from datetime import UTC, datetime

from test.factories.images import build_upload
from topset.measurements.models import Measurement


def build_goal(**overrides):
    goal = {"title": "Get to 80 kg", "metric": "weightKg", "startValue": 90, "targetValue": 80, "direction": "down"}
    return goal | overrides


def build_exercise_goal(exercise_id, **overrides):
    goal = build_goal(metric="est1rm", exerciseId=exercise_id, startValue=105, targetValue=130, direction="up")
    return goal | overrides


async def create_goal(client, **overrides):
    return await client.create_resource("/goals", json=build_goal(**overrides))


async def create_measurement(client, value, **overrides):
    return await client.create_resource("/measurements", json={"metric": "weightKg", "value": value} | overrides)


async def insert_imported_measurement(client, **overrides):
    now = datetime.now(UTC)
    fields = {"metric": "weightKg", "value": 85, "source": "healthstore", "provider": "healthstore", "external_id": "a"}
    measurement = Measurement(member_id=client.user.id, taken_at=now, created_at=now, **(fields | overrides))
    async with client.app.state.database.begin_transaction() as session:
        session.add(measurement)
    return measurement


async def create_photo(client, content=None, **fields):
    return await client.create_resource("/photos", files=build_upload(content), data={"pose": "front"} | fields)
