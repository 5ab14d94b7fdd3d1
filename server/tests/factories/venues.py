from tests.assertions import get_items, get_json
from tests.factories.users import LONDON_ID


def build_open_hours(opens_at, closes_at, weekdays=range(1, 8)):
    return [{"weekday": weekday, "opensAt": opens_at, "closesAt": closes_at} for weekday in weekdays]


def build_venue_request(**overrides):
    venue = {"name": "Canalside Arena", "cityId": LONDON_ID, "lat": 51.53, "lng": -0.09, "timezone": "Europe/London"}
    return {**venue, "openHours": build_open_hours("09:00", "23:00"), **overrides}


def build_pitch_request(**overrides):
    return {"name": "Pitch 1", "size": 5, "slotMinutes": 60, "pricePerSlot": "54.00", "currency": "GBP", **overrides}


async def create_venue(operator, **overrides):
    return get_json(await operator.post("/venues", json=build_venue_request(**overrides)))


async def create_pitch(operator, venue, **overrides):
    return get_json(await operator.post(f"/venues/{venue['id']}/pitches", json=build_pitch_request(**overrides)))


async def list_slots(user, pitch, date="2027-03-05"):
    return get_items(await user.get(f"/pitches/{pitch['id']}/slots", params={"date": date}))
