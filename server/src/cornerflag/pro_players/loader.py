"""Loads players.csv.

Its totals are summed from Wyscout event data in Pappalardo et al., Scientific Data 6, 236 (2019), CC BY 4.0.
"""

import csv
from importlib.resources import files

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from cornerflag.core.text import normalize_search_text
from cornerflag.models.pro_player import ProPlayer

INTEGER_COLUMNS = ("matches", "minutes", "goals", "assists", "saves")


def parse_player_row(row: dict[str, str]) -> dict[str, str | int | None]:
    totals = {name: int(row[name]) if row[name] else None for name in INTEGER_COLUMNS}
    return {**row, **totals, "search_name": normalize_search_text(f"{row['name']} {row['team_name']}")}


async def load_pro_players(connection: AsyncConnection) -> None:
    """Insert each player, or update the row that has their name."""
    lines = files("cornerflag.pro_players").joinpath("players.csv").read_text(encoding="utf-8").splitlines()
    rows = [parse_player_row(row) for row in csv.DictReader(lines)]
    statement = insert(ProPlayer)
    new_values = {name: statement.excluded[name] for name in rows[0]}
    await connection.execute(statement.on_conflict_do_update(index_elements=[ProPlayer.name], set_=new_values), rows)
