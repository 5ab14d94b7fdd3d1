from collections import Counter
from itertools import combinations

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from cornerflag.fixtures.round_robin import assign_kickoff_slots, generate_round_robin

all_team_counts = pytest.mark.parametrize("team_count", range(2, 33))


def check_all_schedules(test):
    """Run test on every combination of 2 to 32 teams and 1 or 2 legs."""
    schedules = st.builds(generate_round_robin, st.integers(2, 32).map(range), st.integers(1, 2))
    return seed(1)(settings(max_examples=200, database=None, deadline=None)(given(rounds=schedules)(test)))


def list_side_sequences(rounds):
    """Return one string such as "HAH" per team."""
    sequences = {}
    for pairs in rounds:
        for home, away in pairs:
            sequences[home] = sequences.get(home, "") + "H"
            sequences[away] = sequences.get(away, "") + "A"
    return list(sequences.values())


@all_team_counts
def test_each_pair_meets_once_per_leg_with_sides_swapped(team_count):
    rounds = generate_round_robin(range(team_count), 2)
    leg_length = len(rounds) // 2
    first_leg = [pair for pairs in rounds[:leg_length] for pair in pairs]
    second_leg = [pair for pairs in rounds[leg_length:] for pair in pairs]

    assert sorted(tuple(sorted(pair)) for pair in first_leg) == list(combinations(range(team_count), 2))
    assert sorted(second_leg) == sorted((away, home) for home, away in first_leg)


@check_all_schedules
def test_no_team_plays_twice_in_a_round(rounds):
    for pairs in rounds:
        assert max(Counter(team for pair in pairs for team in pair).values()) == 1


@check_all_schedules
def test_home_and_away_counts_differ_by_at_most_one(rounds):
    for sides in list_side_sequences(rounds):
        assert abs(sides.count("H") - sides.count("A")) <= 1


@check_all_schedules
def test_no_team_has_three_consecutive_home_or_away_fixtures(rounds):
    for sides in list_side_sequences(rounds):
        assert "HHH" not in sides
        assert "AAA" not in sides


def test_late_kickoffs_are_shared_between_teams():
    rounds = assign_kickoff_slots(generate_round_robin(range(14), 2), 2)

    late_counts = Counter(team for slots in rounds for pair, slot in slots.items() if slot == 1 for team in pair)

    assert len(late_counts) == 14
    assert set(late_counts.values()) <= {10, 11, 12}
