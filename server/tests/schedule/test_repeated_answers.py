import pytest

from tests.assertions import get_error, get_json
from tests.factories.events import SUNDAY_KICKOFF, set_availability


@pytest.fixture
async def started_event(player, event, clock):
    """An event to which the player answered Yes before it started."""
    get_json(await set_availability(player, event, "yes"))
    clock.set_time(SUNDAY_KICKOFF)
    return event


async def test_repeated_answer_succeeds_after_the_start(player, started_event):
    assert get_json(await set_availability(player, started_event, "yes"))["myAnswer"] == "yes"


async def test_changed_answer_returns_409_after_the_start(player, started_event):
    assert get_error(await set_availability(player, started_event, "no")) == (409, "availability_locked")
