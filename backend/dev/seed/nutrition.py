from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.club import SeedClub
from topset.foods.models import FoodEntry, Meal
from topset.foods.schemas import FoodEntryInput
from topset.foods.service import build_entry
from topset.nutrition_targets.models import NutritionTarget
from topset.users.models import User


class Portion(NamedTuple):
    name: str
    grams: float
    protein_g: float
    carbs_g: float
    fat_g: float


class TargetAmounts(NamedTuple):
    kcal: int
    protein_g: int
    carbs_g: int
    fat_g: int


# A day has one portion from each list.
PORTION_CHOICES = [
    (
        Meal.BREAKFAST,
        [
            Portion("Oats with whey", 320, 30, 50, 10),
            Portion("Scrambled eggs on rye", 240, 25, 30, 18),
            Portion("Protein pancakes", 210, 28, 44, 9),
        ],
    ),
    (Meal.BREAKFAST, [Portion("Greek yoghurt", 170, 18, 12, 3), Portion("Flat white", 180, 6, 8, 6)]),
    (
        Meal.LUNCH,
        [
            Portion("Chicken rice bowl", 450, 48, 66, 16),
            Portion("Tuna and avocado wrap", 290, 36, 44, 20),
            Portion("Lentil and feta salad", 380, 28, 48, 18),
            Portion("Turkey sandwich", 260, 38, 50, 12),
        ],
    ),
    (
        Meal.DINNER,
        [
            Portion("Salmon, potatoes and greens", 480, 42, 48, 24),
            Portion("Beef stir-fry with noodles", 440, 44, 62, 18),
            Portion("Jollof rice with grilled chicken", 470, 46, 72, 19),
            Portion("Tofu curry with rice", 460, 28, 66, 22),
        ],
    ),
    (Meal.SNACK, [Portion("Whey shake", 330, 27, 6, 3), Portion("Cottage cheese", 200, 24, 7, 8)]),
    (Meal.SNACK, [Portion("Banana", 120, 1, 27, 0), Portion("Almonds", 30, 6, 3, 15), Portion("Apple", 180, 0, 23, 0)]),
]
MEMBER_DAY_COUNT = 35
MEMBER_TARGET = TargetAmounts(2000, 150, 200, 65)
EARLIER_MEMBER_TARGET = TargetAmounts(2200, 150, 240, 70)
CLIENT_DAY_COUNT = 5
# In the order of `SeedClub.clients`. The remaining clients have no target and no food.
CLIENT_TARGETS = [
    TargetAmounts(2600, 180, 290, 80),
    TargetAmounts(1900, 125, 215, 60),
    TargetAmounts(2400, 165, 265, 75),
]


def generate_entry_id(created_at: datetime, random: Random) -> UUID:
    """Like the phone's UUIDv7, the id starts with the epoch milliseconds, so entries added later sort after it."""
    return UUID(int=round(created_at.timestamp() * 1000) << 80 | random.getrandbits(80))


def generate_day_entries(member: User, logged_at: datetime, meals: Sequence[Meal] = tuple(Meal)) -> Iterator[FoodEntry]:
    random = Random(f"{member.name} {logged_at.date()}")
    for index, (meal, portions) in enumerate(PORTION_CHOICES):
        if meal in meals:
            portion = random.choice(portions)
            body = FoodEntryInput(**portion._asdict(), date=logged_at.date(), meal=meal, updated_at=logged_at)
            yield build_entry(member.id, generate_entry_id(logged_at + timedelta(milliseconds=index), random), body)


def generate_past_entries(member: User, now: datetime, day_count: int) -> Iterator[FoodEntry]:
    for days_ago in range(day_count, 0, -1):
        yield from generate_day_entries(member, now - timedelta(days=days_ago))


def build_target(member: User, coach: User, amounts: TargetAmounts, valid_from: date) -> NutritionTarget:
    return NutritionTarget(**amounts._asdict(), member_id=member.id, coach_id=coach.id, valid_from=valid_from)


async def seed_nutrition(session: AsyncSession, club: SeedClub) -> None:
    today = club.now.date()
    session.add(build_target(club.member, club.coach, EARLIER_MEMBER_TARGET, today - timedelta(days=MEMBER_DAY_COUNT)))
    session.add(build_target(club.member, club.coach, MEMBER_TARGET, today - timedelta(weeks=2)))
    session.add_all(generate_past_entries(club.member, club.now, MEMBER_DAY_COUNT))
    session.add_all(generate_day_entries(club.member, club.now, [Meal.BREAKFAST, Meal.LUNCH]))
    for client, amounts in zip(club.clients, CLIENT_TARGETS, strict=False):
        session.add(build_target(client, club.coach, amounts, today - timedelta(weeks=3)))
        session.add_all(generate_past_entries(client, club.now, CLIENT_DAY_COUNT))
        session.add_all(generate_day_entries(client, club.now, [Meal.BREAKFAST]))
    await session.flush()
