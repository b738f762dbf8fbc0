from collections.abc import Iterator, Mapping
from datetime import timedelta
from random import Random
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.log_loader import build_log, get_exercises_by_name, insert_logs
from dev.seed.club import SeedClub
from dev.seed.training_program import PROGRAM, generate_sets, interpolate_gain
from topset.exercises.models import Exercise
from topset.users.models import User
from topset.workouts.schemas import WorkoutLogOutput

NOTES = (
    "Felt strong today. The top set moved fast.",
    "Short on sleep, so I kept a rep in reserve.",
    "Busy evening, had to wait for a rack.",
    "Slowed the way down like Jonas suggested. Much better control.",
)


class History(NamedTuple):
    week_count: int
    strength_factor: float
    days_since_last_log: int


MEMBER_HISTORY = History(week_count=35, strength_factor=1, days_since_last_log=2)
# In the order of `SeedClub.clients`. The remaining clients have logged nothing.
CLIENT_HISTORIES = [
    History(8, 1.15, 1),
    History(6, 0.55, 1),
    History(5, 0.9, 2),
    History(4, 0.5, 3),
    History(7, 0.6, 4),
    History(3, 0.8, 5),
    History(6, 0.65, 9),
    History(5, 1.05, 13),
    History(4, 0.45, 2),
    History(4, 0.95, 40),
]


def generate_logs(
    club: SeedClub, member: User, history: History, exercises: Mapping[str, Exercise]
) -> Iterator[WorkoutLogOutput]:
    random = Random(member.name)
    last_week_index = history.week_count - 1
    for week_index in range(history.week_count):
        for day_index, (title, progressions) in enumerate(PROGRAM.items()):
            sets = []
            for exercise_index, progression in enumerate(progressions):
                exercise = exercises[progression.exercise_name]
                # Each day's barbell lift peaks last, and each later exercise one week earlier.
                peak_week_index = max(last_week_index - exercise_index, 1)
                gain = interpolate_gain(min(week_index / peak_week_index, 1))
                set_values = generate_sets(progression, exercise.unit, gain, history.strength_factor, random)
                sets += [(exercise, values) for values in set_values]
            days_before_last_log = 7 * (last_week_index - week_index) + 2 * (len(PROGRAM) - 1 - day_index)
            started_at = club.get_local_time(
                -history.days_since_last_log - days_before_last_log, random.choice((7, 17, 18)), random.randrange(60)
            )
            note = random.choice(NOTES) if random.random() < 0.15 else None
            yield build_log(member.id, title, started_at, timedelta(minutes=random.randint(48, 72)), sets, note)


async def seed_workouts(session: AsyncSession, club: SeedClub) -> None:
    exercises = await get_exercises_by_name(session)
    for member, history in [(club.member, MEMBER_HISTORY), *zip(club.clients, CLIENT_HISTORIES, strict=False)]:
        await insert_logs(session, member.id, list(generate_logs(club, member, history, exercises)))
