from fastapi import APIRouter

from topset.access.dependencies import CurrentCoach
from topset.core.dependencies import RequestSession
from topset.core.pagination import Cursor
from topset.exercises import service
from topset.exercises.schemas import ExerciseInput, ExerciseOutput, ExercisePage

router = APIRouter(tags=["exercises"])


@router.get("/exercises")
async def list_exercises(session: RequestSession, cursor: Cursor = None) -> ExercisePage:
    return await service.list_exercises(session, cursor)


@router.post("/exercises", status_code=201)
async def create_exercise(session: RequestSession, coach: CurrentCoach, body: ExerciseInput) -> ExerciseOutput:
    return await service.create_exercise(session, coach.id, body)
