from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, func
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

ItemT = TypeVar("ItemT")


async def fetch_as_schemas(
    session: AsyncSession,
    statement: SelectOfScalar[Any],
    list_type: TypeAdapter[list[ItemT]],
    order_by: tuple[str, ...],
) -> list[ItemT]:
    """Read the rows of `statement` as one JSON array. For hundreds of rows, ORM instances cost several times more."""
    rows = statement.subquery()
    json_array = func.json_agg(aggregate_order_by(rows.table_valued(), *rows.c[order_by]))
    return list_type.validate_json(await session.scalar(select(cast(json_array, Text))) or "[]")
