from uuid import UUID

from fastapi import APIRouter, Response

from cornerflag.core.database import RequestTransaction
from cornerflag.photos import service

router = APIRouter(tags=["photos"])


@router.get("/photos/{photo_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
async def get_photo(tx: RequestTransaction, photo_id: UUID) -> Response:
    """Needs no token: the random id is sent only to viewers who may see the photo."""
    photo = await service.get_photo(tx, photo_id=photo_id)
    headers = {"Cache-Control": "private, max-age=31536000, immutable"}
    return Response(photo.content, media_type="image/jpeg", headers=headers)
