from uuid import UUID

from fastapi import APIRouter, Depends

from topset.access.dependencies import require_role
from topset.core.dependencies import RequestSession
from topset.exercise_edits import service
from topset.exercises.schemas import ExerciseEditInput, ExerciseOutput
from topset.users.models import Role

router = APIRouter(tags=["exercises"], dependencies=[Depends(require_role(Role.COACH))])


@router.put("/exercises/{id}")
async def update_exercise(session: RequestSession, id: UUID, body: ExerciseEditInput) -> ExerciseOutput:
    """An exercise is archived, never deleted. Changing the unit of one that a log or plan refers to returns 409."""
    return await service.update_exercise(session, id, body)
