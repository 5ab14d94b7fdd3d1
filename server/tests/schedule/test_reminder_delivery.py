import asyncio

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError

from cornerflag.notifications.push_delivery import push_notification_batch
from cornerflag.reminders.delivery import send_reminder_batch
from cornerflag.reminders.jobs import send_due_reminders
from tests.factories.events import SUNDAY_KICKOFF, list_notifications, list_reminders, set_availability

FIRST_SEND_TIME = "2027-03-06T10:30:00Z"
SECOND_SEND_TIME = "2027-03-07T08:30:00Z"


def list_pushed_ids(push_gateway, user):
    return [payload["id"] for payload in push_gateway.list_payloads(user.id) if payload["kind"] == "reminder"]


async def run_batch_and_disconnect(runtime, run_batch):
    """End the connection between a batch and its commit, which is what PostgreSQL sees when a process is killed."""
    async with runtime.database.begin() as tx:
        await run_batch(tx)
        await tx.session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))


@pytest.fixture
async def reminder_ids(player, event):
    return [reminder["id"] for reminder in await list_reminders(player)]


async def test_each_reminder_is_pushed_once_under_its_id(player, reminder_ids, clock, run_jobs, push_gateway):
    for current_time in (FIRST_SEND_TIME, FIRST_SEND_TIME, SECOND_SEND_TIME, SECOND_SEND_TIME):
        clock.set_time(current_time)
        await run_jobs()

    assert list_pushed_ids(push_gateway, player) == reminder_ids


async def test_sent_reminder_stays_listed_after_an_answer(player, event, clock, run_jobs):
    clock.set_time("2027-03-06T11:00:00Z")
    await run_jobs()

    await set_availability(player, event, "yes")

    assert [reminder["sent"] for reminder in await list_reminders(player)] == [True, False]


async def test_only_latest_due_reminder_is_sent_after_an_outage(player, reminder_ids, clock, run_jobs, push_gateway):
    clock.set_time("2027-03-07T09:00:00Z")

    await run_jobs()

    assert list_pushed_ids(push_gateway, player) == reminder_ids[1:]


async def test_no_reminder_is_sent_after_the_start(player, event, clock, run_jobs):
    clock.set_time(SUNDAY_KICKOFF)

    await run_jobs()

    assert await list_notifications(player, "reminder") == []


async def test_four_concurrent_workers_send_one_notification(player, reminder_ids, clock, run_jobs, push_gateway):
    clock.set_time(FIRST_SEND_TIME)

    await asyncio.gather(*(run_jobs() for _ in range(4)))

    assert list_pushed_ids(push_gateway, player) == reminder_ids[:1]


async def test_interrupted_reminder_batch_is_repeated(runtime, player, reminder_ids, clock, run_jobs, push_gateway):
    clock.set_time(FIRST_SEND_TIME)
    with pytest.raises(DBAPIError):
        await run_batch_and_disconnect(runtime, send_reminder_batch)

    await run_jobs()

    assert list_pushed_ids(push_gateway, player) == reminder_ids[:1]


async def test_interrupted_push_batch_is_repeated_under_the_same_id(
    runtime, player, reminder_ids, clock, run_jobs, push_gateway
):
    clock.set_time(FIRST_SEND_TIME)
    await send_due_reminders(runtime)
    with pytest.raises(DBAPIError):
        await run_batch_and_disconnect(runtime, lambda tx: push_notification_batch(tx, push_gateway))

    await run_jobs()

    assert list_pushed_ids(push_gateway, player) == [reminder_ids[0], reminder_ids[0]]


async def test_reminder_arrives_over_the_socket(manager, event, clock, run_jobs, connect_socket):
    await set_availability(manager, event, "yes")
    await run_jobs()
    socket_client = await connect_socket(manager.token)
    clock.set_time(FIRST_SEND_TIME)

    await run_jobs()

    payload = await socket_client.receive_event("notification")
    assert (payload["kind"], payload["link"]) == ("reminder", f"events/{event['id']}")
