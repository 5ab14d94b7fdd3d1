"""Named parameters for statements that are built once, at import.

Building a statement and its cache key costs SQLAlchemy several times as much as executing it.
"""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    CompoundSelect,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    select,
)

IdExpression = UUID | SQLColumnExpression[UUID]
InstantExpression = datetime | ColumnElement[datetime]


def bind_id(name: str) -> BindParameter[UUID]:
    return bindparam(name, type_=Uuid[UUID]())


def bind_instant(name: str) -> BindParameter[datetime]:
    return bindparam(name, type_=DateTime(timezone=True))


def match_ids(column: SQLColumnExpression[UUID | None], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like column.in_(ids), with one array parameter, so that every length shares a prepared statement."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def match_selected_ids(
    column: SQLColumnExpression[UUID | None], ids: Select[UUID] | CompoundSelect[UUID]
) -> ColumnElement[bool]:
    """Like column.in_(ids), but PostgreSQL collects the ids first and looks each up in column's index."""
    return column == any_(func.array(ids.scalar_subquery()))


def match_bound_ids(column: SQLColumnExpression[UUID | None], name: str) -> ColumnElement[bool]:
    """Match the ids in the list parameter `name`.

    The subquery hides the list's length, so PostgreSQL reuses one plan instead of planning each execution.
    """
    return match_selected_ids(column, select(func.unnest(bindparam(name, type_=ARRAY(Uuid)))))


BOOKING_ID = bind_id("booking_id")
CONVERSATION_ID = bind_id("conversation_id")
EVENT_ID = bind_id("event_id")
FIXTURE_ID = bind_id("fixture_id")
LEAGUE_ID = bind_id("league_id")
PLAYER_ID = bind_id("player_id")
TEAM_ID = bind_id("team_id")
USER_ID = bind_id("user_id")
VENUE_ID = bind_id("venue_id")
VIEWER_ID = bind_id("viewer_id")
NOW = bind_instant("now")
# Rendered as a literal, because PostgreSQL assumes that an unknown limit is a tenth of the rows.
ROW_LIMIT = bindparam("row_limit", type_=Integer(), literal_execute=True)
