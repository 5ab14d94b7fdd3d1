from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.profiles import service
from cornerflag.profiles.schemas import MeResponse, ProfileRequest

router = APIRouter(tags=["profiles"])


@router.get("/me")
async def get_me(tx: RequestTransaction, current_user: CurrentUser) -> MeResponse:
    return await service.get_own_profile(tx, user=current_user)


@router.put("/me/profile")
async def update_profile(tx: RequestTransaction, current_user: CurrentUser, body: ProfileRequest) -> MeResponse:
    await service.update_profile(tx, user=current_user, profile=body)
    return await service.get_own_profile(tx, user=current_user)
