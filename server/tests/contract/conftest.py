from dataclasses import dataclass

import pytest

from tests.assertions import get_json
from tests.factories.bookings import create_paid_booking
from tests.factories.chat import create_message
from tests.factories.events import create_event
from tests.factories.ratings import put_activity
from tests.factories.teams import create_team
from tests.factories.users import LONDON_ID, UserClient
from tests.factories.venues import create_pitch, create_venue


@dataclass
class OwnedResources:
    """One of every resource, and the user who has every role in them."""

    owner: UserClient
    path_parameters: dict[str, str]


async def create_league_resources(owner, team_id, players):
    league = get_json(
        await owner.post("/leagues", json={"name": "Sunday League", "season": "2027", "cityId": LONDON_ID})
    )
    league_path = f"/leagues/{league['id']}"
    get_json(await owner.post(f"{league_path}/teams", json={"teamId": team_id}))
    opponent = get_json(await owner.post(f"{league_path}/teams", json={"name": "Bow United"}))
    fixture_request = {
        "round": 1,
        "homeTeamId": team_id,
        "awayTeamId": opponent["teamId"],
        "startsAt": "2027-02-28T10:00:00Z",
    }
    fixture = get_json(await owner.post(f"{league_path}/fixtures", json=fixture_request))
    get_json(await owner.put(f"/fixtures/{fixture['id']}/result", json={"homeGoals": 2, "awayGoals": 1}))
    for player in players:
        get_json(await owner.put(f"/fixtures/{fixture['id']}/appearances/{player.id}", json={"teamId": team_id}))
    scheduled_request = {**fixture_request, "round": 2, "startsAt": "2027-03-14T10:00:00Z"}
    scheduled_fixture = get_json(await owner.post(f"{league_path}/fixtures", json=scheduled_request))
    adjustment_request = {"teamId": team_id, "points": -1, "reason": "Late fee"}
    adjustment = get_json(await owner.post(f"{league_path}/points-adjustments", json=adjustment_request))
    return {
        "league_id": league["id"],
        "opponent_team_id": opponent["teamId"],
        "fixture_id": fixture["id"],
        "scheduled_fixture_id": scheduled_fixture["id"],
        "adjustment_id": adjustment["id"],
        "round_number": 1,
    }


@pytest.fixture
async def resources(runtime, create_user, payment_gateway):
    owner, member = await create_user("Priya Shah"), await create_user("Leah Novak")
    team = await create_team(owner, members=[member])
    venue = await create_venue(owner)
    pitch = await create_pitch(owner, venue)
    path_parameters = {
        "city_id": LONDON_ID,
        "user_id": member.id,
        "player_id": member.id,
        "ratee_id": member.id,
        "activity_id": get_json(await put_activity(owner))["id"],
        "team_id": team["id"],
        "conversation_id": team["id"],
        "message_id": await create_message(runtime, owner, team["id"]),
        "dream_team_id": get_json(
            await owner.post("/dream-teams", json={"name": "XI", "formation": "4-3-3", "slots": []})
        )["id"],
        "event_id": (await create_event(owner, team))["id"],
        "venue_id": venue["id"],
        "pitch_id": pitch["id"],
        "booking_id": (await create_paid_booking(owner, pitch, payment_gateway))["id"],
        **await create_league_resources(owner, team["id"], [owner, member]),
    }
    return OwnedResources(owner, path_parameters)
