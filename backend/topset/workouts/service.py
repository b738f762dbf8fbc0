from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.records import get_member_record
from topset.core.fields import Timestamp
from topset.core.pagination import Paginator
from topset.users.models import User
from topset.workouts.models import WorkoutLog
from topset.workouts.schemas import WorkoutLogOutput, WorkoutLogPage
from topset.workouts.sets import get_sets_by_log

LOG_PAGINATOR = Paginator(
    [col(WorkoutLog.started_at), col(WorkoutLog.id)],
    TypeAdapter(tuple[Timestamp, UUID]),
    page_size=15,
    is_descending=True,
)


async def list_logs(session: AsyncSession, member_id: UUID, cursor: str | None) -> WorkoutLogPage:
    statement = select(WorkoutLog).where(WorkoutLog.member_id == member_id)
    logs, next_cursor = await LOG_PAGINATOR.fetch_page(session, statement, cursor)
    return WorkoutLogPage(items=await _attach_sets(session, logs), next_cursor=next_cursor)


async def get_log(session: AsyncSession, user: User, log_id: UUID) -> WorkoutLogOutput:
    log = await get_member_record(session, user, WorkoutLog, log_id)
    [output] = await _attach_sets(session, [log])
    return output


async def _attach_sets(session: AsyncSession, logs: Sequence[WorkoutLog]) -> list[WorkoutLogOutput]:
    sets_by_log = await get_sets_by_log(session, [log.id for log in logs])
    return [WorkoutLogOutput(**log.model_dump(), sets=sets_by_log[log.id]) for log in logs]
