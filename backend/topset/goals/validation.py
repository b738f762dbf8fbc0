from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import FieldError, InvalidInputError
from topset.exercises.service import get_exercise_units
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
    units = await get_exercise_units(session, [body.exercise_id] if body.exercise_id else [])
    if not units:
        message = f"exerciseId must identify an exercise when metric is {body.metric}, got {body.exercise_id}"
        raise InvalidInputError(FieldError(field="exerciseId", code="exercise_unknown", message=message))
    [unit] = units.values()
    if body.metric != KINDS_BY_UNIT[unit]:
        message = f"metric must be {KINDS_BY_UNIT[unit]} for exercise {body.exercise_id}, got {body.metric}"
        raise InvalidInputError(FieldError(field="metric", code="metric_mismatch", message=message))
    if body.direction is not GoalDirection.UP:
        message = f"direction must be up for a personal best, got {body.direction}"
        raise InvalidInputError(FieldError(field="direction", code="direction_mismatch", message=message))


async def check_goal(session: AsyncSession, body: GoalInput) -> None:
    check_values(body)
    if body.exercise_id or body.metric not in PLAUSIBLE_RANGES:
        await check_personal_best_goal(session, body)
