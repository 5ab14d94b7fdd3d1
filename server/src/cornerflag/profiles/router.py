from fastapi import APIRouter, UploadFile

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.photos.service import delete_photo, replace_photo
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


@router.put("/me/photo")
async def upload_profile_photo(tx: RequestTransaction, current_user: CurrentUser, file: UploadFile) -> MeResponse:
    current_user.photo_id = await replace_photo(tx, previous_id=current_user.photo_id, upload=file)
    return await service.get_own_profile(tx, user=current_user)


@router.delete("/me/photo", status_code=204)
async def delete_profile_photo(tx: RequestTransaction, current_user: CurrentUser) -> None:
    await delete_photo(tx, photo_id=current_user.photo_id)
