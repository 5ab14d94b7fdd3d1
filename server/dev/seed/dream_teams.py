"""Seeds a dream team with one empty slot for each login."""

from cornerflag.core.database import Transaction
from cornerflag.dream_teams.schemas import DreamTeamRequest, DreamTeamSlotRequest
from cornerflag.dream_teams.service import create_dream_team
from cornerflag.models.dream_team import Formation
from cornerflag.models.user import Position, Visibility
from dev.seed.community import Community

SLOT_POSITIONS = [Position.GOALKEEPER] + [Position.DEFENDER] * 4 + [Position.MIDFIELDER] * 3 + [Position.FORWARD] * 2


async def seed_dream_teams(tx: Transaction, community: Community) -> None:
    slots = []
    for index, (position, team) in enumerate(zip(SLOT_POSITIONS, community.montevideo_teams, strict=True)):
        candidates = [
            player
            for player in community.squads[team.id]
            if player.position == position and player.visibility == Visibility.PUBLIC
        ]
        slots.append(DreamTeamSlotRequest(slot=index, user_id=candidates[0].id))
    request = DreamTeamRequest(name="Once de la Rambla", formation=Formation.F_4_3_3, slots=slots)
    for user in community.logins.values():
        await create_dream_team(tx, owner_id=user.id, request=request)
