"""Seeds an invite for the player login, and an invite and a join request for the manager's team."""

from cornerflag.core.database import Transaction
from cornerflag.invites.service import invite_player, save_pending_membership
from dev.seed.community import Community


async def seed_invites(tx: Transaction, community: Community) -> None:
    own_team, other_team = community.montevideo_teams[0], community.montevideo_teams[3]
    other_manager, invitee, applicant, *_ = community.squads[other_team.id]
    own_team.is_recruiting = True
    await invite_player(tx, team=other_team, inviter=other_manager, user_id=community.logins["player"].id)
    await invite_player(tx, team=own_team, inviter=community.logins["manager"], user_id=invitee.id)
    await save_pending_membership(tx, team_id=own_team.id, user_id=applicant.id, inviter_id=None)
