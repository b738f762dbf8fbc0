from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.bulk_reads import fetch_as_schemas
from topset.core.fields import Timestamp
from topset.core.pagination import Paginator
from topset.exercise_history.models import SeriesPoint, SeriesRevision
from topset.exercise_history.schemas import (
    HistoryEntryOutput,
    HistoryEntryPage,
    SeriesOutput,
    SeriesPointOutput,
    SeriesRevisionPage,
)
from topset.workouts.models import WorkoutLog
from topset.workouts.sets import get_sets_by_log

POINT_ORDER = (col(SeriesPoint.started_at), col(SeriesPoint.log_id))
POINT_LIST_TYPE = TypeAdapter(list[SeriesPointOutput])
HISTORY_PAGINATOR = Paginator(POINT_ORDER, TypeAdapter(tuple[Timestamp, UUID]), page_size=15, is_descending=True)
REVISION_PAGINATOR = Paginator([col(SeriesRevision.exercise_id)], TypeAdapter(tuple[UUID]), page_size=500)


async def list_series_revisions(session: AsyncSession, member_id: UUID, cursor: str | None) -> SeriesRevisionPage:
    statement = select(SeriesRevision).filter_by(member_id=member_id)
    revisions, next_cursor = await REVISION_PAGINATOR.fetch_page(session, statement, cursor)
    return SeriesRevisionPage(items=revisions, next_cursor=next_cursor)


async def get_series(session: AsyncSession, member_id: UUID, exercise_id: UUID) -> SeriesOutput:
    # Read the revision first: a concurrent write then leaves it outdated, and the phone downloads the series again.
    revision = await session.scalar(
        select(SeriesRevision.revision).filter_by(member_id=member_id, exercise_id=exercise_id)
    )
    statement = select(SeriesPoint).filter_by(member_id=member_id, exercise_id=exercise_id)
    points = await fetch_as_schemas(session, statement, POINT_LIST_TYPE, order_by=("started_at", "log_id"))
    return SeriesOutput(exercise_id=exercise_id, revision=revision, points=points)


async def list_history(
    session: AsyncSession, member_id: UUID, exercise_id: UUID, cursor: str | None
) -> HistoryEntryPage:
    statement = select(SeriesPoint).filter_by(member_id=member_id, exercise_id=exercise_id)
    points, next_cursor = await HISTORY_PAGINATOR.fetch_page(session, statement, cursor)
    log_ids = [point.log_id for point in points]
    title_rows = await session.exec(select(WorkoutLog.id, WorkoutLog.title).where(col(WorkoutLog.id).in_(log_ids)))
    titles = dict(title_rows.all())
    sets_by_log = await get_sets_by_log(session, log_ids, exercise_id)
    entries = [
        HistoryEntryOutput(
            log_id=point.log_id,
            title=titles.get(point.log_id),
            started_at=point.started_at,
            sets=sets_by_log[point.log_id],
        )
        for point in points
    ]
    return HistoryEntryPage(items=entries, next_cursor=next_cursor)
