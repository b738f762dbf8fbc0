from collections.abc import Sequence
from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import require_member_access
from topset.core.errors import AccessDeniedError, FieldError, InvalidInputError, NotFoundError
from topset.core.pagination import Paginator
from topset.plans.days import attach_exercises
from topset.plans.models import PlanAssignment, TrainingPlan
from topset.plans.schemas import PlanAssignmentInput, PlanAssignmentOutput, PlanAssignmentPage
from topset.plans.service import lock_own_plan
from topset.users.models import User

ASSIGNMENT_PAGINATOR = Paginator(
    [col(PlanAssignment.start_date), col(PlanAssignment.id)],
    TypeAdapter(tuple[date, UUID]),
    page_size=30,
    is_descending=True,
)


async def list_assignments(session: AsyncSession, member_id: UUID, cursor: str | None) -> PlanAssignmentPage:
    statement = select(PlanAssignment).filter_by(member_id=member_id, active=True)
    assignments, next_cursor = await ASSIGNMENT_PAGINATOR.fetch_page(session, statement, cursor)
    return PlanAssignmentPage(items=await _attach_plans(session, assignments), next_cursor=next_cursor)


async def assign_plan(
    session: AsyncSession, coach: User, body: PlanAssignmentInput, today: date
) -> PlanAssignmentOutput:
    await require_member_access(session, coach, body.member_id)
    # The plan's lock serializes concurrent requests, so the second finds the first one's row.
    await lock_own_plan(session, coach.id, body.plan_id)
    assignment = (await session.exec(select(PlanAssignment).filter_by(**body.model_dump()))).first()
    if assignment is None:
        assignment = PlanAssignment(**body.model_dump(), start_date=today)
        session.add(assignment)
    elif not assignment.active:
        assignment.active = True
        assignment.start_date = today
    [output] = await _attach_plans(session, [assignment])
    return output


async def unassign_plan(session: AsyncSession, coach: User, assignment_id: UUID) -> None:
    assignment = await session.get(PlanAssignment, assignment_id, with_for_update=True)
    if assignment is None:
        raise NotFoundError(f"Plan assignment {assignment_id} does not exist")
    await require_member_access(session, coach, assignment.member_id)
    assignment.active = False


async def require_assigned_day(session: AsyncSession, member_id: UUID, plan_id: UUID, day_index: int | None) -> None:
    statement = select(TrainingPlan).join(PlanAssignment).filter_by(plan_id=plan_id, member_id=member_id, active=True)
    # The shared lock prevents the plan's deletion until the caller's reference to it is committed.
    plan = (await session.exec(statement.with_for_update(read=True, key_share=True, of=TrainingPlan))).first()
    if plan is None:
        raise AccessDeniedError(f"Plan {plan_id} is not assigned to member {member_id}")
    if all(day["day_index"] != day_index for day in plan.days):
        message = f"dayIndex must identify a day of plan {plan_id}, got {day_index}"
        raise InvalidInputError(FieldError(field="dayIndex", code="not_found", message=message))


async def _attach_plans(session: AsyncSession, assignments: Sequence[PlanAssignment]) -> list[PlanAssignmentOutput]:
    statement = select(TrainingPlan).where(col(TrainingPlan.id).in_([row.plan_id for row in assignments]))
    plans_by_id = {plan.id: plan for plan in await attach_exercises(session, (await session.exec(statement)).all())}
    return [PlanAssignmentOutput(**row.model_dump(), plan=plans_by_id[row.plan_id]) for row in assignments]
