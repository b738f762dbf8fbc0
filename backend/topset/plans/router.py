from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentCoach, RequestedMember
from topset.core.dependencies import RequestSession
from topset.core.pagination import Cursor
from topset.memberships.dependencies import ClubToday
from topset.plans import assignments, service
from topset.plans.schemas import (
    LibraryPlanOutput,
    LibraryPlanPage,
    PlanAssignmentInput,
    PlanAssignmentOutput,
    PlanAssignmentPage,
    PlanInput,
)

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans(session: RequestSession, coach: CurrentCoach, cursor: Cursor = None) -> LibraryPlanPage:
    """The coach's own plans. A member's plans are at `/plan-assignments`."""
    return await service.list_plans(session, coach.id, cursor)


@router.post("/plans", status_code=201)
async def create_plan(session: RequestSession, coach: CurrentCoach, body: PlanInput) -> LibraryPlanOutput:
    return await service.create_plan(session, coach.id, body)


@router.put("/plans/{id}")
async def update_plan(session: RequestSession, coach: CurrentCoach, id: UUID, body: PlanInput) -> LibraryPlanOutput:
    return await service.save_plan(session, await service.lock_own_plan(session, coach.id, id), body)


@router.delete("/plans/{id}", status_code=204)
async def delete_plan(session: RequestSession, coach: CurrentCoach, id: UUID) -> None:
    """Also deletes its assignments. Workouts that were scheduled from it become free workouts."""
    await session.delete(await service.lock_own_plan(session, coach.id, id))


@router.get("/plan-assignments")
async def list_plan_assignments(
    session: RequestSession, member: RequestedMember, cursor: Cursor = None
) -> PlanAssignmentPage:
    return await assignments.list_assignments(session, member.id, cursor)


@router.post("/plan-assignments", status_code=201)
async def assign_plan(
    session: RequestSession, coach: CurrentCoach, body: PlanAssignmentInput, today: ClubToday
) -> PlanAssignmentOutput:
    """Idempotent: a plan that is already assigned keeps its assignment."""
    return await assignments.assign_plan(session, coach, body, today)


@router.delete("/plan-assignments/{id}", status_code=204)
async def unassign_plan(session: RequestSession, coach: CurrentCoach, id: UUID) -> None:
    """The member's current coach can also unassign an earlier coach's plan."""
    await assignments.unassign_plan(session, coach, id)
