import pytest

from tests.assertions import get_items
from tests.factories.bookings import SLOT_START, create_hold
from tests.factories.venues import build_open_hours, create_pitch, create_venue, list_slots


@pytest.mark.parametrize(
    ("closes_at", "slot_minutes", "expected_count"), [("02:00", 60, 8), ("24:00", 60, 6), ("23:00", 90, 3)]
)
async def test_slot_count_of_a_friday_evening(operator, closes_at, slot_minutes, expected_count):
    venue = await create_venue(operator, openHours=build_open_hours("18:00", closes_at, weekdays=[5]))
    pitch = await create_pitch(operator, venue, slotMinutes=slot_minutes)

    assert len(await list_slots(operator, pitch, "2027-03-05")) == expected_count


@pytest.mark.parametrize(
    ("date", "expected_utc_times"),
    [("2027-03-28", ["00:00", "01:00", "02:00"]), ("2027-10-31", ["23:00", "00:00", "01:00", "02:00", "03:00"])],
)
async def test_slots_follow_a_clock_change(operator, date, expected_utc_times):
    pitch = await create_pitch(operator, await create_venue(operator, openHours=build_open_hours("00:00", "04:00")))

    assert [slot["startsAt"][11:16] for slot in await list_slots(operator, pitch, date)] == expected_utc_times


async def test_started_slots_are_omitted(player, pitch):
    assert (await list_slots(player, pitch, "2027-03-01"))[0]["startsAt"] == "2027-03-01T13:00:00Z"


@pytest.mark.parametrize(("date", "expected_count"), [("2028-04-04", 14), ("2028-04-05", 0)])
async def test_slots_open_400_days_ahead(player, pitch, date, expected_count):
    assert len(await list_slots(player, pitch, date)) == expected_count


@pytest.mark.parametrize(
    ("date", "expected_prices"),
    [("2027-03-07", ["54.00", "60.50", "60.50", "54.00"]), ("2027-03-06", ["54.00", "54.00", "54.00", "54.00"])],
)
async def test_peak_price_applies_on_its_weekday_and_past_midnight(operator, date, expected_prices):
    venue = await create_venue(operator, openHours=build_open_hours("22:00", "02:00"))
    peak = {"weekdays": [7], "startsAt": "23:00", "endsAt": "01:00", "price": "60,5"}
    pitch = await create_pitch(operator, venue, peakPrices=[peak])

    assert [slot["price"] for slot in await list_slots(operator, pitch, date)] == expected_prices


async def test_alternatives_are_the_nearest_free_slots(operator, player, venue, pitch):
    await create_pitch(operator, venue, name="Pitch 2", size=7)
    await create_hold(operator, pitch)

    slots = get_items(await player.get(f"/pitches/{pitch['id']}/alternatives", params={"startsAt": SLOT_START}))

    assert [(slot["startsAt"][11:16], slot["pitch"]["name"]) for slot in slots] == [
        ("19:00", "Pitch 2"),
        ("18:00", "Pitch 1"),
        ("20:00", "Pitch 1"),
    ]
