from dataclasses import dataclass

from cornerflag.models.user import Position
from cornerflag.summaries import PlayerSummary


@dataclass(frozen=True)
class PlayerFilters:
    query: str
    city_id: int | None
    position: Position | None
    min_rating: float | None

    @property
    def is_email(self) -> bool:
        return "@" in self.query


class PlayerSearchResult(PlayerSummary):
    # Both are null unless the viewer may see the whole profile.
    city_name: str | None
    rating_avg: float | None
