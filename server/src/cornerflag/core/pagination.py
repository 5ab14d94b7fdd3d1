"""Keyset pagination."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from cornerflag.core.errors import InvalidInputError
from cornerflag.core.parameters import ROW_LIMIT
from cornerflag.core.schemas import INT4_MAX, ResponseModel
from cornerflag.core.text import validate_storable_text

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    cursor: str | None = None


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
) -> PageRequest:
    return PageRequest(limit, cursor)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def parse_cursor_value(raw_value: object, column: Label[Any]) -> object:
    value = TypeAdapter(column.type.python_type).validate_python(raw_value)
    if isinstance(value, str):
        validate_storable_text(value)
    if isinstance(value, int) and abs(value) > INT4_MAX:
        raise ValueError(f"integer must not exceed {INT4_MAX}")
    return value.astimezone(UTC) if isinstance(value, datetime) else value


def decode_cursor(cursor: str, columns: Sequence[Label[Any]]) -> dict[str, object]:
    """Return the cursor's values by column name."""
    try:
        raw_values = from_json(base64.urlsafe_b64decode(cursor))
        return {
            column.name: parse_cursor_value(value, column) for value, column in zip(raw_values, columns, strict=True)
        }
    except (ValueError, TypeError, OverflowError) as error:
        raise InvalidInputError("cursor", "cursor is not a nextCursor of this list") from error


@dataclass
class PagedQuery(Generic[*ColumnTs]):
    """A statement and its sort key. The order_by expressions must be non-null and unique in combination."""

    statement: Select[*ColumnTs]
    order_by: Sequence[SQLColumnExpression[Any]]
    descending: bool = False

    @cached_property
    def _key_columns(self) -> list[Label[Any]]:
        return [column.label(f"cursor_key_{index}") for index, column in enumerate(self.order_by)]

    @cached_property
    def _first_page_statement(self) -> Select[*tuple[Any, ...]]:
        ordering = [column.desc() if self.descending else column.asc() for column in self.order_by]
        return self.statement.add_columns(*self._key_columns).order_by(*ordering).limit(ROW_LIMIT)

    @cached_property
    def _next_page_statement(self) -> Select[*tuple[Any, ...]]:
        cursor_key = [bindparam(column.name, type_=column.type) for column in self._key_columns]
        lower_key, upper_key = (self.order_by, cursor_key) if self.descending else (cursor_key, self.order_by)
        # The second condition lets an index on the first column serve a key that spans tables.
        return self._first_page_statement.where(tuple_(*lower_key) < tuple_(*upper_key), lower_key[0] <= upper_key[0])

    async def fetch_keyed_rows(self, session: AsyncSession, page: PageRequest, **parameters: object) -> list[Any]:
        """Return up to page.limit + 1 rows, each followed by its key. Raises InvalidInputError for a bad cursor."""
        statement = self._first_page_statement
        if page.cursor:
            statement = self._next_page_statement
            parameters |= decode_cursor(page.cursor, self._key_columns)
        result = await session.execute(statement, {"row_limit": page.limit + 1, **parameters})
        return list(result.all())

    def split_page(self, keyed_rows: list[Any], limit: int) -> tuple[list[tuple[*ColumnTs]], str | None]:
        key_length = len(self.order_by)
        next_cursor = None
        if len(keyed_rows) > limit:
            next_cursor = base64.urlsafe_b64encode(to_json(keyed_rows[limit - 1][-key_length:])).decode()
        return [row[:-key_length] for row in keyed_rows[:limit]], next_cursor

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> tuple[list[tuple[*ColumnTs]], str | None]:
        """Return one page of rows and the next cursor. Raises InvalidInputError for a malformed cursor."""
        return self.split_page(await self.fetch_keyed_rows(session, page, **parameters), page.limit)


async def fetch_page(
    session: AsyncSession,
    statement: Select[*ColumnTs],
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    descending: bool = False,
) -> tuple[list[tuple[*ColumnTs]], str | None]:
    """Like PagedQuery.fetch_page, for a statement that is built per request."""
    return await PagedQuery(statement, order_by, descending).fetch_page(session, page)


async def fetch_concatenated_page(
    session: AsyncSession, queries: Sequence[PagedQuery[*ColumnTs]], page: PageRequest, **parameters: object
) -> tuple[list[tuple[*ColumnTs]], str | None]:
    """Page through queries as one list, running only those needed. Each one's keys must precede the next one's."""
    keyed_rows = []
    for query in queries:
        keyed_rows += await query.fetch_keyed_rows(session, page, **parameters)
        if len(keyed_rows) > page.limit:
            break
    return queries[0].split_page(keyed_rows, page.limit)
