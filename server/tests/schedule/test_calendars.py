from tests.factories.events import cancel_event, create_event, get_feed_url, list_feed_entries, update_event


async def test_moved_event_keeps_uid_and_increments_sequence(client, manager, player, event):
    await update_event(manager, event, startsAt="2027-03-07T14:00:00Z")

    [entry] = await list_feed_entries(client, player)

    assert (entry.uid, entry.sequence, entry.start.isoformat()) == (
        f"{event['id']}@cornerflag",
        1,
        "2027-03-07T14:00:00+00:00",
    )


async def test_cancelled_event_stays_in_feed_as_cancelled(client, manager, player, event):
    await cancel_event(manager, event)

    [entry] = await list_feed_entries(client, player)

    assert (entry["STATUS"], entry["SUMMARY"]) == ("CANCELLED", "Cancelled: Friendly · Marsh Athletic")


async def test_note_with_icalendar_syntax_stays_text(client, manager, team):
    note = "Bibs; cones, balls\nEND:VEVENT\nBEGIN:VEVENT"
    await create_event(manager, team, note=note)

    entries = await list_feed_entries(client, manager)

    assert [entry["DESCRIPTION"] for entry in entries] == [note]


async def test_feed_omits_other_teams_events(client, create_user, event):
    assert await list_feed_entries(client, await create_user()) == []


async def test_feed_url_is_stable(player):
    assert await get_feed_url(player) == await get_feed_url(player)


async def test_reset_revokes_previous_url(client, player):
    previous_url = await get_feed_url(player)

    await player.delete("/me/calendar-subscription")

    responses = [await client.get(url) for url in (previous_url, await get_feed_url(player))]
    assert [response.status_code for response in responses] == [404, 200]
