from uuid import UUID

from cornerflag.models.notification import NotificationKind
from cornerflag.notifications.service import create_notifications
from tests.assertions import get_items, get_json
from tests.fakes.clock import START_TIME


async def notify_user(runtime, user, title):
    async with runtime.database.begin() as tx:
        await create_notifications(
            tx, user_ids=[UUID(user.id)], kind=NotificationKind.TEAM, title=title, body="Body", link="teams"
        )


async def set_team_preference(user, *, is_enabled):
    get_json(await user.put("/me/notification-preferences/team", json={"isEnabled": is_enabled}))


async def list_titles(user):
    return [item["title"] for item in get_items(await user.get("/me/notifications"))]


async def test_list_returns_own_notifications_newest_first(runtime, create_user, clock):
    user = await create_user()
    await notify_user(runtime, user, "First")
    await notify_user(runtime, await create_user(), "Another user's")
    clock.advance(minutes=1)
    await notify_user(runtime, user, "Second")

    assert await list_titles(user) == ["Second", "First"]


async def test_mark_read_keeps_newer_notification_unread(runtime, create_user, clock):
    user = await create_user()
    await notify_user(runtime, user, "First")
    clock.advance(minutes=1)
    await notify_user(runtime, user, "Second")

    await user.post("/me/notifications/read", json={"createdUntil": START_TIME})

    assert get_json(await user.get("/me/home"))["unreadNotificationCount"] == 1


async def test_disabled_kind_is_listed_but_not_pushed(runtime, create_user, run_jobs, push_gateway):
    user = await create_user()
    await set_team_preference(user, is_enabled=False)
    await notify_user(runtime, user, "Invite")

    await run_jobs()

    assert (await list_titles(user), push_gateway.list_payloads(user.id)) == (["Invite"], [])


async def test_preferences_list_disabled_kind_once(create_user):
    user = await create_user()

    await set_team_preference(user, is_enabled=False)
    await set_team_preference(user, is_enabled=False)

    assert get_json(await user.get("/me/notification-preferences")) == {"disabledKinds": ["team"]}


async def test_reenabled_kind_is_pushed(runtime, create_user, run_jobs, push_gateway):
    user = await create_user()
    await set_team_preference(user, is_enabled=False)
    await set_team_preference(user, is_enabled=True)
    await notify_user(runtime, user, "Invite")

    await run_jobs()

    assert [payload["title"] for payload in push_gateway.list_payloads(user.id)] == ["Invite"]
