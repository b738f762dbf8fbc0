import datetime
from uuid import UUID

from pydantic import Field

from topset.core.fields import CalendarDate, Number, Text, Timestamp
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.foods.models import Meal

MAX_GRAMS = 5000


class FoodEntryInput(Schema):
    """The macros and `kcal` are for the portion eaten."""

    date: CalendarDate
    meal: Meal
    name: Text = Field(min_length=1, max_length=120)
    grams: Number = Field(ge=1, le=MAX_GRAMS)
    kcal: Number | None = Field(default=None, ge=0, le=50_000, description="Null derives it from the macros")
    protein_g: Number = Field(ge=0, le=MAX_GRAMS)
    carbs_g: Number = Field(ge=0, le=MAX_GRAMS)
    fat_g: Number = Field(ge=0, le=MAX_GRAMS)
    updated_at: Timestamp


class FoodEntryOutput(Schema):
    id: UUID
    member_id: UUID
    date: datetime.date
    meal: Meal
    name: str
    grams: float
    kcal: float
    is_kcal_automatic: bool
    protein_g: float
    carbs_g: float
    fat_g: float
    updated_at: datetime.datetime


class FoodEntryPage(Page[FoodEntryOutput]):
    """Each route states its order."""
