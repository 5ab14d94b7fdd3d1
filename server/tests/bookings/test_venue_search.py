from tests.assertions import get_error, get_items, get_json
from tests.factories.bookings import create_hold
from tests.factories.users import MONTEVIDEO_ID
from tests.factories.venues import build_open_hours, create_pitch, create_venue


async def search_venues(user, **params):
    return get_items(await user.get("/venues", params=params))


async def test_venues_are_paged_by_distance(operator):
    for lat in (51.52, 51.51, 53.0):
        await create_pitch(operator, await create_venue(operator, lat=lat, lng=0))
    params = {"lat": 51.5, "lng": 0}

    first_page = get_json(await operator.get("/venues", params={**params, "limit": 1}))
    remaining = await search_venues(operator, **params, cursor=first_page["nextCursor"])

    assert [venue["distanceMeters"] for venue in first_page["items"] + remaining] == [1112, 2224]


async def test_search_defaults_to_the_callers_city(player, pitch):
    assert [venue["name"] for venue in await search_venues(player)] == ["Canalside Arena"]


async def test_search_excludes_other_cities(player, pitch):
    assert await search_venues(player, cityId=MONTEVIDEO_ID) == []


async def test_search_excludes_venues_without_the_pitch_size(player, pitch):
    assert await search_venues(player, size=11) == []


async def test_free_slots_follow_the_filters_and_skip_held_slots(player, pitch):
    await create_hold(player, pitch)

    (venue,) = await search_venues(player, date="2027-03-05", timeOfDay="evening")

    assert [slot["startsAt"][11:16] for slot in venue["freeSlots"]] == ["17:00", "18:00", "20:00", "21:00", "22:00"]


async def test_search_without_a_date_offers_the_next_open_day(operator):
    await create_pitch(operator, await create_venue(operator, openHours=build_open_hours("18:00", "19:00", [6])))

    (venue,) = await search_venues(operator)

    assert [slot["startsAt"] for slot in venue["freeSlots"]] == ["2027-03-06T18:00:00Z"]


async def test_free_slots_date_is_the_opening_day_of_a_slot_past_midnight(operator):
    venue = await create_venue(operator, openHours=build_open_hours("23:00", "01:00", [5]))
    await create_hold(operator, await create_pitch(operator, venue), "2027-03-05T23:00:00Z")

    (result,) = await search_venues(operator)

    assert (result["freeSlots"][0]["startsAt"], result["freeSlotsDate"]) == ("2027-03-06T00:00:00Z", "2027-03-05")


async def test_search_returns_422_for_lat_without_lng(player):
    assert get_error(await player.get("/venues", params={"lat": 51.5})) == (422, "invalid_input")


async def test_search_accepts_a_coordinate_too_small_to_square(operator):
    await create_pitch(operator, await create_venue(operator, lat=0, lng=0))

    assert [venue["distanceMeters"] for venue in await search_venues(operator, lat=1e-200, lng=0)] == [0]
