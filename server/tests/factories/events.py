from datetime import datetime, timedelta

from icalendar import Calendar

from tests.assertions import get_items, get_json

# Six days after the fake clock's start. London is on UTC until 2027-03-28.
SUNDAY_KICKOFF = "2027-03-07T10:30:00Z"


def build_event(starts_at=SUNDAY_KICKOFF, **fields):
    ends_at = datetime.fromisoformat(starts_at) + timedelta(minutes=90)
    return {"title": "Friendly", "type": "game", "startsAt": starts_at, "endsAt": ends_at.isoformat(), **fields}


async def create_event(manager, team, starts_at=SUNDAY_KICKOFF, **fields):
    return get_json(await manager.post(f"/teams/{team['id']}/events", json=build_event(starts_at, **fields)))


async def update_event(manager, event, **fields):
    return get_json(await manager.patch(f"/events/{event['id']}", json=fields))


async def cancel_event(manager, event, **params):
    return get_json(await manager.post(f"/events/{event['id']}/cancel", params=params))


async def set_availability(user, event, answer):
    return await user.put(f"/events/{event['id']}/availability", json={"answer": answer})


async def list_events(user, team, **params):
    return get_items(await user.get(f"/teams/{team['id']}/events", params=params))


async def list_reminders(user):
    return get_items(await user.get("/me/reminders"))


async def list_reminder_times(user):
    return [reminder["sendAt"] for reminder in await list_reminders(user)]


async def list_notifications(user, kind):
    return [item for item in get_items(await user.get("/me/notifications")) if item["kind"] == kind]


async def get_feed_url(user, **params):
    return get_json(await user.get("/me/calendar-subscription", params=params))["url"]


async def list_feed_entries(client, user, **params):
    response = await client.get(await get_feed_url(user, **params))
    return Calendar.from_ical(response.content).events
