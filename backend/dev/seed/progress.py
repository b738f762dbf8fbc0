from collections.abc import Sequence
from datetime import datetime
from random import Random
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.log_loader import get_exercises_by_name
from dev.measurement_loader import insert_measurements
from dev.seed.club import SeedClub
from dev.seed.photo_drawing import draw_progress_photo
from topset.core.settings import Settings
from topset.goals.models import GoalDirection
from topset.goals.schemas import GoalInput
from topset.goals.service import build_goal
from topset.images.service import store_image
from topset.measurements.models import MeasurementMetric as Metric
from topset.measurements.models import MeasurementSource as Source
from topset.photos.models import Pose, ProgressPhoto
from topset.users.models import User


class Trend(NamedTuple):
    metric: Metric
    source: Source
    day_offsets: range
    start_value: float
    end_value: float
    max_noise: float


class SeedGoal(NamedTuple):
    title: str
    metric: str
    start_value: float
    target_value: float
    created_day_offset: int
    deadline_day_offset: int | None = None
    exercise_name: str | None = None
    abandoned_day_offset: int | None = None


MEMBER_TRENDS = [
    Trend(Metric.WEIGHT_KG, Source.MANUAL, range(-240, -94, 7), 77.6, 75.1, 0.35),
    Trend(Metric.WEIGHT_KG, Source.WITHINGS, range(-89, 0, 4), 75, 72.2, 0.3),
    Trend(Metric.WEIGHT_KG, Source.MANUAL, range(-63, -6, 28), 74.3, 72.6, 0.2),
    Trend(Metric.BODY_FAT_PCT, Source.MANUAL, range(-240, -94, 28), 29.4, 27.8, 0.2),
    Trend(Metric.BODY_FAT_PCT, Source.WITHINGS, range(-89, 0, 8), 27.5, 25.1, 0.3),
    Trend(Metric.WAIST_CM, Source.MANUAL, range(-231, 0, 14), 84, 77.5, 0.4),
    Trend(Metric.HIP_CM, Source.MANUAL, range(-231, 0, 28), 105, 102, 0.4),
    Trend(Metric.CHEST_CM, Source.MANUAL, range(-231, 0, 28), 97, 95.5, 0.3),
    Trend(Metric.ARM_CM, Source.MANUAL, range(-231, 0, 28), 31.5, 33, 0.2),
    Trend(Metric.THIGH_CM, Source.MANUAL, range(-231, 0, 28), 59, 60.5, 0.3),
    Trend(Metric.RESTING_HR, Source.FITBIT, range(-200, -100, 4), 68, 64, 1),
    Trend(Metric.RESTING_HR, Source.HEALTH_STORE, range(-100, 0, 3), 64, 59, 1),
]
MEMBER_GOALS = [
    SeedGoal("Get to 70 kg", Metric.WEIGHT_KG, 75, 70, -88, 110),
    SeedGoal("Bench 125 kg", "est1rm", 100, 125, -150, exercise_name="Bench press"),
    SeedGoal("Waist down to 76 cm", Metric.WAIST_CM, 82, 76, -160, -10),
    SeedGoal("Resting pulse of 60", Metric.RESTING_HR, 68, 60, -200),
    SeedGoal("Row 5 km", "maxDistance", 2000, 5000, -220, exercise_name="Rowing machine", abandoned_day_offset=-45),
]
CLIENT_TRENDS = [
    Trend(Metric.WEIGHT_KG, Source.MANUAL, range(-58, 0, 7), start_value, end_value, 0.3)
    for start_value, end_value in ((91, 88.4), (66, 64.7), (84, 83.1))
]
# The day offset, the wall color and the figure's extra width of each set of photos.
PHOTO_SETS = [(-231, "#F6E3CF", 22), (-119, "#D9E9F6", 11), (-7, "#E4DCF8", 0)]


def generate_values(club: SeedClub, trend: Trend) -> dict[datetime, float]:
    random = Random(str(trend))
    decimal_count = 0 if trend.metric is Metric.RESTING_HR else 1
    change_per_step = (trend.end_value - trend.start_value) / (len(trend.day_offsets) - 1)
    return {
        club.get_local_time(day_offset, 7, random.randrange(45)): round(
            trend.start_value + index * change_per_step + random.uniform(-1, 1) * trend.max_noise, decimal_count
        )
        for index, day_offset in enumerate(trend.day_offsets)
    }


async def seed_trends(session: AsyncSession, club: SeedClub, member: User, trends: Sequence[Trend]) -> None:
    for trend in trends:
        await insert_measurements(session, member.id, trend.metric, trend.source, generate_values(club, trend))


async def seed_goals(session: AsyncSession, club: SeedClub, member: User, seeds: Sequence[SeedGoal]) -> None:
    exercises = await get_exercises_by_name(session)
    for seed in seeds:
        body = GoalInput(
            **seed._asdict(),
            exercise_id=exercises[seed.exercise_name].id if seed.exercise_name else None,
            direction=GoalDirection.UP if seed.target_value > seed.start_value else GoalDirection.DOWN,
            deadline=club.get_local_time(seed.deadline_day_offset, 12).date() if seed.deadline_day_offset else None,
        )
        goal = build_goal(member.id, body, club.get_local_time(seed.created_day_offset, 19))
        if seed.abandoned_day_offset:
            goal.abandoned_at = club.get_local_time(seed.abandoned_day_offset, 19)
        session.add(goal)


async def seed_photos(session: AsyncSession, settings: Settings, club: SeedClub) -> None:
    for day_offset, wall_color, extra_width in PHOTO_SETS:
        for minute, pose in enumerate(Pose):
            image = await store_image(session, settings, draw_progress_photo(pose, wall_color, extra_width))
            taken_at = club.get_local_time(day_offset, 8, minute)
            session.add(ProgressPhoto(member_id=club.member.id, image_id=image.id, pose=pose, taken_at=taken_at))


async def seed_progress(session: AsyncSession, settings: Settings, club: SeedClub) -> None:
    await seed_trends(session, club, club.member, MEMBER_TRENDS)
    await seed_goals(session, club, club.member, MEMBER_GOALS)
    await seed_photos(session, settings, club)
    for client, trend in zip(club.clients, CLIENT_TRENDS, strict=False):
        goal = SeedGoal("Lose 4 kg", trend.metric, trend.start_value, trend.start_value - 4, -58, 60)
        await seed_trends(session, club, client, [trend])
        await seed_goals(session, club, client, [goal])
