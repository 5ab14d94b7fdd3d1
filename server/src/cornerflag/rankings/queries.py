"""Reads a board: one period's ranking, optionally limited to a city and a position."""

import math
import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import PageRequest
from cornerflag.models.photo import build_photo_url
from cornerflag.models.ranking import RankingPeriod, RankingSnapshot
from cornerflag.models.rating import MIN_RATING_COUNT, Rating
from cornerflag.models.user import Position
from cornerflag.rankings.calculation import build_period_filter
from cornerflag.rankings.errors import RankingCursorExpiredError
from cornerflag.rankings.schemas import OwnRanking, RankingResponse, RankingRow
from cornerflag.rankings.service import select_snapshots
from cornerflag.rankings.statements import CURRENT_SNAPSHOT_QUERIES, BoardScope, select_board_page, select_own_entry
from cornerflag.summaries import PlayerSummary

# A snapshot id and a global rank. A cursor holds no user id, because the last row may be a private player's.
CURSOR_PATTERN = re.compile(r"([0-9]{1,9})-([0-9]{1,9})")


@dataclass(frozen=True)
class Board:
    period: RankingPeriod
    city_id: int | None = None
    position: Position | None = None

    @property
    def scope(self) -> BoardScope:
        return BoardScope(has_city=self.city_id is not None, has_position=self.position is not None)

    def build_parameters(self, *, snapshot_id: int, viewer_id: UUID) -> dict[str, object]:
        return {"snapshot_id": snapshot_id, "viewer_id": viewer_id, "city_id": self.city_id, "position": self.position}


def calculate_movement(rank: int, previous_rank: int | None) -> int | None:
    return None if previous_rank is None else previous_rank - rank


def count_missing_ratings(rating_count: int) -> int:
    return max(0, MIN_RATING_COUNT - rating_count)


def encode_cursor(snapshot_id: int, global_rank: int) -> str:
    return f"{snapshot_id}-{global_rank}"


async def resolve_cursor(
    tx: Transaction, *, period: RankingPeriod, cursor: str | None
) -> tuple[RankingSnapshot | None, int]:
    """Return the snapshot to read, and the global rank after which the page starts."""
    if not cursor:
        return await tx.session.scalar(CURRENT_SNAPSHOT_QUERIES[period]), 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidInputError("cursor", "cursor is not a nextCursor of this list")
    snapshot_id, global_rank = map(int, match.groups())
    snapshot = await tx.session.scalar(select_snapshots(period).where(RankingSnapshot.id == snapshot_id))
    if snapshot is None:
        raise RankingCursorExpiredError(f"snapshot {snapshot_id} of cursor was replaced; request the first page")
    return snapshot, global_rank


async def find_own_ranking(tx: Transaction, *, board: Board, snapshot_id: int, user_id: UUID) -> OwnRanking | None:
    parameters = board.build_parameters(snapshot_id=snapshot_id, viewer_id=user_id)
    result = await tx.session.execute(select_own_entry(board.scope), parameters)
    row = result.one_or_none()
    if row is None:
        return None
    entry, has_rank, rank, previous_rank, player_count = row
    own_ranking = OwnRanking(
        rating_count=entry.rating_count,
        missing_rating_count=0,
        rating_avg=entry.score_sum / entry.rating_count,
        score=entry.score,
    )
    if has_rank:
        own_ranking.rank = rank
        own_ranking.movement = calculate_movement(rank, previous_rank)
        own_ranking.top_percent = math.ceil(100 * rank / player_count)
    return own_ranking


async def get_unranked_progress(tx: Transaction, *, period: RankingPeriod, user_id: UUID) -> OwnRanking:
    result = await tx.session.execute(
        select(func.count()).where(Rating.ratee_id == user_id, Rating.is_counted, build_period_filter(period, tx.now))
    )
    rating_count = result.scalar_one()
    return OwnRanking(rating_count=rating_count, missing_rating_count=count_missing_ratings(rating_count))


async def list_ranking_rows(
    tx: Transaction, *, board: Board, snapshot_id: int, after_global_rank: int, limit: int, viewer_id: UUID
) -> tuple[list[RankingRow], str | None]:
    """Return one page of rows and the next cursor. Names, visibility and deletions are read live."""
    parameters = board.build_parameters(snapshot_id=snapshot_id, viewer_id=viewer_id)
    result = await tx.session.execute(
        select_board_page(board.scope), {**parameters, "after_global_rank": after_global_rank, "row_limit": limit + 1}
    )
    rows = result.all()
    items = []
    for row in rows[:limit]:
        player = PlayerSummary(
            id=row.id, display_name=row.display_name, photo_url=build_photo_url(row.photo_id), position=row.position
        )
        items.append(
            RankingRow(
                rank=row.rank,
                movement=calculate_movement(row.rank, row.previous_rank),
                score=row.score,
                rating_count=row.rating_count,
                player=player if row.is_visible else None,
                city_name=row.city_name if row.is_visible else None,
            )
        )
    return items, encode_cursor(snapshot_id, rows[limit - 1].global_rank) if len(rows) > limit else None


async def get_ranking(tx: Transaction, *, board: Board, viewer_id: UUID, page: PageRequest) -> RankingResponse:
    """All pages of one traversal read the same snapshot. Raises InvalidInputError or RankingCursorExpiredError."""
    snapshot, after_rank = await resolve_cursor(tx, period=board.period, cursor=page.cursor)
    own_ranking = None
    if snapshot:
        own_ranking = await find_own_ranking(tx, board=board, snapshot_id=snapshot.id, user_id=viewer_id)
    own_ranking = own_ranking or await get_unranked_progress(tx, period=board.period, user_id=viewer_id)
    if snapshot is None:
        return RankingResponse(items=[], computed_at=None, me=own_ranking)
    items, next_cursor = await list_ranking_rows(
        tx, board=board, snapshot_id=snapshot.id, after_global_rank=after_rank, limit=page.limit, viewer_id=viewer_id
    )
    return RankingResponse(items=items, next_cursor=next_cursor, computed_at=snapshot.computed_at, me=own_ranking)
