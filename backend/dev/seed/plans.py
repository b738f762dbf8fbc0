from collections.abc import Mapping, Sequence
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.log_loader import get_exercises_by_name
from dev.seed.training_program import PROGRAM, Progression, generate_sets
from topset.exercises.models import Exercise
from topset.plans.schemas import PlanDayInput, PlanInput, PlanItemInput, PlanOutput
from topset.plans.service import create_plan


class SeedPlan(NamedTuple):
    name: str
    description: str
    days: Mapping[str, Sequence[Progression]]
    strength_factor: float


WINTER_STRENGTH = SeedPlan(
    "Winter strength",
    "Three heavy days a week. When every set moves well, add 2.5 kg the next time.",
    PROGRAM,
    strength_factor=1,
)
FOUNDATIONS = SeedPlan(
    "Foundations", "Learn the lifts with light loads. Stop two reps short of failure.", PROGRAM, strength_factor=0.55
)
FULL_BODY = SeedPlan(
    "Full body express",
    "Two short visits for busy weeks.",
    {f"Full body {letter}": [day[index] for day in PROGRAM.values()] for index, letter in enumerate("AB")},
    strength_factor=0.8,
)


def build_item(progression: Progression, exercise: Exercise, strength_factor: float) -> PlanItemInput:
    top_set = generate_sets(progression, exercise.unit, 1, strength_factor, Random(0))[0]
    load = top_set.pop("weight_kg", None)
    return PlanItemInput(exercise_id=exercise.id, sets=progression.set_count, load=load or None, **top_set)


async def insert_plan(session: AsyncSession, coach_id: UUID, seed: SeedPlan) -> PlanOutput:
    exercises = await get_exercises_by_name(session)
    days = [
        PlanDayInput(
            title=title, items=[build_item(row, exercises[row.exercise_name], seed.strength_factor) for row in rows]
        )
        for title, rows in seed.days.items()
    ]
    return await create_plan(session, coach_id, PlanInput(name=seed.name, description=seed.description, days=days))
