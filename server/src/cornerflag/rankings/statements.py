"""The statements that read a board, built once for each combination of filters."""

from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, bindparam, select

from cornerflag.access.visibility import HAS_FULL_ACCESS, IS_ACTIVE_USER
from cornerflag.core.parameters import ROW_LIMIT, VIEWER_ID
from cornerflag.models.city import City
from cornerflag.models.ranking import RankingEntry, RankingPeriod, RankingSnapshot
from cornerflag.models.user import User
from cornerflag.rankings.service import select_snapshots

CURRENT_SNAPSHOT_QUERIES = {period: select_snapshots(period).limit(1) for period in RankingPeriod}
ALL_TIME_SNAPSHOT_ID = CURRENT_SNAPSHOT_QUERIES[RankingPeriod.ALL_TIME].with_only_columns(RankingSnapshot.id)
IS_ALL_TIME_ENTRY = RankingEntry.snapshot_id == ALL_TIME_SNAPSHOT_ID.scalar_subquery()


class BoardScope(NamedTuple):
    has_city: bool
    has_position: bool


def build_board_filter(scope: BoardScope) -> ColumnElement[bool]:
    conditions = [RankingEntry.snapshot_id == bindparam("snapshot_id")]
    if scope.has_city:
        conditions.append(RankingEntry.city_id == bindparam("city_id"))
    if scope.has_position:
        conditions.append(RankingEntry.position == bindparam("position"))
    return and_(*conditions)


def get_rank_columns(scope: BoardScope) -> tuple[SQLColumnExpression[int], SQLColumnExpression[int | None]]:
    """Return the columns of the board's current and previous rank."""
    if scope.has_city and scope.has_position:
        return RankingEntry.city_position_rank, RankingEntry.previous_city_position_rank
    if scope.has_city:
        return RankingEntry.city_rank, RankingEntry.previous_city_rank
    if scope.has_position:
        return RankingEntry.position_rank, RankingEntry.previous_position_rank
    return RankingEntry.global_rank, RankingEntry.previous_global_rank


@cache
def select_own_entry(scope: BoardScope) -> Select[RankingEntry, bool, int, int | None, int]:
    """Select the viewer's entry, whether it is on the board, its two ranks, and the board's player count."""
    rank_column, previous_rank_column = get_rank_columns(scope)
    is_on_board = build_board_filter(scope)
    last_rank = select(rank_column).where(is_on_board).order_by(RankingEntry.global_rank.desc()).limit(1)
    return select(
        RankingEntry, is_on_board, rank_column, previous_rank_column, last_rank.correlate(None).scalar_subquery()
    ).where(RankingEntry.snapshot_id == bindparam("snapshot_id"), RankingEntry.user_id == VIEWER_ID)


@cache
def select_board_page(scope: BoardScope) -> Select[*tuple[Any, ...]]:
    rank_column, previous_rank_column = get_rank_columns(scope)
    return (
        select(rank_column.label("rank"), previous_rank_column.label("previous_rank"))
        .add_columns(RankingEntry.global_rank, RankingEntry.score, RankingEntry.rating_count, RankingEntry.position)
        .add_columns(User.id, User.display_name, User.photo_id, City.name.label("city_name"))
        .add_columns(HAS_FULL_ACCESS.label("is_visible"))
        .join(User, User.id == RankingEntry.user_id)
        .join(City, City.id == RankingEntry.city_id)
        .where(build_board_filter(scope), RankingEntry.global_rank > bindparam("after_global_rank"), IS_ACTIVE_USER)
        .order_by(RankingEntry.global_rank)
        .limit(ROW_LIMIT)
    )
