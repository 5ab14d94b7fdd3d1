from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.accounts import deletion, export, sole_roles
from cornerflag.accounts.schemas import DataExportResponse, SoleRoleResponse
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page

router = APIRouter(tags=["accounts"])


@router.get("/me/sole-roles")
async def list_sole_roles(tx: RequestTransaction, current_user: CurrentUser) -> Page[SoleRoleResponse]:
    return Page(items=await sole_roles.list_sole_roles(tx, user_id=current_user.id))


@router.get("/me/export")
async def export_user_data(tx: RequestTransaction, current_user: CurrentUser) -> DataExportResponse:
    return await export.export_user_data(tx, user=current_user)


@router.delete("/me", status_code=204)
async def delete_account(tx: RequestTransaction, current_user: CurrentUser) -> None:
    """Each item of GET /me/sole-roles passes to its successor, or closes."""
    await deletion.delete_account(tx, user=current_user)
