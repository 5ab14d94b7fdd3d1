from tests.factories.events import cancel_event, create_event, list_notifications, update_event


async def list_change_titles(user):
    titles = [item["title"] for item in await list_notifications(user, "schedule")]
    return [title for title in titles if not title.startswith("New:")]


async def test_move_mail_names_both_times(manager, player, event, run_jobs, mail_gateway):
    await update_event(manager, event, startsAt="2027-03-07T14:00:00Z")

    await run_jobs()

    [mail] = mail_gateway.list_mails(player.email)
    assert "Now Sun 7 Mar, 14:00 at Victoria Park. It was Sun 7 Mar, 10:30." in mail.body


async def test_series_move_sends_one_notification_and_one_mail(manager, player, team, run_jobs, mail_gateway):
    event = await create_event(manager, team, weekCount=10)

    await update_event(manager, event, startsAt="2027-03-07T14:00:00Z", scope="thisAndLater")
    await run_jobs()

    assert await list_change_titles(player) == ["Moved: Friendly · Marsh Athletic, and 9 more"]
    assert len(mail_gateway.list_mails(player.email)) == 1


async def test_note_edit_notifies_without_mail(manager, player, event, run_jobs, mail_gateway):
    await update_event(manager, event, note="Red kit")
    await run_jobs()

    assert await list_change_titles(player) == ["Updated: Friendly · Marsh Athletic"]
    assert mail_gateway.list_mails(player.email) == []


async def test_unchanged_update_sends_no_notification(manager, player, event):
    await update_event(manager, event, title=event["title"], startsAt=event["startsAt"])

    assert await list_change_titles(player) == []


async def test_repeated_cancellation_notifies_once(manager, player, event):
    await cancel_event(manager, event)
    await cancel_event(manager, event)

    assert await list_change_titles(player) == ["Cancelled: Friendly · Marsh Athletic"]


async def test_mail_is_sent_after_smtp_recovers(manager, player, event, clock, run_jobs, mail_gateway):
    mail_gateway.is_available = False
    await cancel_event(manager, event)
    await run_jobs()

    mail_gateway.is_available = True
    clock.advance(minutes=1)
    await run_jobs()
    await run_jobs()

    assert [mail.subject for mail in mail_gateway.list_mails(player.email)] == ["Cancelled: Friendly · Marsh Athletic"]
