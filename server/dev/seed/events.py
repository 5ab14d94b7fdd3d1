"""Seeds weekly training, a team dinner, and answers to these and to the league's games."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import insert, select

from cornerflag.core.database import Transaction
from cornerflag.events.availability_requests import calculate_automatic_request_time
from cornerflag.events.recurrence import list_weekly_start_times
from cornerflag.models.event import Availability, AvailabilityAnswer, EventType, TeamEvent
from cornerflag.models.team import Team
from cornerflag.models.user import User
from cornerflag.models.venue import Venue
from cornerflag.reminders.service import sync_reminders
from cornerflag.schedule.columns import EVENT_TARGET_ID
from dev.seed.community import Community

PAST_TRAINING_COUNT = 3
UPCOMING_TRAINING_COUNT = 5
ANSWER_HORIZON = timedelta(days=16)
TUESDAY = 1
FRIDAY = 4


def get_next_weekday(tx: Transaction, team: Team, *, weekday: int, hour: int) -> datetime:
    tomorrow = tx.now.astimezone(ZoneInfo(team.city.timezone)) + timedelta(days=1)
    day = tomorrow + timedelta(days=(weekday - tomorrow.weekday()) % 7)
    return day.replace(hour=hour, minute=0, second=0, microsecond=0)


def build_event(tx: Transaction, team: Team, starts_at: datetime, *, minutes: int, **details: object) -> TeamEvent:
    return TeamEvent(
        team_id=team.id,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=minutes),
        automatic_request_at=calculate_automatic_request_time(starts_at, tx.now),
        **details,
    )


async def seed_training(tx: Transaction, random: Random, *, team: Team, weekday: int) -> None:
    venue_ids = await tx.session.scalars(select(Venue.id).where(Venue.city_id == team.city_id).order_by(Venue.name))
    details = {
        "title": "Training",
        "type": EventType.TRAINING,
        "series_id": uuid4(),
        "venue_id": random.choice(venue_ids.all() or [None]),
        "meet_minutes_before": 15,
        "note": "Bring a dark and a light shirt. We finish with a small-sided game.",
    }
    start_times = list_weekly_start_times(
        get_next_weekday(tx, team, weekday=weekday, hour=20) - timedelta(weeks=PAST_TRAINING_COUNT),
        week_count=PAST_TRAINING_COUNT + UPCOMING_TRAINING_COUNT,
        timezone=team.city.timezone,
    )
    tx.session.add_all(build_event(tx, team, starts_at, minutes=90, **details) for starts_at in start_times)


def choose_answers(community: Community, event: TeamEvent, now: datetime) -> dict[User, AvailabilityAnswer]:
    """The logins took part in everything so far, and have yet to answer what is coming."""
    random = community.random
    squad = community.squads.get(event.team_id, [])
    logins = [player for player in squad if player in community.logins.values()]
    others = [player for player in random.sample(squad, len(squad)) if player not in logins]
    answers = [AvailabilityAnswer.NO] * random.randint(1, 2) + [AvailabilityAnswer.MAYBE] * random.randint(0, 1)
    if event.starts_at <= now:
        return dict.fromkeys(squad, AvailabilityAnswer.YES) | dict(zip(others, answers, strict=False))
    yes_count = random.randint(7, 9) if event.starts_at < now + timedelta(days=7) else random.randint(2, 4)
    return dict(zip(others, answers + [AvailabilityAnswer.YES] * yes_count, strict=False))


async def seed_answers(tx: Transaction, community: Community) -> None:
    events = await tx.session.scalars(
        select(TeamEvent)
        .join(Team)
        .where(TeamEvent.starts_at < tx.now + ANSWER_HORIZON)
        .order_by(TeamEvent.starts_at, Team.name)
    )
    rows = [
        {"event_id": event.id, "user_id": player.id, "answer": answer, "updated_at": min(event.starts_at, tx.now)}
        for event in events
        for player, answer in choose_answers(community, event, tx.now).items()
    ]
    await tx.session.execute(insert(Availability), rows)


async def seed_events(tx: Transaction, community: Community) -> None:
    for team_index, team in enumerate(community.montevideo_teams + community.london_teams):
        await seed_training(tx, community.random, team=team, weekday=TUESDAY + team_index % 3)
    login_team = community.montevideo_teams[0]
    tx.session.add(
        build_event(
            tx,
            login_team,
            get_next_weekday(tx, login_team, weekday=FRIDAY, hour=21),
            minutes=150,
            title="Mid-season asado",
            type=EventType.OTHER,
            location="The clubhouse",
            note="Partners and kids are welcome. Bring something to drink.",
        )
    )
    await seed_answers(tx, community)
    target_ids = await tx.session.scalars(select(EVENT_TARGET_ID).where(TeamEvent.starts_at > tx.now))
    await sync_reminders(tx, target_ids=target_ids.all())
