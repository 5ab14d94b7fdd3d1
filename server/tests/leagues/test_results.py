import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.leagues import FUTURE_KICKOFF, create_league
from tests.factories.teams import join_team


async def get_fixture(user, fixture):
    return get_json(await user.get(f"/fixtures/{fixture['id']}"))


async def list_scorers(user, fixture):
    return [(scorer["name"], scorer["goals"]) for scorer in (await get_fixture(user, fixture))["scorers"]]


async def post_draws(league, fixtures):
    results = [{"fixtureId": fixture["id"], "homeGoals": 1, "awayGoals": 1} for fixture in fixtures]
    return await league.admin.post(f"{league.path}/results", json={"results": results})


def build_scorer(league, team_name, **fields):
    return {"teamId": league.team_ids[team_name], **fields}


async def test_result_before_kickoff_is_refused(league):
    fixture = await league.create_fixture("Bow", "Clapton", "2027-03-01T12:00:01Z")

    assert get_error(await league.put_result(fixture, 1, 0)) == (409, "fixture_not_started")


async def test_result_of_cancelled_fixture_is_refused(admin, league):
    fixture = await league.create_fixture("Bow", "Clapton")
    await admin.post(f"/fixtures/{fixture['id']}/cancel")

    assert get_error(await league.put_result(fixture, 1, 0)) == (409, "fixture_cancelled")


@pytest.mark.parametrize(("goals", "expected_status"), [(-1, 422), (0, 200), (99, 200), (100, 422), (1.5, 422)])
async def test_goals_are_integers_from_0_to_99(league, goals, expected_status):
    fixture = await league.create_fixture("Bow", "Clapton")

    assert (await league.put_result(fixture, goals, 0)).status_code == expected_status


async def test_clearing_result_removes_score_and_scorers(admin, league):
    fixture = await league.create_result("Bow", 1, 0, "Clapton", scorers=[build_scorer(league, "Bow", name="Hale")])

    await admin.delete(f"/fixtures/{fixture['id']}/result")

    detail = await get_fixture(admin, fixture)
    assert (detail["status"], detail["homeGoals"]) == ("scheduled", None)
    assert get_items(await admin.get(f"{league.path}/top-scorers")) == []


async def test_batch_saves_every_result(league):
    fixtures = [await league.create_fixture("Bow", "Clapton"), await league.create_fixture("Dalston", "Bow")]

    await post_draws(league, fixtures)

    assert await league.list_fixture_values("status") == ["played", "played"]


async def test_batch_with_one_refused_result_saves_nothing(league):
    fixtures = [
        await league.create_fixture("Bow", "Clapton"),
        await league.create_fixture("Dalston", "Bow", FUTURE_KICKOFF),
    ]

    assert get_error(await post_draws(league, fixtures)) == (409, "fixture_not_started")
    assert await league.list_fixture_values("status") == ["scheduled", "scheduled"]


async def test_batch_refuses_fixture_of_another_league(league, manager):
    other_league = await create_league(manager, ["Wick", "Poplar"])
    fixture = await other_league.create_fixture("Wick", "Poplar")

    assert get_error(await post_draws(league, [fixture])) == (422, "invalid_input")


async def test_scorer_is_a_member_or_a_typed_name(admin, league, team, manager):
    await league.add_registered_team(team, manager)
    member = build_scorer(league, "Marsh", userId=manager.id)

    fixture = await league.create_result(
        "Marsh", 3, 1, "Bow", scorers=[member, member, build_scorer(league, "Bow", name=" Ana  Hale ")]
    )

    assert await list_scorers(admin, fixture) == [("Priya Shah", 2), ("Ana Hale", 1)]


async def test_scorers_cannot_exceed_the_score(league):
    fixture = await league.create_fixture("Bow", "Clapton")

    response = await league.put_result(fixture, 1, 2, [build_scorer(league, "Bow", name="Hale", goals=2)])

    assert list(response.json()["fields"]) == ["scorers"]


async def test_non_member_cannot_be_a_scorer(league, manager):
    fixture = await league.create_fixture("Bow", "Clapton")

    response = await league.put_result(fixture, 1, 0, [build_scorer(league, "Bow", userId=manager.id)])

    assert list(response.json()["fields"]) == ["scorers"]


async def test_private_scorer_is_named_only_to_teammates(admin, league, team, manager, create_user):
    player = await create_user("Leah Novak", visibility="friends")
    await join_team(player, team)
    await league.add_registered_team(team, manager)

    fixture = await league.create_result(
        "Marsh", 1, 0, "Bow", scorers=[build_scorer(league, "Marsh", userId=player.id)]
    )

    assert await list_scorers(admin, fixture) == [("Private player", 1)]
    assert await list_scorers(manager, fixture) == [("Leah Novak", 1)]


async def test_scorer_candidates_omit_private_players(admin, league, team, manager, create_user):
    await join_team(await create_user("Leah Novak", visibility="friends"), team)
    await league.add_registered_team(team, manager)

    players = get_items(await admin.get(f"{league.path}/teams/{team['id']}/players"))

    assert [player["displayName"] for player in players] == ["Priya Shah"]


async def test_top_scorers_merge_spellings_and_share_ranks(admin, league):
    for name in ("Núñez", "Núñez", "nunez"):
        await league.create_result("Bow", 1, 0, "Clapton", scorers=[build_scorer(league, "Bow", name=name)])
    scorers = [build_scorer(league, "Clapton", name="Hale", goals=3), build_scorer(league, "Dalston", name="Berg")]
    await league.create_result("Clapton", 3, 1, "Dalston", scorers=scorers)

    top_scorers = get_items(await admin.get(f"{league.path}/top-scorers"))

    expected = [(1, "Hale", 3), (1, "Núñez", 3), (3, "Berg", 1)]
    assert [(scorer["rank"], scorer["name"], scorer["goals"]) for scorer in top_scorers] == expected


async def test_walkover_is_a_marked_3_0_without_scorers(admin, league):
    fixture = await league.create_result("Bow", 1, 0, "Clapton", scorers=[build_scorer(league, "Bow", name="Hale")])

    await admin.post(f"/fixtures/{fixture['id']}/walkover", json={"winnerTeamId": league.team_ids["Clapton"]})

    detail = await get_fixture(admin, fixture)
    assert (detail["homeGoals"], detail["awayGoals"], detail["isWalkover"], detail["scorers"]) == (0, 3, True, [])


async def test_walkover_winner_must_play_in_the_fixture(admin, league):
    fixture = await league.create_fixture("Bow", "Clapton")

    response = await admin.post(
        f"/fixtures/{fixture['id']}/walkover", json={"winnerTeamId": league.team_ids["Dalston"]}
    )

    assert list(response.json()["fields"]) == ["winnerTeamId"]


async def test_fixture_detail_lists_earlier_form_and_meetings(admin, league):
    meeting = await league.create_result("Clapton", 2, 0, "Bow", starts_at="2027-02-07T10:30:00Z")
    other_result = await league.create_result("Bow", 1, 0, "Dalston", starts_at="2027-02-14T10:30:00Z")
    fixture = await league.create_fixture("Bow", "Clapton", "2027-02-21T10:30:00Z")
    await league.create_result("Dalston", 0, 0, "Clapton", starts_at="2027-02-28T10:30:00Z")

    detail = await get_fixture(admin, fixture)

    assert detail["homeForm"] == [other_result, meeting]
    assert detail["awayForm"] == detail["previousMeetings"] == [meeting]


async def test_result_sends_change_event_to_league_subscribers(league, manager, connect_socket):
    fixture = await league.create_fixture("Bow", "Clapton")
    subscriber = await connect_socket(manager.token)
    await subscriber.call("topics:set", {"topics": [{"kind": "league", "id": league.id}]})

    await league.put_result(fixture, 1, 0)

    assert await subscriber.receive_event("change") == {"resources": ["leagues", "fixtures"]}
