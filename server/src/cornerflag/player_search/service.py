"""Finds players by name, or by exact email."""

from uuid import UUID

from sqlalchemy import select

from cornerflag.access.visibility import PlayerAccess, build_player_access, select_blocked_ids
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.core.text import normalize_search_text
from cornerflag.models.city import City
from cornerflag.models.user import User
from cornerflag.player_search.schemas import PlayerSearchResult
from cornerflag.summaries import build_player_summary


async def search_players(
    tx: Transaction, *, viewer_id: UUID, query: str, page: PageRequest
) -> Page[PlayerSearchResult]:
    """A player whom the viewer may not see matches only by exact email, and is returned without their name."""
    access = build_player_access(viewer_id)
    statement = (
        select(User, City.name, access)
        .join(City, City.id == User.city_id)
        .where(User.suspended_at.is_(None), User.id.not_in(select_blocked_ids(viewer_id)))
    )
    if "@" in query:
        statement = statement.where(User.email == query.strip().lower())
    else:
        words = normalize_search_text(query).split()
        statement = statement.where(
            access > PlayerAccess.NONE, *(User.search_name.contains(word, autoescape=True) for word in words)
        )
    rows, next_cursor = await fetch_page(tx.session, statement, order_by=[User.search_name, User.id], page=page)
    results = [
        PlayerSearchResult(
            **dict(build_player_summary(user, access_level)),
            city_name=city_name if access_level == PlayerAccess.FULL else None,
        )
        for user, city_name, access_level in rows
    ]
    return Page(items=results, next_cursor=next_cursor)
