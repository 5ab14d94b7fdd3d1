from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, SearchName, UuidPrimaryKey
from cornerflag.models.user import Position


class ProPlayer(Base):
    """A professional's league totals for one club and season."""

    __tablename__ = "pro_players"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    # Covers the name and the team name.
    search_name: Mapped[SearchName]
    team_name: Mapped[str]
    competition: Mapped[str]
    season: Mapped[str]
    position: Mapped[Position]
    matches: Mapped[int]
    minutes: Mapped[int]
    goals: Mapped[int]
    assists: Mapped[int]
    # Null for an outfield player.
    saves: Mapped[int | None]
