import pytest

from cornerflag.stats.per_90 import calculate_per_90
from tests.assertions import get_error, get_json
from tests.factories.friends import create_friendship
from tests.factories.ratings import put_activity
from tests.factories.teams import create_team


@pytest.fixture
async def player(create_user):
    return await create_user()


async def log_activities(user, *activities):
    for fields in activities:
        get_json(await put_activity(user, **fields))


async def get_stats(user, **params):
    return get_json(await user.get("/me/stats", params=params))


def list_bucket_goals(stats):
    return [(bucket["startDate"], bucket["totals"]["goals"]) for bucket in stats["buckets"]]


@pytest.mark.parametrize(
    ("count", "minutes", "expected"), [(3, 135, 2.0), (0, 90, 0.0), (1, 720, 0.13), (0, 0, None), (None, 90, None)]
)
def test_calculate_per_90(count, minutes, expected):
    assert calculate_per_90(count, minutes) == expected


async def test_per_90_counts_matches_only(player):
    await log_activities(player, {"goals": 2}, {"goals": 1, "minutes": 45}, {"type": "training", "goals": 7})

    assert (await get_stats(player))["current"]["matchStats"]["per90"]["goals"] == 2.0


async def test_per_90_is_null_without_match_minutes(player):
    await log_activities(player, {"type": "training", "goals": 7})

    assert set((await get_stats(player))["current"]["matchStats"]["per90"].values()) == {None}


async def test_totals_include_training(player):
    await log_activities(player, {"goals": 2, "saves": 4}, {"type": "training", "minutes": 60, "assists": 1})

    assert (await get_stats(player))["current"]["totals"] == {"minutes": 150, "goals": 2, "assists": 1, "saves": 4}


async def test_weeks_start_on_monday(player):
    await log_activities(player, {"date": "2027-02-21", "goals": 1}, {"date": "2027-02-22", "goals": 2})

    stats = await get_stats(player, period="4weeks")

    assert list_bucket_goals(stats) == [("2027-02-08", 0), ("2027-02-15", 1), ("2027-02-22", 2), ("2027-03-01", 0)]


async def test_months_end_with_the_callers_date(player):
    await log_activities(player, {"date": "2027-01-31", "goals": 1}, {"date": "2027-02-01", "goals": 2})

    stats = await get_stats(player, today="2027-02-28")

    assert list_bucket_goals(stats)[-3:] == [("2026-12-01", 0), ("2027-01-01", 1), ("2027-02-01", 2)]


async def test_previous_period_has_the_same_length(player):
    goals_by_date = {"2026-03-31": 1, "2026-04-01": 2, "2026-09-30": 4, "2026-10-01": 8}
    await log_activities(player, *({"date": date, "goals": goals} for date, goals in goals_by_date.items()))

    stats = await get_stats(player, period="6months")

    assert (stats["previous"]["totals"]["goals"], stats["current"]["totals"]["goals"]) == (6, 8)


async def test_personal_best_is_the_first_match_with_the_highest_value(player):
    await log_activities(player, {"date": "2020-05-03", "goals": 3}, {"goals": 3}, {"type": "training", "goals": 9})

    assert (await get_stats(player))["personalBests"] == [
        {"metric": "goals", "value": 3, "date": "2020-05-03"},
        {"metric": "minutes", "value": 90, "date": "2020-05-03"},
    ]


@pytest.mark.parametrize(("activities", "expected"), [([], False), ([{"date": "2020-05-03"}], True)])
async def test_has_activities_covers_all_time(player, activities, expected):
    await log_activities(player, *activities)

    assert (await get_stats(player))["hasActivities"] is expected


async def test_friend_reads_private_players_match_stats(player, create_user):
    friend = await create_user("Leah Novak", visibility="friends")
    await create_friendship(player, friend)
    await log_activities(friend, {"goals": 3, "minutes": 135})

    assert get_json(await player.get(f"/players/{friend.id}/match-stats"))["per90"]["goals"] == 2.0


async def test_private_teammates_match_stats_return_403(player, create_user):
    teammate = await create_user("Leah Novak", visibility="friends")
    await create_team(player, members=[teammate])

    assert get_error(await player.get(f"/players/{teammate.id}/match-stats")) == (403, "forbidden")


async def test_private_unrelated_users_match_stats_return_404(player, create_user):
    unrelated_user = await create_user("Leah Novak", visibility="friends")

    assert get_error(await player.get(f"/players/{unrelated_user.id}/match-stats")) == (404, "not_found")
