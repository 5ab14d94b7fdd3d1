"""Fills an empty database with a community dated relative to today."""

from sqlalchemy import select

from cornerflag.models.user import User
from cornerflag.runtime import Runtime
from dev.seed.activities import seed_activities
from dev.seed.bookings import seed_bookings
from dev.seed.chat import seed_chat
from dev.seed.community import seed_community
from dev.seed.dream_teams import seed_dream_teams
from dev.seed.events import seed_events
from dev.seed.friends import seed_friends
from dev.seed.invites import seed_invites
from dev.seed.leagues import seed_leagues
from dev.seed.notifications import seed_notifications
from dev.seed.ratings import seed_ratings
from dev.seed.venues import seed_venues


async def seed_empty_database(runtime: Runtime) -> None:
    async with runtime.database.begin() as tx:
        if await tx.session.scalar(select(User.id).limit(1)):
            return
        community = await seed_community(tx, runtime)
        await seed_friends(tx, community)
        await seed_invites(tx, community)
        await seed_venues(tx, community)
        await seed_leagues(tx, community)
        await seed_bookings(tx, community)
        await seed_events(tx, community)
        await seed_ratings(tx, community)
        await seed_activities(tx, community)
        await seed_chat(tx, community)
        await seed_dream_teams(tx, community)
        await seed_notifications(tx, community)
