from benchmarks.replay_season import FIELD_BY_COLUMN, list_differences, replay_season
from tests.assertions import get_json
from tests.factories.leagues import create_league


async def adjust_points(league, team_name, points):
    body = {"teamId": league.team_ids[team_name], "points": points, "reason": "Ineligible player"}
    return await league.admin.post(f"{league.path}/points-adjustments", json=body)


async def test_win_gives_three_points_and_goal_difference(league):
    await league.create_result("Dalston", 2, 1, "Bow")

    expected = [("Dalston", 3, 1), ("Clapton", 0, 0), ("Bow", 0, -1)]
    assert await league.list_standings("points", "goalDifference") == expected


async def test_goalless_draw_gives_one_point_each(league):
    await league.create_result("Bow", 0, 0, "Dalston")

    assert await league.list_standings("points") == [("Bow", 1), ("Dalston", 1), ("Clapton", 0)]


async def test_correction_moves_points_once(league):
    fixture = await league.create_result("Bow", 2, 1, "Dalston")

    await league.put_result(fixture, 1, 2)
    await league.put_result(fixture, 1, 2)

    assert await league.list_standings("played", "points") == [("Dalston", 1, 3), ("Clapton", 0, 0), ("Bow", 1, 0)]


async def test_postponed_fixture_is_not_played(admin, league):
    fixture = await league.create_fixture("Bow", "Dalston")

    get_json(await admin.post(f"/fixtures/{fixture['id']}/postpone"))

    assert await league.list_standings("played") == [("Bow", 0), ("Clapton", 0), ("Dalston", 0)]


async def test_league_points_settings_apply(admin):
    league = await create_league(admin, ["Bow", "Clapton"], pointsWin=2, pointsDraw=0)
    await league.create_result("Bow", 1, 0, "Clapton")
    await league.create_result("Clapton", 1, 1, "Bow")

    assert await league.list_standings("points") == [("Bow", 2), ("Clapton", 0)]


async def test_goals_for_break_a_tie_on_goal_difference(league):
    await league.create_result("Clapton", 1, 0, "Bow")
    await league.create_result("Dalston", 3, 2, "Bow")

    assert await league.list_standings("position") == [("Dalston", 1), ("Clapton", 2), ("Bow", 3)]


async def test_name_order_ignores_case_and_accents(admin):
    league = await create_league(admin, ["Zenit", "bow", "Águilas", "Ajax"])

    assert await league.list_standings() == [("Águilas",), ("Ajax",), ("bow",), ("Zenit",)]


async def test_home_scope_omits_away_results_and_adjustments(league):
    await league.create_result("Bow", 1, 1, "Clapton")
    await league.create_result("Dalston", 0, 2, "Bow")
    await adjust_points(league, "Bow", -3)

    expected = [("Bow", 1, 1), ("Clapton", 0, 0), ("Dalston", 1, 0)]
    assert await league.list_standings("played", "points", scope="home") == expected


async def test_away_scope_omits_home_results(league):
    await league.create_result("Bow", 1, 1, "Clapton")

    assert await league.list_standings("points", scope="away") == [("Clapton", 1), ("Bow", 0), ("Dalston", 0)]


async def test_first_round_has_no_position_change(league):
    await league.create_result("Dalston", 1, 0, "Bow")

    assert await league.list_standings("positionChange") == [("Dalston", 0), ("Clapton", 0), ("Bow", 0)]


async def test_position_change_compares_with_previous_round(league):
    await league.create_result("Bow", 1, 0, "Dalston", starts_at="2027-02-21T10:30:00Z")
    await league.create_result("Dalston", 4, 0, "Clapton", round=2)

    assert await league.list_standings("positionChange") == [("Dalston", 2), ("Bow", -1), ("Clapton", -1)]


async def test_form_lists_last_five_outcomes_in_kickoff_order(league):
    for day, away_goals in [(6, 2), (1, 2), (2, 0), (3, 0), (4, 1), (5, 0)]:
        await league.create_result("Bow", 1, away_goals, "Clapton", starts_at=f"2027-02-0{day}T10:30:00Z")

    assert (await league.list_standings("form"))[0] == ("Bow", ["win", "win", "draw", "win", "loss"])


async def test_deduction_lowers_points_and_is_explained(admin, league):
    await league.create_result("Bow", 1, 0, "Clapton")

    adjustment = get_json(await adjust_points(league, "Bow", -4))

    assert await league.list_standings("points") == [("Dalston", 0), ("Clapton", 0), ("Bow", -1)]
    assert get_json(await admin.get(f"{league.path}/standings"))["adjustments"] == [adjustment]


async def test_adjustments_that_sum_to_zero_are_listed(admin, league):
    get_json(await adjust_points(league, "Bow", -4))
    get_json(await adjust_points(league, "Bow", 4))

    adjustments = get_json(await admin.get(f"{league.path}/standings"))["adjustments"]

    assert sorted(adjustment["points"] for adjustment in adjustments) == [-4, 4]


async def test_deleting_adjustment_restores_points(admin, league):
    adjustment = get_json(await adjust_points(league, "Bow", -4))

    await admin.delete(f"{league.path}/points-adjustments/{adjustment['id']}")

    assert (await league.list_standings("points"))[0] == ("Bow", 0)


async def test_zero_adjustment_is_invalid(league):
    assert list((await adjust_points(league, "Bow", 0)).json()["fields"]) == ["points"]


async def test_replay_reports_only_the_cell_that_differs(admin):
    results = [{"date": "2026-08-01", "home_team": "Bow", "away_team": "Wick", "home_goals": "2", "away_goals": "1"}]
    lines = ["1,Bow,1,1,0,0,2,1,1,-1,2", "2,Wick,1,0,0,1,1,2,-1,0,9"]
    table = [dict(zip(FIELD_BY_COLUMN, line.split(","), strict=True)) for line in lines]

    actual_table = await replay_season(admin, results=results, table=table)

    assert list_differences(actual_table, table) == ["row 2, points: expected 9, got 0"]
