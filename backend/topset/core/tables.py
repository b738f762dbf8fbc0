from enum import StrEnum

from sqlalchemy import Column, Enum
from sqlmodel import SQLModel

# Deterministic constraint names, so that a later migration can refer to them.
SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


class TableModel(SQLModel):
    """Base of every table. Importing it applies the naming convention before the table is defined."""


def build_enum_column(enum_class: type[StrEnum]) -> Column[str]:
    """Store the values of `enum_class` as VARCHAR(32), so that adding a value needs no migration."""
    values = [member.value for member in enum_class]
    return Column(Enum(enum_class, native_enum=False, length=32, values_callable=lambda _: values), nullable=False)
