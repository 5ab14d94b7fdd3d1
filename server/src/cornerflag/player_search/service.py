"""Finds players by name or exact email, and filters them for scouting."""

from uuid import UUID

from sqlalchemy import ColumnElement, Double, Select, literal, select, true

from cornerflag.access.visibility import (
    HAS_BASIC_ACCESS,
    HAS_FULL_ACCESS,
    PLAYER_ACCESS,
    PlayerAccess,
    select_contactable_users,
)
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PagedQuery, PageRequest, fetch_concatenated_page
from cornerflag.core.parameters import VIEWER_ID
from cornerflag.core.text import normalize_search_text
from cornerflag.models.city import City
from cornerflag.models.user import User
from cornerflag.player_search.schemas import PlayerFilters, PlayerSearchResult
from cornerflag.summaries import PLAYER_SUMMARY_COLUMNS, build_player_summary

HAS_VISIBLE_SCORE = User.negated_score.is_not(None) & HAS_FULL_ACCESS


def select_search_results(access: ColumnElement[int]) -> Select[User, int, str, float | None]:
    """Select the arguments of build_search_result, for every player whom the parameter viewer_id may contact."""
    return (
        select_contactable_users(VIEWER_ID)
        .with_only_columns(
            User, access, select(City.name).where(City.id == User.city_id).scalar_subquery(), User.rating_avg
        )
        .options(PLAYER_SUMMARY_COLUMNS)
        .where(User.city_id.is_not(None))
    )


SEARCH_RESULTS = select_search_results(PLAYER_ACCESS)
SCORED_RESULTS = select_search_results(literal(PlayerAccess.FULL.value)).where(HAS_VISIBLE_SCORE)
UNSCORED_RESULTS = SEARCH_RESULTS.where(~HAS_VISIBLE_SCORE)


def build_search_result(user: User, access: int, city_name: str, rating_avg: float | None) -> PlayerSearchResult:
    has_full_access = access == PlayerAccess.FULL
    return PlayerSearchResult(
        **dict(build_player_summary(user, access)),
        city_name=city_name if has_full_access else None,
        rating_avg=rating_avg if has_full_access else None,
    )


def build_search_conditions(filters: PlayerFilters) -> list[ColumnElement[bool]]:
    if filters.is_email:
        conditions = [User.email == filters.query.strip().lower()]
    else:
        words = normalize_search_text(filters.query).split()
        conditions = [User.search_name.contains(word, autoescape=True) for word in words]
    if filters.position:
        conditions.append(User.position == filters.position)
    if filters.city_id:
        conditions.append(User.city_id == filters.city_id)
    if filters.min_rating:
        conditions.append(User.rating_avg >= filters.min_rating)
    return conditions


def get_access_condition(filters: PlayerFilters) -> ColumnElement[bool]:
    """A filter must not reveal a value that the viewer may not see."""
    if filters.city_id or filters.min_rating:
        return HAS_FULL_ACCESS
    return true() if filters.is_email and not filters.position else HAS_BASIC_ACCESS


async def search_players(
    tx: Transaction, *, viewer_id: UUID, filters: PlayerFilters, page: PageRequest
) -> Page[PlayerSearchResult]:
    """List the matches by ranking score, then those without a visible score by name. Each part has its own index.

    A player whom the viewer may not see matches only by exact email, and is returned without their name.
    """
    if filters.is_email:
        # At most one player matches, and comparing a cursor with their name would reveal it.
        page = PageRequest(page.limit)
    conditions = build_search_conditions(filters)
    scored = PagedQuery(SCORED_RESULTS.where(*conditions), [User.negated_score, User.search_name, User.id])
    unscored = PagedQuery(
        UNSCORED_RESULTS.where(*conditions, get_access_condition(filters)),
        [literal(0.0, Double), User.search_name, User.id],
    )
    rows, next_cursor = await fetch_concatenated_page(tx.session, [scored, unscored], page, viewer_id=viewer_id)
    return Page(items=[build_search_result(*row) for row in rows], next_cursor=next_cursor)
