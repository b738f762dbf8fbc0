from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import sqlalchemy
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, ScalarSelect
from sqlmodel import col, func, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.clients.schemas import ClientOutput, ClientPage
from topset.core.bulk_reads import fetch_as_schemas
from topset.core.fields import Text
from topset.core.pagination import Paginator
from topset.personal_bests.models import PersonalBest
from topset.plans.models import PlanAssignment
from topset.schedule.models import ScheduledWorkout, ScheduleStatus
from topset.users.models import User
from topset.workouts.models import WorkoutLog

RECENT_PERIOD = timedelta(days=7)
CLIENT_PAGINATOR = Paginator([col(User.name), col(User.id)], TypeAdapter(tuple[Text, UUID]), page_size=500)
CLIENT_LIST_TYPE = TypeAdapter(list[ClientOutput])


async def list_clients(session: AsyncSession, coach_id: UUID, cursor: str | None, now: datetime) -> ClientPage:
    statement = select(User).filter_by(coach_id=coach_id, is_active=True)
    members, next_cursor = await CLIENT_PAGINATOR.fetch_page(session, statement, cursor)
    return ClientPage(items=await summarize_clients(session, members, now), next_cursor=next_cursor)


async def summarize_clients(session: AsyncSession, members: Sequence[User], now: datetime) -> list[ClientOutput]:
    """One statement for any number of `members`. Each subquery is an index range scan of one member's rows."""
    last_log = (
        select(WorkoutLog.started_at, WorkoutLog.title)
        .where(WorkoutLog.member_id == User.id)
        .order_by(col(WorkoutLog.started_at).desc())
        .limit(1)
        .lateral()
    )
    period_start = now - RECENT_PERIOD
    workout_count = _count_rows(WorkoutLog.member_id == User.id, WorkoutLog.started_at >= period_start)
    personal_best_count = _count_rows(PersonalBest.member_id == User.id, PersonalBest.achieved_at >= period_start)
    plan_count = _count_rows(PlanAssignment.member_id == User.id, PlanAssignment.active)
    missed_count = _count_rows(
        ScheduledWorkout.member_id == User.id,
        ScheduledWorkout.status == ScheduleStatus.MISSED,
        col(ScheduledWorkout.starts_at) > func.coalesce(last_log.c.started_at, sqlalchemy.text("'-infinity'")),
    )
    statement: Any = (
        select(User.id, User.name, User.avatar_url, User.created_at)
        .add_columns(
            last_log.c.started_at.label("last_workout_at"),
            last_log.c.title.label("last_workout_title"),
            workout_count.label("recent_workout_count"),
            personal_best_count.label("recent_personal_best_count"),
            missed_count.label("missed_count"),
            plan_count.label("plan_count"),
        )
        .outerjoin_from(User, last_log, true())
        .where(col(User.id).in_([member.id for member in members]))
    )
    return await fetch_as_schemas(session, statement, CLIENT_LIST_TYPE, order_by=("name", "id"))


def _count_rows(*conditions: ColumnElement[bool] | bool) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()
