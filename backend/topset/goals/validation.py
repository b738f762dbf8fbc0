from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import FieldError, InvalidInputError
from topset.exercises.models import Exercise
from topset.goals.models import GoalDirection
from topset.goals.schemas import GOAL_RANGES, GoalInput
from topset.measurements.ranges import PLAUSIBLE_RANGES
from topset.personal_bests.models import KINDS_BY_UNIT


def check_values(body: GoalInput) -> None:
    GOAL_RANGES[body.metric].check_value("startValue", body.start_value)
    GOAL_RANGES[body.metric].check_value("targetValue", body.target_value)
    if body.target_value == body.start_value:
        message = f"targetValue must differ from startValue {body.start_value}"
        raise InvalidInputError(FieldError(field="targetValue", code="target_equals_start", message=message))
    expected = GoalDirection.UP if body.target_value > body.start_value else GoalDirection.DOWN
    if body.direction is not expected:
        message = f"direction must be {expected} from {body.start_value} to {body.target_value}, got {body.direction}"
        raise InvalidInputError(FieldError(field="direction", code="direction_mismatch", message=message))


async def check_personal_best_goal(session: AsyncSession, body: GoalInput) -> None:
    # The shared lock keeps the exercise and its unit unchanged until the goal is committed.
    exercise = await session.scalar(select(Exercise).filter_by(id=body.exercise_id).with_for_update(read=True))
    if exercise is None:
        message = f"exerciseId must identify an exercise when metric is {body.metric}, got {body.exercise_id}"
        raise InvalidInputError(FieldError(field="exerciseId", code="exercise_unknown", message=message))
    if body.metric != KINDS_BY_UNIT[exercise.unit]:
        message = f"metric must be {KINDS_BY_UNIT[exercise.unit]} for exercise {exercise.id}, got {body.metric}"
        raise InvalidInputError(FieldError(field="metric", code="metric_mismatch", message=message))
    if body.direction is not GoalDirection.UP:
        message = f"direction must be up for a personal best, got {body.direction}"
        raise InvalidInputError(FieldError(field="direction", code="direction_mismatch", message=message))


async def check_goal(session: AsyncSession, body: GoalInput) -> None:
    check_values(body)
    if body.exercise_id or body.metric not in PLAUSIBLE_RANGES:
        await check_personal_best_goal(session, body)
