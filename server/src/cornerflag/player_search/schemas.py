from cornerflag.summaries import PlayerSummary


class PlayerSearchResult(PlayerSummary):
    city_name: str | None
