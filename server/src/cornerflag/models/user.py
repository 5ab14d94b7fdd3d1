from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from cornerflag.core.text import normalize_search_text
from cornerflag.models.base import Base, SearchName, UuidPrimaryKey
from cornerflag.models.city import City
from cornerflag.models.photo import build_photo_url


class Position(StrEnum):
    GOALKEEPER = "GK"
    DEFENDER = "DEF"
    MIDFIELDER = "MID"
    FORWARD = "FWD"


class Foot(StrEnum):
    LEFT = "L"
    RIGHT = "R"
    BOTH = "B"


class Visibility(StrEnum):
    PUBLIC = "public"
    FRIENDS = "friends"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email_until_deleted"),
        Index(None, "search_name", postgresql_using="gin", postgresql_ops={"search_name": "gin_trgm_ops"}),
        Index(None, "search_name", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    auth_subject: Mapped[str] = mapped_column(unique=True, server_default=text("(gen_random_uuid())::text"))
    # Stored in lower case.
    email: Mapped[str | None] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    # True from the revocation of an unconfirmed account's password until a new one is set.
    needs_new_password: Mapped[bool] = mapped_column(default=False, server_default=false())

    display_name: Mapped[str]
    search_name: Mapped[SearchName]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    birth_year: Mapped[int | None]
    # position, foot and city_id are null before profile setup and after deletion.
    position: Mapped[Position | None]
    foot: Mapped[Foot | None]
    city_id: Mapped[int | None] = mapped_column(ForeignKey("cities.id"), index=True)
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.FRIENDS)

    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    city: Mapped[City | None] = relationship(lazy="raise")

    @validates("display_name")
    def update_search_name(self, _key: str, display_name: str) -> str:
        self.search_name = normalize_search_text(display_name)
        return display_name

    @property
    def photo_url(self) -> str | None:
        return build_photo_url(self.photo_id)
