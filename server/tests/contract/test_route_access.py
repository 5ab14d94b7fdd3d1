"""Walks every route in openapi.json, so that a new route is closed unless it is listed here."""

import json
import re
from pathlib import Path
from uuid import uuid4

OPENAPI_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())["paths"]
ROUTES = [(method.upper(), path) for path, operations in OPENAPI_PATHS.items() for method in operations]

ROUTES_WITHOUT_TOKEN = {
    "GET /health",
    "GET /v1/cities",
    "GET /v1/photos/{photo_id}",
    "POST /v1/auth/code",
    "POST /v1/auth/code/verify",
    "POST /v1/auth/password-reset",
    "POST /v1/auth/sign-in",
    "POST /v1/auth/sign-up",
}

ROUTES_WITHOUT_ROLE = {
    # Lists only the caller's own reminders.
    "GET /v1/bookings/{booking_id}/reminders",
    # Pages that any signed-in user may read.
    "GET /v1/cities/{city_id}/venues",
    "GET /v1/fixtures/{fixture_id}",
    "GET /v1/fixtures/{fixture_id}/lineups",
    "GET /v1/leagues/{league_id}",
    "GET /v1/leagues/{league_id}/admins",
    "GET /v1/leagues/{league_id}/fixtures",
    "GET /v1/leagues/{league_id}/rounds/{round_number}/fixtures",
    "GET /v1/leagues/{league_id}/standings",
    "GET /v1/leagues/{league_id}/top-scorers",
    "GET /v1/pitches/{pitch_id}/alternatives",
    "GET /v1/pitches/{pitch_id}/slots",
    "GET /v1/players/{player_id}",
    "GET /v1/players/{player_id}/match-stats",
    "GET /v1/teams/{team_id}/profile",
    "GET /v1/venues/{venue_id}",
}


def build_valid_body(path_parameters):
    """Return one body that passes validation in every route whose service checks the role."""
    activity = {"date": "2027-02-28", "type": "match", "minutes": 90, "goals": 0, "assists": 0, "saves": 0}
    rating = {"rateeId": path_parameters["ratee_id"], "score": 7}
    return {**activity, **rating, "ratings": [rating], "teamId": path_parameters["team_id"]}


async def test_only_listed_routes_work_without_token(client):
    open_routes = set()
    for method, path in ROUTES:
        response = await client.request(method, "https://cornerflag.example" + re.sub(r"{\w+}", str(uuid4()), path))
        if response.status_code != 401:
            open_routes.add(f"{method} {path}")

    assert open_routes == ROUTES_WITHOUT_TOKEN


async def test_only_listed_resource_routes_accept_user_without_role(resources, create_user):
    unrelated_user = await create_user("Tom Reid")
    resource_routes = [
        (method, path)
        for method, path in ROUTES
        if "{" in path and not path.startswith("/v1/me/") and f"{method} {path}" not in ROUTES_WITHOUT_TOKEN
    ]

    open_routes = set()
    for method, path in resource_routes:
        url = path.removeprefix("/v1").format(**resources.path_parameters)
        response = await unrelated_user.request(method, url, json=build_valid_body(resources.path_parameters))
        if response.status_code not in (403, 404):
            open_routes.add(f"{method} {path}")

    assert sorted(open_routes) == sorted(ROUTES_WITHOUT_ROLE)
