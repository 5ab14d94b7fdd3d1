import asyncio

import pytest

from tests.assertions import get_error, get_json
from tests.factories.leagues import PAST_KICKOFF
from tests.factories.ratings import HOME_NAME, get_profile_values, put_activity


async def get_count_and_average(player):
    return await get_profile_values(player, player, "ratingCount", "ratingAvg")


async def test_rating_works_at_13_days_23_hours(played_fixture, home_players, away_players, clock):
    clock.set_time(PAST_KICKOFF)
    clock.advance(days=13, hours=23)
    assert get_json(await played_fixture.put_rating(home_players[0], away_players[0], 8))["score"] == 8


async def test_rating_is_refused_at_14_days_1_hour(played_fixture, home_players, away_players, clock):
    clock.set_time(PAST_KICKOFF)
    clock.advance(days=14, hours=1)
    response = await played_fixture.put_rating(home_players[0], away_players[0], 8)
    assert get_error(response) == (409, "rating_window_closed")


async def test_rating_requires_both_appearances(played_fixture, admin, home_players):
    assert get_error(await played_fixture.put_rating(admin, home_players[0], 8)) == (403, "no_shared_fixture")
    assert get_error(await played_fixture.put_rating(home_players[0], admin, 8)) == (403, "no_shared_fixture")


async def test_self_rating_returns_422(played_fixture, home_players):
    assert get_error(await played_fixture.put_rating(home_players[0], home_players[0], 10)) == (422, "invalid_input")


@pytest.mark.parametrize("score", [0, 11, 7.5, None])
async def test_invalid_score_returns_422(played_fixture, home_players, score):
    assert list((await played_fixture.put_rating(*home_players[:2], score)).json()["fields"]) == ["score"]


async def test_walkover_cannot_be_rated(played_fixture, admin, home_players):
    body = {"winnerTeamId": played_fixture.league.team_ids[HOME_NAME]}
    get_json(await admin.post(f"{played_fixture.path}/walkover", json=body))
    assert get_error(await played_fixture.put_rating(*home_players[:2], 8)) == (403, "no_shared_fixture")


async def test_changed_score_replaces_the_rating(played_fixture, home_players):
    await played_fixture.rate_player(home_players[0], [6, 6, 6])
    await played_fixture.rate_player(home_players[0], [9])
    assert await get_count_and_average(home_players[0]) == (3, 7)


async def test_changed_score_keeps_the_rating_id(played_fixture, home_players):
    ratings = [get_json(await played_fixture.put_rating(*home_players[:2], score)) for score in (6, 9)]
    assert ratings[0]["id"] == ratings[1]["id"]


async def test_batch_with_ineligible_ratee_saves_nothing(played_fixture, admin, home_players):
    ratings = [{"rateeId": home_players[1].id, "score": 8}, {"rateeId": admin.id, "score": 8}]
    response = await home_players[0].put(f"{played_fixture.path}/ratings", json={"ratings": ratings})
    assert get_error(response) == (403, "no_shared_fixture")
    assert await get_count_and_average(home_players[1]) == (0, None)


async def test_concurrent_ratings_leave_count_and_mean_exact(played_fixture, home_players, away_players):
    players = home_players + away_players
    fixtures = [played_fixture] + [await played_fixture.create_played_rematch() for _ in range(2)]
    requests = [
        rater.put(
            f"{fixture.path}/ratings",
            json={"ratings": [{"rateeId": ratee.id, "score": score} for ratee in players if ratee is not rater]},
        )
        for score, rater in [*enumerate(players, start=4)] * 2
        for fixture in fixtures
    ]
    assert {response.status_code for response in await asyncio.gather(*requests)} == {204}
    totals = [await get_count_and_average(player) for player in players]
    assert totals == [(15, 7), (15, 6.8), (15, 6.6), (15, 6.4), (15, 6.2), (15, 6)]


async def test_ratings_do_not_count_while_result_is_cleared(played_fixture, admin, home_players):
    await played_fixture.rate_player(home_players[0], [8, 8, 8])
    get_json(await admin.delete(f"{played_fixture.path}/result"))
    assert await get_count_and_average(home_players[0]) == (0, None)
    await played_fixture.save_result()
    assert await get_count_and_average(home_players[0]) == (3, 8)


async def test_cleared_fixture_with_ratings_and_activity_can_be_deleted(played_fixture, admin, home_players):
    await played_fixture.rate_player(home_players[0], [8])
    get_json(await put_activity(home_players[0], fixtureId=played_fixture.id))
    get_json(await admin.delete(f"{played_fixture.path}/result"))
    assert (await admin.delete(played_fixture.path)).status_code == 204


@pytest.mark.parametrize(("removed_index", "expected_totals"), [(0, (0, None)), (1, (3, 8))], ids=["ratee", "rater"])
async def test_removed_players_ratings_stop_counting(
    played_fixture, admin, home_players, removed_index, expected_totals
):
    await played_fixture.rate_player(home_players[0], [1, 8, 8, 8])
    get_json(await played_fixture.remove_appearance(home_players[removed_index], actor=admin))
    assert await get_count_and_average(home_players[0]) == expected_totals


async def test_deleted_raters_ratings_still_count(played_fixture, home_players):
    await played_fixture.rate_player(home_players[0], [5, 8, 8])
    get_json(await home_players[1].delete("/me"))
    assert await get_count_and_average(home_players[0]) == (3, 7)


async def test_deleted_players_appearance_is_anonymous(played_fixture, home_players):
    get_json(await home_players[1].delete("/me"))
    entry = (await played_fixture.get_lineups())["lineups"][0]["entries"][2]
    assert (entry["player"], entry["isDeleted"]) == (None, True)


async def test_lineup_has_averages_from_three_ratings_and_player_of_match(played_fixture, home_players):
    for player, scores in zip(home_players, [[7, 7, 8], [9, 9, 8], [10, 10]], strict=True):
        await played_fixture.rate_player(player, scores)
    entries = (await played_fixture.get_lineups())["lineups"][0]["entries"]
    averages = [(entry["ratingAvg"], entry["isPlayerOfMatch"]) for entry in entries]
    assert averages == [(7.3, False), (8.7, True), (None, False)]


async def test_a_rating_changes_only_the_raters_view_of_the_fixture(played_fixture, admin, home_players):
    manager, rater, ratee = home_players
    viewers = [admin, manager, ratee]
    expected_responses = [await played_fixture.get_lineups(viewer) for viewer in viewers]
    get_json(await played_fixture.put_rating(rater, ratee, 3))
    assert [await played_fixture.get_lineups(viewer) for viewer in viewers] == expected_responses
    assert (await played_fixture.get_lineups(rater))["lineups"][0]["entries"][2]["myScore"] == 3
