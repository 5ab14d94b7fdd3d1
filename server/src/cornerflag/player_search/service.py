"""Finds players by name or exact email, and filters them for scouting."""

from uuid import UUID

from sqlalchemy import Double, Select, case

from cornerflag.access.visibility import PlayerAccess, build_player_access, select_contactable_users
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.core.text import normalize_search_text
from cornerflag.models.city import City
from cornerflag.models.rating import RatingTotal
from cornerflag.models.user import User
from cornerflag.player_search.schemas import PlayerFilters, PlayerSearchResult
from cornerflag.rankings.calculation import PRIOR_RATING_COUNT, PRIOR_SCORE
from cornerflag.summaries import build_player_summary


def select_search_results(viewer_id: UUID) -> Select[User, int, str, float | None]:
    """Select the arguments of build_search_result, for every player whom the viewer may contact."""
    return (
        select_contactable_users(viewer_id)
        .with_only_columns(User, build_player_access(viewer_id), City.name, RatingTotal.rating_avg)
        .join(City, City.id == User.city_id)
        .outerjoin(RatingTotal, RatingTotal.user_id == User.id)
    )


def build_search_result(user: User, access: int, city_name: str, rating_avg: float | None) -> PlayerSearchResult:
    has_full_access = access == PlayerAccess.FULL
    return PlayerSearchResult(
        **dict(build_player_summary(user, access)),
        city_name=city_name if has_full_access else None,
        rating_avg=rating_avg if has_full_access else None,
    )


async def search_players(
    tx: Transaction, *, viewer_id: UUID, filters: PlayerFilters, page: PageRequest
) -> Page[PlayerSearchResult]:
    """List the matches by ranking score, with unrated players last.

    A player whom the viewer may not see matches only by exact email, and is returned without their name.
    """
    access = build_player_access(viewer_id)
    has_full_access = access == PlayerAccess.FULL
    statement = select_search_results(viewer_id)
    if "@" in filters.query:
        statement = statement.where(User.email == filters.query.strip().lower())
    else:
        words = normalize_search_text(filters.query).split()
        statement = statement.where(
            access > PlayerAccess.NONE, *(User.search_name.contains(word, autoescape=True) for word in words)
        )
    # A filter or the order must not reveal a value that the viewer may not see.
    if filters.position:
        statement = statement.where(User.position == filters.position, access > PlayerAccess.NONE)
    if filters.city_id:
        statement = statement.where(User.city_id == filters.city_id, has_full_access)
    if filters.min_rating:
        statement = statement.where(RatingTotal.rating_avg >= filters.min_rating, has_full_access)
    score = (RatingTotal.score_sum + PRIOR_RATING_COUNT * PRIOR_SCORE) / (RatingTotal.rating_count + PRIOR_RATING_COUNT)
    sort_score = case((RatingTotal.rating_avg.is_not(None) & has_full_access, -score), else_=0).cast(Double)
    rows, next_cursor = await fetch_page(
        tx.session, statement, order_by=[sort_score, User.search_name, User.id], page=page
    )
    return Page(items=[build_search_result(*row) for row in rows], next_cursor=next_cursor)
