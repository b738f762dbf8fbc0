from datetime import datetime, time
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.goals.models import Goal, GoalStatus
from topset.goals.reads import get_goal
from topset.goals.schemas import GoalInput, GoalOutput
from topset.goals.validation import check_goal


def build_goal(member_id: UUID, body: GoalInput, created_at: datetime) -> Goal:
    """The time zone of `created_at` decides when the goal's first day starts."""
    starts_at = datetime.combine(created_at.date(), time.min, created_at.tzinfo)
    return Goal(**body.model_dump(), member_id=member_id, created_at=created_at, starts_at=starts_at)


async def create_goal(session: AsyncSession, member_id: UUID, body: GoalInput, club_time: datetime) -> GoalOutput:
    await check_goal(session, body)
    goal = build_goal(member_id, body, club_time)
    session.add(goal)
    return await get_goal(session, goal.id)


async def update_goal(session: AsyncSession, goal: Goal, body: GoalInput) -> GoalOutput:
    await check_goal(session, body)
    goal.sqlmodel_update(body.model_dump())
    return await get_goal(session, goal.id)


async def set_goal_status(session: AsyncSession, goal: Goal, status: GoalStatus, now: datetime) -> GoalOutput:
    goal.abandoned_at = (goal.abandoned_at or now) if status is GoalStatus.ABANDONED else None
    return await get_goal(session, goal.id)
