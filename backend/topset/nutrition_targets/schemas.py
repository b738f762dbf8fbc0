from datetime import date
from uuid import UUID

from pydantic import Field

from topset.core.fields import CalendarDate, Integer
from topset.core.pagination import Page
from topset.core.schemas import Schema

MAX_MACRO_GRAMS = 2000


class NutritionTargetInput(Schema):
    member_id: UUID
    kcal: Integer = Field(ge=500, le=10_000)
    protein_g: Integer = Field(ge=0, le=MAX_MACRO_GRAMS)
    carbs_g: Integer = Field(ge=0, le=MAX_MACRO_GRAMS)
    fat_g: Integer = Field(ge=0, le=MAX_MACRO_GRAMS)
    valid_from: CalendarDate


class NutritionTargetOutput(Schema):
    id: UUID
    member_id: UUID
    coach_id: UUID
    kcal: int
    protein_g: int
    carbs_g: int
    fat_g: int
    valid_from: date


class NutritionTargetPage(Page[NutritionTargetOutput]):
    """Latest `validFrom` first. The target in force on a date is the first with `validFrom` on or before it."""
