import asyncio

from tests.factories.events import (
    cancel_event,
    create_event,
    list_reminder_times,
    list_reminders,
    set_availability,
    update_event,
)
from tests.factories.teams import create_team, join_team
from tests.factories.users import MONTEVIDEO_ID


async def test_event_has_reminders_24_and_2_hours_before(player, event):
    assert await list_reminder_times(player) == ["2027-03-06T10:30:00Z", "2027-03-07T08:30:00Z"]


async def test_move_leaves_only_the_new_reminders(manager, player, event):
    await update_event(manager, event, startsAt="2027-03-07T14:00:00Z")

    assert await list_reminder_times(player) == ["2027-03-06T14:00:00Z", "2027-03-07T12:00:00Z"]


async def test_past_send_time_is_skipped(manager, player, team):
    await create_event(manager, team, "2027-03-01T19:00:00Z")

    assert await list_reminder_times(player) == ["2027-03-01T17:00:00Z"]


async def test_reminder_keeps_its_id_while_its_time_is_unchanged(manager, player, event):
    expected_ids = [reminder["id"] for reminder in await list_reminders(player)]

    await update_event(manager, event, title="Cup final")
    await set_availability(player, event, "no")
    await set_availability(player, event, "yes")

    assert [reminder["id"] for reminder in await list_reminders(player)] == expected_ids


async def test_no_answer_removes_only_own_reminders(manager, player, event):
    await set_availability(player, event, "no")

    assert (len(await list_reminders(player)), len(await list_reminders(manager))) == (0, 2)


async def test_cancellation_removes_reminders(manager, player, event):
    await cancel_event(manager, event)

    assert await list_reminders(player) == []


async def test_member_removal_removes_reminders(manager, player, team, event):
    await manager.delete(f"/teams/{team['id']}/members/{player.id}")

    assert await list_reminders(player) == []


async def test_members_who_join_during_a_move_get_the_new_reminders(create_user, manager, team, event):
    users = [await create_user() for _ in range(6)]

    await asyncio.gather(
        update_event(manager, event, startsAt="2027-03-07T14:00:00Z"), *(join_team(user, team) for user in users)
    )

    assert [await list_reminder_times(user) for user in users] == [["2027-03-06T14:00:00Z", "2027-03-07T12:00:00Z"]] * 6


async def test_text_has_local_time_and_location_and_asks_for_an_answer(manager):
    team = await create_team(manager, cityId=MONTEVIDEO_ID)
    event = await create_event(manager, team, location="Parque Rodó", meetMinutesBefore=30)

    reminder = (await list_reminders(manager))[0]

    assert (reminder["title"], reminder["body"], reminder["answerEventId"]) == (
        "Friendly · Marsh Athletic",
        "Sun 7 Mar, 07:30 at Parque Rodó. Meet at 07:00. Can you make it?",
        event["id"],
    )


async def test_text_stops_asking_after_an_answer(player, event):
    await set_availability(player, event, "yes")

    reminder = (await list_reminders(player))[0]

    assert (reminder["body"], reminder["answerEventId"]) == ("Sun 7 Mar, 10:30 at Victoria Park.", None)


async def test_list_is_empty_while_reminders_are_disabled(player, event):
    await player.put("/me/notification-preferences/reminder", json={"isEnabled": False})

    assert await list_reminders(player) == []
