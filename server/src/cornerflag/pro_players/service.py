"""Search over the professional players."""

from sqlalchemy import func, select

from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.models.pro_player import ProPlayer
from cornerflag.models.user import Position
from cornerflag.pro_players.schemas import ProPlayerResponse


async def search_pro_players(
    tx: Transaction, *, query: str, position: Position | None, page: PageRequest
) -> Page[ProPlayerResponse]:
    """List the players whose name or team has every word of a normalised query, by goals and assists."""
    # Apostrophes are ignored, so that "ngolo" finds N'Golo.
    search_name = func.replace(ProPlayer.search_name, "'", "")
    words = query.replace("'", "").split()
    statement = select(ProPlayer).where(*(search_name.contains(word, autoescape=True) for word in words))
    if position:
        statement = statement.where(ProPlayer.position == position)
    order_by = (ProPlayer.goals + ProPlayer.assists, ProPlayer.minutes, ProPlayer.id)
    rows, next_cursor = await fetch_page(tx.session, statement, order_by=order_by, page=page, descending=True)
    return Page(items=[ProPlayerResponse.model_validate(player) for (player,) in rows], next_cursor=next_cursor)
