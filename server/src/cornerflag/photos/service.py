"""Stores profile photos, crests and venue photos."""

from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import delete

from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.photo import Photo
from cornerflag.photos.errors import ImageTooLargeError
from cornerflag.photos.processing import convert_image

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
AVATAR_EDGE_PIXELS = 512


async def replace_photo(
    tx: Transaction, *, previous_id: UUID | None, upload: UploadFile, max_edge_pixels: int = AVATAR_EDGE_PIXELS
) -> UUID:
    """Commit, then store upload, delete previous_id and return the new id.

    Raises ImageTooLargeError or InvalidImageError.
    """
    if upload.size and upload.size > MAX_UPLOAD_BYTES:
        raise ImageTooLargeError(f"file must not exceed {MAX_UPLOAD_BYTES} bytes, got {upload.size}")
    async with tx.release_connection():
        photo = Photo(content=await convert_image(upload.file, max_edge_pixels=max_edge_pixels))
    tx.session.add(photo)
    await tx.session.flush()
    await delete_photo(tx, photo_id=previous_id)
    return photo.id


async def delete_photo(tx: Transaction, *, photo_id: UUID | None) -> None:
    """The foreign keys set every reference to null."""
    if photo_id:
        await tx.session.execute(delete(Photo).where(Photo.id == photo_id))


async def get_photo(tx: Transaction, *, photo_id: UUID) -> Photo:
    """Raises NotFoundError."""
    photo = await tx.session.get(Photo, photo_id)
    if photo is None:
        raise NotFoundError(f"photo {photo_id} does not exist")
    return photo
