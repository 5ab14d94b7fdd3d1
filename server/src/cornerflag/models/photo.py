from uuid import UUID

from sqlalchemy.orm import Mapped

from cornerflag.models.base import Base, UuidPrimaryKey


class Photo(Base):
    """A processed JPEG. Rows are immutable, so a photo's URL can be cached indefinitely."""

    __tablename__ = "photos"

    id: Mapped[UuidPrimaryKey]
    content: Mapped[bytes]


def build_photo_url(photo_id: UUID | None) -> str | None:
    """Return the photo's path relative to the server's address."""
    return f"/v1/photos/{photo_id}" if photo_id else None
