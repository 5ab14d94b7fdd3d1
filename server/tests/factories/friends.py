from tests.assertions import get_json


async def create_friendship(user, other_user):
    get_json(await user.put(f"/me/friends/{other_user.id}"))
    get_json(await other_user.put(f"/me/friends/{user.id}"))


async def block_player(user, player):
    get_json(await user.put(f"/me/blocks/{player.id}"))
