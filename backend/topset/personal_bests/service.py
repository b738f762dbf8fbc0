from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

import sqlalchemy
from pydantic import TypeAdapter
from sqlmodel import col, delete, insert, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.pagination import Paginator
from topset.exercise_history.models import SeriesPoint
from topset.exercise_history.service import POINT_ORDER
from topset.exercises.models import Exercise
from topset.personal_bests.models import PersonalBest
from topset.personal_bests.schemas import NewPersonalBestOutput, PersonalBestPage
from topset.workouts.models import SetValueColumns
from topset.workouts.scoring import convert_score_to_value

PERSONAL_BEST_PAGINATOR = Paginator([col(PersonalBest.exercise_id)], TypeAdapter(tuple[UUID]), page_size=500)
COPIED_COLUMNS = ("member_id", "exercise_id", "score", "log_id", "set_id", *SetValueColumns.model_fields)


async def list_personal_bests(session: AsyncSession, member_id: UUID, cursor: str | None) -> PersonalBestPage:
    statement = select(PersonalBest).filter_by(member_id=member_id)
    personal_bests, next_cursor = await PERSONAL_BEST_PAGINATOR.fetch_page(session, statement, cursor)
    return PersonalBestPage(items=personal_bests, next_cursor=next_cursor)


async def recompute_personal_bests(
    session: AsyncSession, member_id: UUID, exercise_ids: Collection[UUID]
) -> list[NewPersonalBestOutput]:
    """Rebuild personal bests from series points and return those that increased. The member row must be locked."""
    deleted_rows = await session.exec(
        delete(PersonalBest)
        .filter_by(member_id=member_id)
        .where(col(PersonalBest.exercise_id).in_(exercise_ids))
        .returning(col(PersonalBest.exercise_id), col(PersonalBest.score))
    )
    previous_scores = {row.exercise_id: row.score for row in deleted_rows}
    return _list_increases(await _copy_best_points(session, member_id, exercise_ids), previous_scores)


async def _copy_best_points(
    session: AsyncSession, member_id: UUID, exercise_ids: Collection[UUID]
) -> Sequence[PersonalBest]:
    # The lateral join reads one index entry per exercise, whatever the length of the history.
    best_point = (
        select(SeriesPoint)
        .where(SeriesPoint.member_id == member_id, SeriesPoint.exercise_id == Exercise.id)
        .where(col(SeriesPoint.score).is_not(None))
        .order_by(col(SeriesPoint.score).desc(), *POINT_ORDER)
        .limit(1)
        .lateral()
    )
    rows = (
        sqlalchemy.select(*best_point.c[COPIED_COLUMNS], best_point.c.started_at, col(Exercise.unit))
        .join_from(Exercise, best_point, true())
        .where(col(Exercise.id).in_(exercise_ids))
    )
    statement = insert(PersonalBest).from_select([*COPIED_COLUMNS, "achieved_at", "unit"], rows)
    return (await session.exec(statement.returning(PersonalBest))).scalars().all()


def _list_increases(
    personal_bests: Sequence[PersonalBest], previous_scores: Mapping[UUID, int]
) -> list[NewPersonalBestOutput]:
    increases = []
    for best in personal_bests:
        previous_score = previous_scores.get(best.exercise_id)
        if previous_score is None or best.score > previous_score:
            previous_value = None if previous_score is None else convert_score_to_value(best.unit, previous_score)
            increases.append(
                NewPersonalBestOutput(
                    exercise_id=best.exercise_id, kind=best.kind, value=best.value, previous_value=previous_value
                )
            )
    return increases
