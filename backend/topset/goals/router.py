from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentMember, RequestedMember
from topset.access.records import get_member_record
from topset.core.dependencies import AppSettings, CurrentTime, RequestSession
from topset.core.pagination import Cursor
from topset.goals import reads, service
from topset.goals.models import Goal
from topset.goals.schemas import GoalInput, GoalOutput, GoalPage, GoalStatusInput

router = APIRouter(tags=["goals"])


@router.get("/goals")
async def list_goals(session: RequestSession, member: RequestedMember, cursor: Cursor = None) -> GoalPage:
    return await reads.list_goals(session, member.id, cursor)


@router.post("/goals", status_code=201)
async def create_goal(
    session: RequestSession, member: CurrentMember, settings: AppSettings, now: CurrentTime, body: GoalInput
) -> GoalOutput:
    return await service.create_goal(session, member.id, body, now.astimezone(settings.club_time_zone))


@router.put("/goals/{id}")
async def update_goal(session: RequestSession, member: CurrentMember, id: UUID, body: GoalInput) -> GoalOutput:
    goal = await get_member_record(session, member, Goal, id, for_update=True)
    return await service.update_goal(session, goal, body)


@router.patch("/goals/{id}")
async def set_goal_status(
    session: RequestSession, member: CurrentMember, now: CurrentTime, id: UUID, body: GoalStatusInput
) -> GoalOutput:
    goal = await get_member_record(session, member, Goal, id, for_update=True)
    return await service.set_goal_status(session, goal, body.status, now)


@router.delete("/goals/{id}", status_code=204)
async def delete_goal(session: RequestSession, member: CurrentMember, id: UUID) -> None:
    await session.delete(await get_member_record(session, member, Goal, id, for_update=True))
