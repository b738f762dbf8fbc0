"""Goals with their progress. Deriving it on read keeps it right after any write, import or deletion of a record."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.orm import Bundle
from sqlmodel import Double, case, cast, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from topset.core.fields import Timestamp
from topset.core.pagination import Paginator
from topset.exercise_history.models import SeriesPoint
from topset.exercises.models import Exercise
from topset.goals.models import Goal, GoalDirection
from topset.goals.schemas import GoalOutput, GoalPage
from topset.measurements.models import Measurement
from topset.measurements.service import NEWEST_FIRST
from topset.personal_bests.models import KINDS_BY_UNIT
from topset.workouts.scoring import SCORE_DIVISORS

GOAL_PAGINATOR = Paginator(
    [col(Goal.created_at), col(Goal.id)], TypeAdapter(tuple[Timestamp, UUID]), page_size=100, is_descending=True
)


def select_achievement_time(records: SelectOfScalar[Any], time_column: Any) -> SelectOfScalar[Any]:
    """Of `records`, which selects a value, find the first that reached the target before any abandonment."""
    value = records.selected_columns[0]
    is_reached = case(
        (col(Goal.direction) == GoalDirection.UP, value >= Goal.target_value), else_=value <= Goal.target_value
    )
    is_before_abandonment = or_(col(Goal.abandoned_at).is_(None), time_column <= Goal.abandoned_at)
    conditions: Any = records.whereclause
    return select(func.min(time_column)).where(conditions, is_reached, is_before_abandonment)


def select_by_goal_type(measurement_result: SelectOfScalar[Any], exercise_result: SelectOfScalar[Any]) -> Any:
    return case(
        (col(Goal.exercise_id).is_(None), measurement_result.scalar_subquery()), else_=exercise_result.scalar_subquery()
    )


def build_goal_statement() -> SelectOfScalar[Any]:
    measurements = select(Measurement.value).where(
        Measurement.member_id == Goal.member_id,
        Measurement.metric == Goal.metric,
        Measurement.taken_at >= Goal.starts_at,
    )
    score_divisor = case({kind.value: SCORE_DIVISORS[unit] for unit, kind in KINDS_BY_UNIT.items()}, value=Goal.metric)
    exercise_results = select(cast(SeriesPoint.score, Double) / cast(score_divisor, Double)).where(
        SeriesPoint.member_id == Goal.member_id,
        SeriesPoint.exercise_id == Goal.exercise_id,
        col(SeriesPoint.score).is_not(None),
    )
    current_value = select_by_goal_type(
        measurements.order_by(*NEWEST_FIRST).limit(1),
        exercise_results.order_by(col(SeriesPoint.score).desc()).limit(1),
    )
    achieved_at = select_by_goal_type(
        select_achievement_time(measurements, Measurement.taken_at),
        select_achievement_time(exercise_results, SeriesPoint.started_at),
    )
    goal: Any = Bundle(
        "goal",
        *(getattr(Goal, name) for name in Goal.model_fields),
        select(Exercise.name).where(Exercise.id == Goal.exercise_id).label("exercise_name"),
        current_value.label("current_value"),
        achieved_at.label("achieved_at"),
    )
    statement: SelectOfScalar[Any] = select(goal)
    return statement


GOAL_STATEMENT = build_goal_statement()


async def list_goals(session: AsyncSession, member_id: UUID, cursor: str | None) -> GoalPage:
    statement = GOAL_STATEMENT.where(Goal.member_id == member_id)
    goals, next_cursor = await GOAL_PAGINATOR.fetch_page(session, statement, cursor)
    return GoalPage(items=[goal._asdict() for goal in goals], next_cursor=next_cursor)


async def get_goal(session: AsyncSession, goal_id: UUID) -> GoalOutput:
    return GoalOutput.model_validate((await session.exec(GOAL_STATEMENT.where(Goal.id == goal_id))).one())
