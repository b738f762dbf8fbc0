from datetime import date
from uuid import UUID, uuid4

from sqlmodel import Field, UniqueConstraint

from topset.core.tables import TableModel


class NutritionTarget(TableModel, table=True):
    __tablename__ = "nutrition_targets"
    __table_args__ = (UniqueConstraint("member_id", "valid_from"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: UUID = Field(foreign_key="users.id")
    coach_id: UUID = Field(foreign_key="users.id")
    kcal: int
    protein_g: int
    carbs_g: int
    fat_g: int
    valid_from: date
