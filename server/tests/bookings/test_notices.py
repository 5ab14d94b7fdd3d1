from tests.assertions import get_items, get_json
from tests.factories.bookings import (
    authorize_payment,
    cancel_booking,
    confirm_payment,
    create_hold,
    create_paid_booking,
)
from tests.factories.teams import create_team


async def list_notification_titles(user):
    return [notification["title"] for notification in get_items(await user.get("/me/notifications"))]


async def list_event_start_times(user, team):
    events = get_items(await user.get(f"/teams/{team['id']}/events"))
    return [event["startsAt"] for event in events]


async def test_repeated_confirmation_sends_one_receipt(player, paid_booking, run_jobs, mail_gateway):
    await confirm_payment(player, paid_booking)

    await run_jobs()

    (receipt,) = mail_gateway.list_mails(player.email)
    assert "Total paid: £54.00" in receipt.body


async def test_operator_is_notified_of_a_booking(operator, paid_booking, run_jobs):
    await run_jobs()

    assert await list_notification_titles(operator) == ["New booking"]


async def test_player_is_notified_of_an_operators_cancellation(operator, player, paid_booking, run_jobs):
    await cancel_booking(operator, paid_booking)

    await run_jobs()

    assert await list_notification_titles(player) == ["The venue cancelled your booking"]


async def test_team_chosen_at_checkout_gets_the_booking_in_its_schedule(player, pitch, payment_gateway):
    team = await create_team(player)
    hold = await create_hold(player, pitch)
    get_json(await player.put(f"/bookings/{hold['id']}/team", json={"teamId": team["id"]}))
    await authorize_payment(player, hold, payment_gateway)

    await confirm_payment(player, hold)

    assert await list_event_start_times(player, team) == ["2027-03-05T19:00:00Z"]


async def test_cancelled_booking_leaves_the_teams_schedule(player, pitch, payment_gateway):
    team = await create_team(player)
    booking = await create_paid_booking(player, pitch, payment_gateway, teamId=team["id"])

    await cancel_booking(player, booking)

    assert await list_event_start_times(player, team) == []
