from tests.assertions import get_json
from tests.factories.users import LONDON_ID


async def create_team(manager, name="Marsh Athletic", *, members=(), **fields):
    team = get_json(await manager.post("/teams", json={"name": name, "cityId": LONDON_ID, **fields}))
    for member in members:
        get_json(await join_team(member, team))
    return team


async def join_team(user, team):
    return await user.post("/teams/join", json={"inviteCode": team["inviteCode"]})
