import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.leagues import FUTURE_KICKOFF, PAST_KICKOFF
from tests.factories.ratings import AWAY_NAME, HOME_NAME, create_fixture_between, put_activity
from tests.factories.users import build_profile


@pytest.fixture
async def answered_fixture(admin, home_players, away_players, clock):
    """Cal is in both teams. Ana and Dee answered Yes, Ben No, and Cal Yes for both."""
    (ana, ben, cal), dee = home_players, away_players[0]
    fixture = await create_fixture_between(admin, home_players, [dee, cal], FUTURE_KICKOFF)
    for manager, answers in ((ana, {ana: "yes", ben: "no", cal: "yes"}), (dee, {dee: "yes", cal: "yes"})):
        event_id = get_json(await manager.get(fixture.path))["myEventId"]
        for player, answer in answers.items():
            get_json(await player.put(f"/events/{event_id}/availability", json={"answer": answer}))
    clock.advance(days=7)
    return fixture


async def list_rating_links(user):
    return [item["link"] for item in get_items(await user.get("/me/notifications")) if item["kind"] == "rating"]


async def test_first_result_adds_members_who_answered_yes_for_one_side(answered_fixture):
    await answered_fixture.save_result()
    assert await answered_fixture.list_lineup_names() == [["Ana"], ["Dee"]]


async def test_result_notifies_each_player_once(answered_fixture, admin, home_players):
    await answered_fixture.save_result()
    await answered_fixture.save_result(3, 1)
    get_json(await admin.delete(f"{answered_fixture.path}/result"))
    await answered_fixture.save_result()
    assert await list_rating_links(home_players[0]) == [f"fixtures/{answered_fixture.id}/rate"]


async def test_result_after_rating_window_notifies_nobody(answered_fixture, home_players, clock):
    clock.advance(days=14)
    await answered_fixture.save_result()
    assert await list_rating_links(home_players[0]) == []


async def test_corrected_result_does_not_restore_removed_player(answered_fixture, admin, home_players):
    await answered_fixture.save_result()
    get_json(await answered_fixture.remove_appearance(home_players[0], actor=admin))
    await answered_fixture.save_result(3, 1)
    assert await answered_fixture.list_lineup_names() == [[], ["Dee"]]


async def test_fixture_moved_after_a_mistaken_result_takes_its_lineup_from_the_new_answers(
    answered_fixture, admin, home_players, clock
):
    await answered_fixture.save_result()
    get_json(await admin.delete(f"{answered_fixture.path}/result"))
    get_json(await admin.post(f"{answered_fixture.path}/move", json={"startsAt": "2027-03-14T10:30:00Z"}))
    event_id = get_json(await home_players[0].get(answered_fixture.path))["myEventId"]
    get_json(await home_players[0].put(f"/events/{event_id}/availability", json={"answer": "no"}))
    clock.advance(days=7)

    await answered_fixture.save_result()

    assert await answered_fixture.list_lineup_names() == [[], ["Dee"]]


async def test_moving_a_fixture_keeps_players_with_a_rating_or_an_activity(
    played_fixture, admin, home_players, away_players
):
    get_json(await played_fixture.put_rating(*home_players[:2], 7))
    get_json(await put_activity(away_players[0], fixtureId=played_fixture.id))
    get_json(await admin.delete(f"{played_fixture.path}/result"))

    for starts_at in (FUTURE_KICKOFF, PAST_KICKOFF):
        get_json(await admin.post(f"{played_fixture.path}/move", json={"startsAt": starts_at}))

    assert await played_fixture.list_lineup_names() == [["Ana", "Ben"], ["Dee"]]


async def test_player_appears_for_one_side_only(answered_fixture, home_players):
    get_json(await answered_fixture.add_appearance(home_players[2], team_name=AWAY_NAME))
    response = await answered_fixture.add_appearance(home_players[2], team_name=HOME_NAME)
    assert get_error(response) == (409, "duplicate_appearance")


async def test_joining_twice_adds_one_appearance(started_fixture, home_players):
    for _ in range(2):
        get_json(await started_fixture.add_appearance(home_players[1]))
    assert await started_fixture.list_lineup_names() == [["Ben"], []]


async def test_joining_before_kickoff_returns_409(admin, home_players, away_players):
    fixture = await create_fixture_between(admin, home_players, away_players, FUTURE_KICKOFF)
    assert get_error(await fixture.add_appearance(home_players[1])) == (409, "fixture_not_played")


async def test_unrelated_user_cannot_join(started_fixture, create_user):
    assert get_error(await started_fixture.add_appearance(await create_user())) == (403, "not_fixture_member")


async def test_linked_activity_adds_appearance(started_fixture, away_players):
    get_json(await put_activity(away_players[1], fixtureId=started_fixture.id))
    assert await started_fixture.list_lineup_names() == [[], ["Eli"]]


async def test_unrelated_user_cannot_link_activity(played_fixture, create_user):
    response = await put_activity(await create_user(), fixtureId=played_fixture.id)
    assert get_error(response) == (403, "not_fixture_member")


async def test_removed_player_cannot_rejoin(played_fixture, home_players):
    manager, player, _ = home_players
    get_json(await played_fixture.remove_appearance(player, actor=manager))
    assert get_error(await played_fixture.add_appearance(player)) == (403, "appearance_removed")
    assert get_error(await put_activity(player, fixtureId=played_fixture.id)) == (403, "appearance_removed")


async def test_manager_restores_removed_player(played_fixture, home_players):
    manager, player, _ = home_players
    get_json(await played_fixture.remove_appearance(player, actor=manager))
    get_json(await played_fixture.add_appearance(player, actor=manager))
    assert (await played_fixture.list_lineup_names())[0] == ["Ana", "Ben", "Cal"]


async def test_manager_cannot_edit_opposing_lineup(played_fixture, home_players, away_players):
    response = await played_fixture.remove_appearance(away_players[1], actor=home_players[0])
    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("player_index", [1, 2], ids=["rater", "ratee"])
async def test_only_admin_removes_player_with_ratings(played_fixture, admin, home_players, player_index):
    get_json(await played_fixture.put_rating(home_players[1], home_players[2], 7))
    player = home_players[player_index]
    assert get_error(await played_fixture.remove_appearance(player, actor=home_players[0])) == (403, "appearance_rated")
    assert (await played_fixture.remove_appearance(player, actor=admin)).status_code == 204


async def test_candidates_are_members_without_appearance(played_fixture, home_players):
    manager, player, _ = home_players
    get_json(await played_fixture.remove_appearance(player, actor=manager))
    path = f"{played_fixture.path}/lineups/{played_fixture.league.team_ids[HOME_NAME]}/candidates"
    assert [candidate["displayName"] for candidate in get_items(await manager.get(path))] == ["Ben"]


async def test_lineup_hides_private_player_from_unrelated_user(played_fixture, home_players, create_user):
    get_json(await home_players[0].put("/me/profile", json=build_profile(visibility="friends")))
    lineups = (await played_fixture.get_lineups(await create_user()))["lineups"]
    assert [entry["player"] is None for entry in lineups[0]["entries"]] == [False, False, True]
