"""Seeds friends and a waiting request for each login."""

from cornerflag.core.database import Transaction
from cornerflag.models.friendship import Friendship, FriendshipStatus
from dev.seed.community import Community


async def seed_friends(tx: Transaction, community: Community) -> None:
    own_squad, other_squad = (community.squads[team.id] for team in community.montevideo_teams[:2])
    requester = other_squad[5]
    for user in community.logins.values():
        for friend in [*own_squad[2:7], *other_squad[:3], requester]:
            user_a_id, user_b_id = sorted([user.id, friend.id])
            status = FriendshipStatus.PENDING if friend is requester else FriendshipStatus.ACCEPTED
            tx.session.add(
                Friendship(
                    user_a_id=user_a_id, user_b_id=user_b_id, requester_id=friend.id, status=status, created_at=tx.now
                )
            )
    await tx.session.flush()
