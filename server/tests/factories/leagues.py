from dataclasses import dataclass, field

from tests.assertions import get_items, get_json
from tests.factories.users import LONDON_ID, UserClient

PAST_KICKOFF = "2027-02-28T10:30:00Z"
FUTURE_KICKOFF = "2027-03-07T10:30:00Z"


@dataclass
class LeagueClient:
    """Calls one league's routes as its admin, and refers to teams by name."""

    admin: UserClient
    id: str
    team_ids: dict[str, str] = field(default_factory=dict)

    @property
    def path(self):
        return f"/leagues/{self.id}"

    async def add_named_team(self, name):
        entry = get_json(await self.admin.post(f"{self.path}/teams", json={"name": name}))
        self.team_ids[name] = entry["teamId"]
        return entry

    async def add_registered_team(self, team, manager):
        entry = get_json(await self.admin.post(f"{self.path}/teams", json={"teamId": team["id"]}))
        if entry["status"] == "pending":
            get_json(await manager.post(f"{self.path}/teams/{team['id']}/accept"))
        self.team_ids[team["name"]] = team["id"]

    async def post_fixture(self, home_name, away_name, starts_at=PAST_KICKOFF, **fields):
        teams = {"homeTeamId": self.team_ids[home_name], "awayTeamId": self.team_ids[away_name]}
        return await self.admin.post(
            f"{self.path}/fixtures", json={"round": 1, "startsAt": starts_at, **teams, **fields}
        )

    async def create_fixture(self, home_name, away_name, starts_at=PAST_KICKOFF, **fields):
        return get_json(await self.post_fixture(home_name, away_name, starts_at, **fields))

    async def put_result(self, fixture, home_goals, away_goals, scorers=()):
        body = {"homeGoals": home_goals, "awayGoals": away_goals, "scorers": list(scorers)}
        return await self.admin.put(f"/fixtures/{fixture['id']}/result", json=body)

    async def create_result(self, home_name, home_goals, away_goals, away_name, *, scorers=(), **fields):
        fixture = await self.create_fixture(home_name, away_name, **fields)
        return get_json(await self.put_result(fixture, home_goals, away_goals, scorers))

    async def generate_fixtures(self, **fields):
        return await self.admin.post(
            f"{self.path}/fixtures/generate", json={"firstKickoffAt": FUTURE_KICKOFF, **fields}
        )

    async def list_fixtures(self):
        return get_items(await self.admin.get(f"{self.path}/fixtures"))

    async def list_fixture_values(self, field_name):
        return [fixture[field_name] for fixture in await self.list_fixtures()]

    async def list_standings(self, *field_names, scope="overall"):
        """Return each row as a tuple of the team's name and field_names."""
        rows = get_items(await self.admin.get(f"{self.path}/standings", params={"scope": scope}))
        return [(row["teamName"], *(row[name] for name in field_names)) for row in rows]


async def create_league(admin, team_names=(), **fields):
    body = {"name": "East London Sunday League", "season": "2026/27", "cityId": LONDON_ID, **fields}
    league = LeagueClient(admin, get_json(await admin.post("/leagues", json=body))["id"])
    for name in team_names:
        await league.add_named_team(name)
    return league


def build_team_names(team_count):
    return [f"Team {number:02}" for number in range(1, team_count + 1)]
