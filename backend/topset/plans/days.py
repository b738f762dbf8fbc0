"""Converts a plan's days between the API's schemas and the JSONB column."""

from collections.abc import Sequence
from typing import Any

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.exercises.models import Exercise, ExerciseUnit
from topset.exercises.service import get_exercise_units
from topset.plans.models import TrainingPlan
from topset.plans.schemas import PlanDayInput, PlanItemInput, PlanOutput
from topset.workouts.validation import REQUIRED_FIELDS, validate_entries


def serialize_item(item: PlanItemInput, unit: ExerciseUnit) -> dict[str, Any]:
    """Drop the targets that do not apply to `unit`."""
    optional_fields = {"load"} if unit is ExerciseUnit.KG_REPS else set()
    return item.model_dump(mode="json", include={"exercise_id", "sets", REQUIRED_FIELDS[unit], *optional_fields})


async def replace_days(session: AsyncSession, plan: TrainingPlan, days: Sequence[PlanDayInput]) -> None:
    units = await get_exercise_units(session, {item.exercise_id for day in days for item in day.items})
    next_day_index = max([plan.next_day_index, *(day.day_index + 1 for day in days if day.day_index is not None)])
    serialized_days = []
    for list_index, day in enumerate(days):
        day_index = day.day_index
        if day_index is None:
            day_index = next_day_index
            next_day_index += 1
        validate_entries(day.items, units, f"days.{list_index}.items")
        items = [serialize_item(item, units[item.exercise_id]) for item in day.items]
        serialized_days.append({"day_index": day_index, "title": day.title, "items": items})
    plan.days = serialized_days
    plan.next_day_index = next_day_index


async def attach_exercises(session: AsyncSession, plans: Sequence[TrainingPlan]) -> list[PlanOutput]:
    exercise_ids = {item["exercise_id"] for plan in plans for day in plan.days for item in day["items"]}
    exercises = await session.exec(select(Exercise).where(col(Exercise.id).in_(exercise_ids)))
    exercises_by_id = {str(exercise.id): exercise for exercise in exercises}

    def expand_day(day: dict[str, Any]) -> dict[str, Any]:
        return day | {"items": [item | {"exercise": exercises_by_id[item["exercise_id"]]} for item in day["items"]]}

    return [
        PlanOutput(**plan.model_dump(exclude={"days"}), days=[expand_day(day) for day in plan.days]) for plan in plans
    ]
