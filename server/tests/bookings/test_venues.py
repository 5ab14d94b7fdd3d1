import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.bookings import get_slot_status, request_hold
from tests.factories.photos import encode_image
from tests.factories.venues import build_open_hours, build_pitch_request, build_venue_request, create_pitch


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timezone", "Europe/Atlantis"),
        ("cityId", 1),
        ("lat", 91),
        ("openHours", build_open_hours("18:00", "02:00", [7]) + build_open_hours("01:00", "09:00", [1])),
    ],
)
async def test_create_venue_returns_422_naming_the_field(operator, field, value):
    response = await operator.post("/venues", json=build_venue_request(**{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"slotMinutes": 15}, "slotMinutes"),
        ({"size": 6}, "size"),
        ({"currency": "ABC"}, "currency"),
        ({"pricePerSlot": "0"}, "pricePerSlot"),
        ({"pricePerSlot": "NaN"}, "pricePerSlot"),
        ({"pricePerSlot": "1,200"}, "pricePerSlot"),
        ({"pricePerSlot": "5000.50", "currency": "JPY"}, "pricePerSlot"),
        ({"peakPrices": [{"weekdays": [1], "startsAt": "18:00", "endsAt": "21:00", "price": "60"}] * 2}, "peakPrices"),
    ],
)
async def test_create_pitch_returns_422_naming_the_field(operator, venue, overrides, expected_field):
    response = await operator.post(f"/venues/{venue['id']}/pitches", json=build_pitch_request(**overrides))

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


async def test_create_pitch_accepts_a_decimal_comma_and_a_lower_case_currency(operator, venue):
    pitch = await create_pitch(operator, venue, pricePerSlot=" 54,5 ", currency="gbp")

    assert (pitch["pricePerSlot"], pitch["currency"]) == ("54.50", "GBP")


async def test_default_currency_is_that_of_the_country(venue):
    assert venue["defaultCurrency"] == "GBP"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/venues/{venue_id}"),
        ("DELETE", "/venues/{venue_id}"),
        ("POST", "/venues/{venue_id}/pitches"),
        ("POST", "/venues/{venue_id}/operators"),
        ("GET", "/venues/{venue_id}/schedule?date=2027-03-05"),
        ("GET", "/venues/{venue_id}/revenue?date=2027-03-05"),
        ("PUT", "/pitches/{pitch_id}"),
        ("POST", "/pitches/{pitch_id}/manual-bookings"),
    ],
)
async def test_operator_route_returns_403_for_a_player(player, venue, pitch, method, path):
    response = await player.request(method, path.format(venue_id=venue["id"], pitch_id=pitch["id"]))

    assert get_error(response) == (403, "forbidden")


async def test_editing_a_pitch_leaves_its_bookings_unchanged(operator, player, pitch, paid_booking):
    get_json(await operator.put(f"/pitches/{pitch['id']}", json=build_pitch_request(slotMinutes=90, pricePerSlot="80")))

    assert get_json(await player.get(f"/bookings/{paid_booking['id']}")) == paid_booking
    assert await get_slot_status(player, pitch, "2027-03-05T19:30:00Z") == "booked"


@pytest.mark.parametrize(("closes_at", "expected_count"), [("19:30", 1), ("20:00", 0)])
async def test_bookings_outside_new_hours_are_listed(operator, venue, paid_booking, closes_at, expected_count):
    request = build_venue_request(openHours=build_open_hours("09:00", closes_at))
    get_json(await operator.put(f"/venues/{venue['id']}", json=request))

    assert len(get_items(await operator.get(f"/venues/{venue['id']}/bookings-outside-hours"))) == expected_count


async def test_pitch_with_an_upcoming_booking_cannot_be_removed(operator, pitch, paid_booking):
    assert get_error(await operator.delete(f"/pitches/{pitch['id']}")) == (409, "pitch_has_bookings")


async def test_removed_pitch_cannot_be_held(operator, player, pitch):
    await operator.delete(f"/pitches/{pitch['id']}")

    assert get_error(await request_hold(player, pitch)) == (404, "not_found")


async def test_added_operator_runs_the_venue(operator, player, venue):
    await operator.post(f"/venues/{venue['id']}/operators", json={"userId": player.id})

    assert [item["name"] for item in get_items(await player.get("/me/venues"))] == ["Canalside Arena"]


async def test_unrelated_friends_only_player_cannot_be_made_operator(operator, venue, create_user):
    private_player = await create_user(visibility="friends")

    response = await operator.post(f"/venues/{venue['id']}/operators", json={"userId": private_player.id})

    assert get_error(response) == (403, "private_player")


async def test_last_operator_cannot_be_removed(operator, venue):
    assert get_error(await operator.delete(f"/venues/{venue['id']}/operators/{operator.id}")) == (409, "last_operator")


async def test_uploaded_photo_appears_on_the_venue(operator, venue):
    await operator.put(f"/venues/{venue['id']}/photo", files={"file": encode_image((64, 48), "PNG")})

    assert get_json(await operator.get(f"/venues/{venue['id']}"))["photoUrl"].startswith("/v1/photos/")
