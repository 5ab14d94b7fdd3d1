from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.home import service
from cornerflag.home.schemas import HomeResponse

router = APIRouter(tags=["home"])


@router.get("/me/home")
async def get_home(tx: RequestTransaction, current_user: CurrentUser) -> HomeResponse:
    return await service.get_home(tx, user_id=current_user.id)
