"""Home's next game and what else is coming up."""

from uuid import UUID

from sqlalchemy import select

from cornerflag.core.database import Transaction
from cornerflag.events.agenda import AGENDA_ENTRIES, list_agenda_items
from cornerflag.home.schemas import HomeSchedule

UPCOMING_ITEM_COUNT = 4

ENTRY_ORDER = (AGENDA_ENTRIES.c.starts_at, AGENDA_ENTRIES.c.id)
FEATURED_ID_QUERY = (
    select(AGENDA_ENTRIES.c.id)
    .where(AGENDA_ENTRIES.c.is_scheduled)
    .order_by(AGENDA_ENTRIES.c.is_game.desc(), *ENTRY_ORDER)
    .limit(1)
)
EARLIEST_IDS_QUERY = select(AGENDA_ENTRIES.c.id).order_by(*ENTRY_ORDER).limit(UPCOMING_ITEM_COUNT + 1)


async def get_home_schedule(tx: Transaction, *, user_id: UUID) -> HomeSchedule:
    parameters = {"user_id": user_id, "now": tx.now}
    featured_id = await tx.session.scalar(FEATURED_ID_QUERY, parameters)
    earliest_ids = await tx.session.scalars(EARLIEST_IDS_QUERY, parameters)
    item_ids = [item_id for item_id in earliest_ids if item_id != featured_id][:UPCOMING_ITEM_COUNT]
    if featured_id:
        item_ids.append(featured_id)
    items = await list_agenda_items(tx, item_ids=item_ids, user_id=user_id)
    featured = items.pop() if featured_id else None
    return HomeSchedule(featured=featured, upcoming=items)
