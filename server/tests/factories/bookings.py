from tests.assertions import get_json
from tests.factories.venues import list_slots
from tests.fakes.payment import APPROVED_CARD

# The Friday after the fake clock's start time.
SLOT_START = "2027-03-05T19:00:00Z"


async def request_hold(user, pitch, starts_at=SLOT_START, **fields):
    return await user.post("/bookings", json={"pitchId": pitch["id"], "startsAt": starts_at, **fields})


async def create_hold(user, pitch, starts_at=SLOT_START, **fields):
    return get_json(await request_hold(user, pitch, starts_at, **fields))


async def authorize_payment(user, booking, payment_gateway, card_number=APPROVED_CARD):
    session = get_json(await user.post(f"/bookings/{booking['id']}/payment"))
    payment_gateway.authorize_card(session["clientSecret"], card_number)


async def confirm_payment(user, booking):
    return await user.post(f"/bookings/{booking['id']}/confirm")


async def create_paid_booking(user, pitch, payment_gateway, starts_at=SLOT_START, **fields):
    booking = await create_hold(user, pitch, starts_at, **fields)
    await authorize_payment(user, booking, payment_gateway)
    return get_json(await confirm_payment(user, booking))


async def cancel_booking(user, booking):
    return await user.post(f"/bookings/{booking['id']}/cancel")


async def get_booking_status(user, booking):
    return get_json(await user.get(f"/bookings/{booking['id']}"))["status"]


async def get_slot_status(user, pitch, starts_at=SLOT_START):
    slots = await list_slots(user, pitch, starts_at[:10])
    return next(slot["status"] for slot in slots if slot["startsAt"] == starts_at)


async def request_manual_booking(operator, pitch, **overrides):
    body = {"kind": "phone", "date": "2027-03-05", "startTime": "19:00", "endTime": "20:00", **overrides}
    return await operator.post(f"/pitches/{pitch['id']}/manual-bookings", json=body)
