from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, column, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from cornerflag.core.text import normalize_search_text
from cornerflag.models.base import Base, SearchName, UuidPrimaryKey
from cornerflag.models.city import City
from cornerflag.models.photo import build_photo_url
from cornerflag.models.rating import MIN_RATING_COUNT, build_ranking_score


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
        # Holds every column that player search reads, so that a filtered search in score order reads no rows.
        Index(
            "ix_users_score_order",
            "negated_score",
            "search_name",
            "id",
            postgresql_include=[
                "display_name",
                "photo_id",
                "position",
                "city_id",
                "visibility",
                "rating_avg",
                "suspended_at",
                "deleted_at",
            ],
        ),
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

    # The totals of the counted ratings that the user has received. refresh_rating_totals maintains them.
    rating_count: Mapped[int] = mapped_column(server_default=text("0"))
    score_sum: Mapped[int] = mapped_column(server_default=text("0"))
    rating_avg: Mapped[float | None] = mapped_column(
        Computed(f"CASE WHEN rating_count >= {MIN_RATING_COUNT} THEN score_sum::float8 / rating_count END", True)
    )
    # Negated, because a keyset cursor needs every sort column in the same direction.
    negated_score: Mapped[float | None] = mapped_column(
        Computed(-build_ranking_score(column("score_sum"), column("rating_count")), True)
    )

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
