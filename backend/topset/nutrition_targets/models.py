from datetime import date
from uuid import UUID

from sqlmodel import Field, UniqueConstraint

from topset.access.records import MemberRecord


class NutritionTarget(MemberRecord, table=True):
    __tablename__ = "nutrition_targets"
    __table_args__ = (UniqueConstraint("member_id", "valid_from"),)

    coach_id: UUID = Field(foreign_key="users.id")
    kcal: int
    protein_g: int
    carbs_g: int
    fat_g: int
    valid_from: date
