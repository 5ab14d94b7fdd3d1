from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base
from cornerflag.models.user import Position


class RankingPeriod(StrEnum):
    ALL_TIME = "allTime"
    LAST_12_MONTHS = "last12Months"
    LAST_90_DAYS = "last90Days"
    LAST_30_DAYS = "last30Days"


class RankingSnapshot(Base):
    """One computation of a period's ranking. The highest id of a period is the current one."""

    __tablename__ = "ranking_snapshots"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    period: Mapped[RankingPeriod]
    computed_at: Mapped[datetime]


class RankingEntry(Base):
    """A player's ranks in a snapshot. It has no foreign keys, whose checks would lock every ranked user's row."""

    __tablename__ = "ranking_entries"
    __table_args__ = (Index(None, "snapshot_id", "global_rank"), Index(None, "snapshot_id", "city_id", "global_rank"))

    snapshot_id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    city_id: Mapped[int]
    position: Mapped[Position]
    rating_count: Mapped[int]
    score_sum: Mapped[int]
    score: Mapped[float]

    global_rank: Mapped[int]
    position_rank: Mapped[int]
    city_rank: Mapped[int]
    city_position_rank: Mapped[int]

    # The ranks 7 days before the snapshot. Null if the player was unranked then.
    previous_global_rank: Mapped[int | None]
    previous_position_rank: Mapped[int | None]
    previous_city_rank: Mapped[int | None]
    previous_city_position_rank: Mapped[int | None]
