from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import AccessDeniedError, NotFoundError
from topset.core.fields import Text
from topset.core.pagination import Paginator
from topset.plans.days import attach_exercises, replace_days
from topset.plans.models import PlanAssignment, TrainingPlan
from topset.plans.schemas import LibraryPlanOutput, LibraryPlanPage, PlanInput

PLAN_PAGINATOR = Paginator([col(TrainingPlan.name), col(TrainingPlan.id)], TypeAdapter(tuple[Text, UUID]), page_size=30)


async def list_plans(session: AsyncSession, coach_id: UUID, cursor: str | None) -> LibraryPlanPage:
    statement = select(TrainingPlan).filter_by(coach_id=coach_id)
    plans, next_cursor = await PLAN_PAGINATOR.fetch_page(session, statement, cursor)
    return LibraryPlanPage(items=await _build_outputs(session, plans), next_cursor=next_cursor)


async def lock_own_plan(session: AsyncSession, coach_id: UUID, plan_id: UUID) -> TrainingPlan:
    plan = await session.get(TrainingPlan, plan_id, with_for_update={"key_share": True})
    if plan is None:
        raise NotFoundError(f"Plan {plan_id} does not exist")
    if plan.coach_id != coach_id:
        raise AccessDeniedError(f"Plan {plan_id} does not belong to coach {coach_id}")
    return plan


async def save_plan(session: AsyncSession, plan: TrainingPlan, body: PlanInput) -> LibraryPlanOutput:
    await replace_days(session, plan, body.days)
    plan.name = body.name
    plan.description = body.description
    session.add(plan)
    [output] = await _build_outputs(session, [plan])
    return output


async def create_plan(session: AsyncSession, coach_id: UUID, body: PlanInput) -> LibraryPlanOutput:
    plan = TrainingPlan(coach_id=coach_id, name=body.name, description=None, days=[])
    return await save_plan(session, plan, body)


async def _build_outputs(session: AsyncSession, plans: Sequence[TrainingPlan]) -> list[LibraryPlanOutput]:
    plan_id = col(PlanAssignment.plan_id)
    statement = select(plan_id, func.count()).where(plan_id.in_([plan.id for plan in plans]), PlanAssignment.active)
    member_counts = dict((await session.exec(statement.group_by(plan_id))).all())
    return [
        LibraryPlanOutput(**dict(plan), member_count=member_counts.get(plan.id, 0))
        for plan in await attach_exercises(session, plans)
    ]
