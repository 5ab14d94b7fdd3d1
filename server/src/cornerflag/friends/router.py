from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.friends import service
from cornerflag.friends.schemas import FriendResponse, RelationshipResponse
from cornerflag.models.friendship import FriendshipStatus

router = APIRouter(tags=["friends"])


@router.get("/me/friends")
async def list_friends(
    tx: RequestTransaction,
    current_user: CurrentUser,
    page: PageQuery,
    status: FriendshipStatus = FriendshipStatus.ACCEPTED,
) -> Page[FriendResponse]:
    return await service.list_friends(tx, user_id=current_user.id, status=status, page=page)


@router.get("/me/friends/{player_id}")
async def get_relationship(tx: RequestTransaction, current_user: CurrentUser, player_id: UUID) -> RelationshipResponse:
    status = await service.get_relationship_status(tx, viewer_id=current_user.id, player_id=player_id)
    return RelationshipResponse(status=status)


@router.put("/me/friends/{player_id}")
async def add_friend(tx: RequestTransaction, current_user: CurrentUser, player_id: UUID) -> RelationshipResponse:
    """Sends a request, or accepts the player's."""
    await service.add_friend(tx, user=current_user, player_id=player_id)
    return await get_relationship(tx, current_user, player_id)


@router.delete("/me/friends/{player_id}", status_code=204)
async def remove_friend(tx: RequestTransaction, current_user: CurrentUser, player_id: UUID) -> None:
    """Ends a friendship, or declines or withdraws a request."""
    await service.delete_friendships(tx, service.match_pair(current_user.id, player_id))
