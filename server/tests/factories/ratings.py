from dataclasses import dataclass
from uuid import uuid4

from tests.assertions import get_json
from tests.factories.leagues import PAST_KICKOFF, LeagueClient, create_league
from tests.factories.teams import create_team
from tests.factories.users import UserClient

HOME_NAME = "Marsh Athletic"
AWAY_NAME = "Leyton Lions"


@dataclass
class FixtureClient:
    """Calls the routes of one fixture. The first player of each side is its manager."""

    league: LeagueClient
    home_players: list[UserClient]
    away_players: list[UserClient]
    id: str

    @property
    def path(self):
        return f"/fixtures/{self.id}"

    async def save_result(self, home_goals=2, away_goals=1):
        get_json(await self.league.put_result({"id": self.id}, home_goals, away_goals))

    async def add_appearance(self, player, *, actor=None, team_name=None):
        team_id = self.league.team_ids[team_name or (HOME_NAME if player in self.home_players else AWAY_NAME)]
        return await (actor or player).put(f"{self.path}/appearances/{player.id}", json={"teamId": team_id})

    async def remove_appearance(self, player, *, actor):
        return await actor.delete(f"{self.path}/appearances/{player.id}")

    async def save_result_with_all_players(self):
        await self.save_result()
        for player in self.home_players + self.away_players:
            get_json(await self.add_appearance(player))

    async def create_played_rematch(self, starts_at=PAST_KICKOFF):
        fixture = await self.league.create_fixture(HOME_NAME, AWAY_NAME, starts_at)
        rematch = FixtureClient(self.league, self.home_players, self.away_players, fixture["id"])
        await rematch.save_result_with_all_players()
        return rematch

    async def put_rating(self, rater, ratee, score):
        return await rater.put(f"{self.path}/ratings/{ratee.id}", json={"score": score})

    async def rate_player(self, ratee, scores):
        """Give each score as a different player, starting with the home side."""
        raters = [player for player in self.home_players + self.away_players if player is not ratee]
        for rater, score in zip(raters[: len(scores)], scores, strict=True):
            get_json(await self.put_rating(rater, ratee, score))

    async def get_lineups(self, viewer=None):
        return get_json(await (viewer or self.league.admin).get(f"{self.path}/lineups"))

    async def list_lineup_names(self):
        lineups = (await self.get_lineups())["lineups"]
        return [[entry["player"]["displayName"] for entry in lineup["entries"]] for lineup in lineups]


async def create_fixture_between(admin, home_players, away_players, starts_at=PAST_KICKOFF):
    league = await create_league(admin)
    for name, (manager, *members) in ((HOME_NAME, home_players), (AWAY_NAME, away_players)):
        await league.add_registered_team(await create_team(manager, name, members=members), manager)
    fixture = await league.create_fixture(HOME_NAME, AWAY_NAME, starts_at)
    return FixtureClient(league, home_players, away_players, fixture["id"])


async def get_profile_values(viewer, player, *field_names):
    profile = get_json(await viewer.get(f"/players/{player.id}"))
    return tuple(profile[name] for name in field_names)


async def put_activity(user, activity_id=None, **fields):
    body = {"date": "2027-02-28", "type": "match", "minutes": 90, "goals": 0, "assists": 0, "saves": 0, **fields}
    return await user.put(f"/activities/{activity_id or uuid4()}", json=body)
