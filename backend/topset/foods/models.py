import datetime
from enum import StrEnum

from sqlmodel import Field, Index

from topset.core.tables import build_enum_column
from topset.offline_writes.models import OfflineRecord


class Meal(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACK = "snack"


class FoodEntry(OfflineRecord, table=True):
    """The phone generates time-ordered ids (UUIDv7), so `id` sorts a day's entries by creation."""

    __tablename__ = "food_entries"
    __table_args__ = (Index("ix_food_entries_by_date", "member_id", "date", "id"),)

    date: datetime.date
    meal: Meal = Field(sa_column=build_enum_column(Meal))
    name: str
    grams: float
    kcal: float
    # True if `kcal` was left blank, so that the edit form keeps deriving it from the macros.
    is_kcal_automatic: bool
    protein_g: float
    carbs_g: float
    fat_g: float
