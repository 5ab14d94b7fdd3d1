import asyncio

import pytest
from sqlalchemy import func, select

from cornerflag.models.ranking import RankingPeriod, RankingSnapshot
from cornerflag.models.user import User
from cornerflag.rankings.jobs import recompute_stale_rankings
from cornerflag.rankings.service import create_snapshot
from tests.assertions import get_error, get_items, get_json
from tests.factories.friends import create_friendship
from tests.factories.ratings import get_profile_values
from tests.factories.users import MONTEVIDEO_ID, build_profile


@pytest.fixture
def recompute_rankings(runtime, clock):
    async def advance_and_recompute():
        clock.advance(hours=1)
        await recompute_stale_rankings(runtime)

    return advance_and_recompute


@pytest.fixture
async def ranked_fixture(played_fixture, home_players, away_players, recompute_rankings):
    """Ranks the players in alphabetical order."""
    for player, score in zip(home_players + away_players, [9, 8, 7, 6, 5, 4], strict=True):
        await played_fixture.rate_player(player, [score] * 3)
    await recompute_rankings()
    return played_fixture


async def list_rows(viewer, field_name="rank", **params):
    rows = get_items(await viewer.get("/rankings", params=params))
    return [(row["player"]["displayName"], row[field_name]) for row in rows]


async def test_three_tens_rank_below_twenty_eights(played_fixture, admin, home_players, recompute_rankings):
    await played_fixture.rate_player(home_players[0], [10] * 3)
    for _ in range(4):
        rematch = await played_fixture.create_played_rematch()
        await rematch.rate_player(home_players[1], [8] * 5)
    await recompute_rankings()
    assert await list_rows(admin, "score") == [("Ben", 7.6), ("Ana", 7.5)]


async def test_ties_go_to_rating_count_then_id(played_fixture, admin, home_players, recompute_rankings):
    for player, rating_count in zip(home_players, [3, 3, 4], strict=True):
        await played_fixture.rate_player(player, [6] * rating_count)
    await recompute_rankings()
    player_ids = [row["player"]["id"] for row in get_items(await admin.get("/rankings"))]
    assert player_ids == [home_players[2].id, *sorted([home_players[0].id, home_players[1].id])]


async def test_player_with_two_ratings_is_unranked(played_fixture, home_players, recompute_rankings):
    await played_fixture.rate_player(home_players[0], [9, 9])
    await recompute_rankings()
    ranking = get_json(await home_players[0].get("/rankings"))
    assert ranking["items"] == []
    assert [ranking["me"][name] for name in ("missingRatingCount", "ratingAvg", "score")] == [1, None, None]


@pytest.mark.parametrize(
    ("params", "expected_rows"),
    [
        ({"cityId": MONTEVIDEO_ID}, [("Dee", 1), ("Eli", 2)]),
        ({"position": "FWD"}, [("Eli", 1), ("Fay", 2)]),
        ({"cityId": MONTEVIDEO_ID, "position": "FWD"}, [("Eli", 1)]),
    ],
)
async def test_filtered_board_has_its_own_ranks(ranked_fixture, admin, params, expected_rows):
    assert await list_rows(admin, **params) == expected_rows


async def test_period_counts_by_kickoff_time(ranked_fixture, admin, clock, recompute_rankings):
    clock.set_time("2027-03-30T10:00:00Z")
    await recompute_rankings()
    assert await list_rows(admin, period="last30Days") == []
    assert len(await list_rows(admin, period="last90Days")) == 6


async def test_movement_compares_with_seven_days_before(played_fixture, admin, home_players, clock, recompute_rankings):
    ana, ben, cal = home_players
    await played_fixture.rate_player(ana, [8] * 3)
    await played_fixture.rate_player(ben, [7] * 3)
    clock.advance(days=8)
    rematch = await played_fixture.create_played_rematch("2027-03-08T10:00:00Z")
    await rematch.rate_player(ben, [10] * 3)
    await rematch.rate_player(cal, [5] * 3)
    await recompute_rankings()
    assert await list_rows(admin, "movement") == [("Ben", 1), ("Ana", -1), ("Cal", None)]


async def test_own_ranking_is_sent_with_any_page(ranked_fixture, home_players):
    own_ranking = get_json(await home_players[2].get("/rankings", params={"limit": 1}))["me"]
    assert [own_ranking[name] for name in ("rank", "topPercent", "ratingAvg", "score")] == [3, 50, 7, 6.375]


async def test_own_rank_is_null_on_another_citys_board(ranked_fixture, home_players):
    own_ranking = get_json(await home_players[2].get("/rankings", params={"cityId": MONTEVIDEO_ID}))["me"]
    assert (own_ranking["rank"], own_ranking["score"]) == (None, 6.375)


async def test_profile_has_global_and_city_rank(ranked_fixture, admin, away_players):
    assert await get_profile_values(admin, away_players[1], "rankGlobal", "rankCity") == (5, 2)


async def test_private_player_keeps_rank_without_identity(ranked_fixture, admin, home_players):
    ana = home_players[0]
    get_json(await ana.put("/me/profile", json=build_profile(displayName="Ana", visibility="friends")))
    ranking = get_json(await admin.get("/rankings", params={"limit": 1}))
    assert ranking["items"] == [
        {"rank": 1, "movement": None, "score": 7.125, "ratingCount": 3, "player": None, "cityName": None}
    ]
    assert ranking["nextCursor"].replace("-", "", 1).isdigit()


async def test_friend_sees_private_player(ranked_fixture, admin, home_players):
    get_json(await home_players[0].put("/me/profile", json=build_profile(displayName="Ana", visibility="friends")))
    await create_friendship(admin, home_players[0])
    assert await list_rows(admin, "cityName", limit=1) == [("Ana", "London")]


async def test_deleted_player_leaves_board_at_once(ranked_fixture, admin, home_players):
    get_json(await home_players[1].delete("/me"))
    assert await list_rows(admin, limit=2) == [("Ana", 1), ("Cal", 3)]


async def test_suspended_player_leaves_board_at_once(ranked_fixture, admin, home_players, runtime):
    async with runtime.database.begin() as tx:
        (await tx.session.get_one(User, home_players[0].id)).suspended_at = tx.now
    assert await list_rows(admin, limit=1) == [("Ben", 2)]


async def test_paging_across_a_recompute_repeats_and_skips_nobody(
    ranked_fixture, admin, away_players, recompute_rankings
):
    cursor = get_json(await admin.get("/rankings", params={"limit": 3}))["nextCursor"]
    await ranked_fixture.rate_player(away_players[2], [10] * 5)
    await recompute_rankings()
    assert await list_rows(admin, cursor=cursor) == [("Dee", 4), ("Eli", 5), ("Fay", 6)]
    assert await list_rows(admin, limit=1) == [("Fay", 1)]


async def test_cursor_expires_after_two_recomputes(ranked_fixture, admin, recompute_rankings):
    cursor = get_json(await admin.get("/rankings", params={"limit": 3}))["nextCursor"]
    await recompute_rankings()
    await recompute_rankings()
    assert get_error(await admin.get("/rankings", params={"cursor": cursor})) == (409, "ranking_cursor_expired")


async def test_malformed_cursor_returns_422(admin):
    assert get_error(await admin.get("/rankings", params={"cursor": "1-99999999999"})) == (422, "invalid_input")


async def test_fresh_ranking_is_not_recomputed(admin, clock, run_jobs):
    await run_jobs()
    clock.advance(minutes=59)
    await run_jobs()
    assert get_json(await admin.get("/rankings"))["computedAt"] == "2027-03-01T12:00:00Z"


async def test_concurrent_jobs_create_one_snapshot_per_period(runtime):
    await asyncio.gather(*(recompute_stale_rankings(runtime) for _ in range(3)))
    async with runtime.database.begin() as tx:
        assert await tx.session.scalar(select(func.count(RankingSnapshot.id))) == 4


async def test_open_recompute_blocks_neither_readers_nor_profile_edits(ranked_fixture, home_players, runtime):
    async with runtime.database.begin() as tx, asyncio.timeout(20):
        await create_snapshot(tx, period=RankingPeriod.ALL_TIME)
        get_json(await home_players[0].put("/me/profile", json=build_profile(displayName="Anita")))
        assert await list_rows(home_players[0], limit=1) == [("Anita", 1)]
