"""Calculates a league table from results."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal, NamedTuple
from uuid import UUID

FORM_LENGTH = 5

Outcome = Literal["win", "draw", "loss"]
StandingsScope = Literal["overall", "home", "away"]


class Result(NamedTuple):
    round: int
    home_team_id: UUID
    away_team_id: UUID
    home_goals: int
    away_goals: int


@dataclass(frozen=True)
class Participant:
    team_id: UUID
    name: str
    search_name: str
    crest_url: str | None
    is_withdrawn: bool
    points_adjustment: int


@dataclass
class Season:
    points_win: int
    points_draw: int
    participants: list[Participant] = field(default_factory=list)
    # In kick-off order.
    results: list[Result] = field(default_factory=list)
    has_adjustments: bool = False


@dataclass
class TeamRecord:
    participant: Participant
    # In kick-off order.
    outcomes: list[Outcome] = field(default_factory=list)
    goals_for: int = 0
    goals_against: int = 0
    points_adjustment: int = 0
    points: int = 0

    def add_result(self, goals_for: int, goals_against: int) -> None:
        self.goals_for += goals_for
        self.goals_against += goals_against
        if goals_for == goals_against:
            self.outcomes.append("draw")
        else:
            self.outcomes.append("win" if goals_for > goals_against else "loss")


def get_sort_key(record: TeamRecord) -> tuple[int, int, int, str, UUID]:
    goal_difference = record.goals_for - record.goals_against
    participant = record.participant
    return -record.points, -goal_difference, -record.goals_for, participant.search_name, participant.team_id


def calculate_standings(season: Season, results: Sequence[Result], scope: StandingsScope) -> list[TeamRecord]:
    """Return the records in table order. Points adjustments apply only to the overall scope."""
    records = {participant.team_id: TeamRecord(participant) for participant in season.participants}
    for result in results:
        if scope != "away":
            records[result.home_team_id].add_result(result.home_goals, result.away_goals)
        if scope != "home":
            records[result.away_team_id].add_result(result.away_goals, result.home_goals)
    for record in records.values():
        record.points_adjustment = record.participant.points_adjustment if scope == "overall" else 0
        record.points = (
            record.outcomes.count("win") * season.points_win
            + record.outcomes.count("draw") * season.points_draw
            + record.points_adjustment
        )
    return sorted(records.values(), key=get_sort_key)


def exclude_latest_round(results: Sequence[Result]) -> Sequence[Result]:
    """Drop the trailing results that share a round. A rescheduled fixture thus counts as a round of its own."""
    end_index = len(results)
    while end_index > 0 and results[end_index - 1].round == results[-1].round:
        end_index -= 1
    return results[:end_index]
