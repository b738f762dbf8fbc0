from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from sqlalchemy import tuple_
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from topset.core.errors import FieldError, InvalidInputError
from topset.core.schemas import Schema

ItemT = TypeVar("ItemT")

Cursor = Annotated[str | None, Query(max_length=1000, description="`nextCursor` of the previous page")]


class Page(Schema, Generic[ItemT]):
    """Subclass it for each item type, which names the OpenAPI schema."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Paginator:
    """Keyset pagination. `sort_columns` must be unique together, and `cursor_type` is the tuple of their types."""

    sort_columns: Sequence[Mapped[Any]]
    cursor_type: TypeAdapter[Any]
    page_size: int
    is_descending: bool = False

    async def fetch_page(
        self, session: AsyncSession, statement: SelectOfScalar[ItemT], cursor: str | None
    ) -> tuple[Sequence[ItemT], str | None]:
        """Return the rows of `statement` after `cursor`, and the cursor of the next page."""
        sort_key = tuple_(*self.sort_columns)
        if cursor:
            last_key = self._decode_cursor(cursor)
            statement = statement.where(sort_key < last_key if self.is_descending else sort_key > last_key)
        ordering = [column.desc() if self.is_descending else column.asc() for column in self.sort_columns]
        rows = (await session.exec(statement.order_by(*ordering).limit(self.page_size + 1))).all()
        if len(rows) <= self.page_size:
            return rows, None
        page_rows = rows[: self.page_size]
        next_key = tuple(getattr(page_rows[-1], column.name) for column in sort_key.clauses)
        return page_rows, urlsafe_b64encode(self.cursor_type.dump_json(next_key)).decode()

    def _decode_cursor(self, cursor: str) -> Any:
        try:
            return self.cursor_type.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            message = "cursor must be the nextCursor of a page of this list"
            raise InvalidInputError(FieldError(field="cursor", code="cursor_invalid", message=message)) from error
