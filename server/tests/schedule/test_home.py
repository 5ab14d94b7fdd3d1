from tests.assertions import get_json
from tests.factories.events import cancel_event, create_event


async def get_home(user):
    return get_json(await user.get("/me/home"))


async def test_home_is_empty_for_new_user(create_user):
    home = await get_home(await create_user())

    assert (home["hasTeam"], home["schedule"]) == (False, {"featured": None, "upcoming": []})


async def test_home_features_next_game_over_earlier_training(manager, player, team, event):
    training = await create_event(manager, team, "2027-03-02T19:00:00Z", type="training")

    schedule = (await get_home(player))["schedule"]

    assert [item["id"] for item in (schedule["featured"], *schedule["upcoming"])] == [event["id"], training["id"]]


async def test_home_lists_but_does_not_feature_cancelled_game(manager, player, event):
    await cancel_event(manager, event)

    schedule = (await get_home(player))["schedule"]

    assert (schedule["featured"], schedule["upcoming"][0]["event"]["status"]) == (None, "cancelled")


async def test_home_shows_unsent_reminders(player, event, clock, run_jobs):
    clock.set_time("2027-03-06T12:00:00Z")
    await run_jobs()

    assert (await get_home(player))["schedule"]["featured"]["event"]["reminderLeadHours"] == [2]
