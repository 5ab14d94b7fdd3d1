"""Keyset pagination."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Label, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from cornerflag.core.errors import InvalidInputError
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


def parse_cursor_value(raw_value: object, column: Label[Any]) -> ColumnElement[Any]:
    value = TypeAdapter(column.type.python_type).validate_python(raw_value)
    if isinstance(value, str):
        validate_storable_text(value)
    if isinstance(value, int) and abs(value) > INT4_MAX:
        raise ValueError(f"integer must not exceed {INT4_MAX}")
    return literal(value, column.type)


def decode_cursor(cursor: str, columns: Sequence[Label[Any]]) -> list[ColumnElement[Any]]:
    try:
        raw_values = from_json(base64.urlsafe_b64decode(cursor))
        return [parse_cursor_value(*pair) for pair in zip(raw_values, columns, strict=True)]
    except (ValueError, TypeError) as error:
        raise InvalidInputError("cursor", "cursor is not a nextCursor of this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*ColumnTs],
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    descending: bool = False,
) -> tuple[list[tuple[*ColumnTs]], str | None]:
    """Return one page of rows and the next cursor.

    The order_by expressions must be non-null and unique in combination.
    Raises InvalidInputError for a malformed cursor.
    """
    key_columns: list[Label[Any]] = [column.label(f"cursor_key_{index}") for index, column in enumerate(order_by)]
    if page.cursor:
        key, last_key = tuple_(*order_by), tuple_(*decode_cursor(page.cursor, key_columns))
        statement = statement.where(key < last_key if descending else key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in order_by]
    result = await session.execute(statement.add_columns(*key_columns).order_by(*ordering).limit(page.limit + 1))
    rows: list[Any] = list(result)
    next_cursor = None
    if len(rows) > page.limit:
        next_cursor = base64.urlsafe_b64encode(to_json(rows[page.limit - 1][-len(order_by) :])).decode()
    return [row[: -len(order_by)] for row in rows[: page.limit]], next_cursor
