import asyncio
from datetime import timedelta

import pytest

from centroid.events.sync import sync_events
from centroid.models.registrations import RegistrationState
from tests.events.helpers import get_date, list_notifications

MOVED_NOTICE = (
    "event_changed",
    "New time: Demo night",
    "Fri 19 Mar at 12:00, until 15:00. Venue: Foundry Hall, 1 Sample Street.",
)
CANCELLED_NOTICE = (
    "event_cancelled",
    "Cancelled: Demo night",
    "The event on Wed 17 Mar at 12:00 won't take place.",
)


@pytest.fixture
async def event(factory, member):
    event = await factory.create_event(title="Demo night")
    await factory.create_registration(member, event)
    return event


@pytest.fixture
def date(pretix, event):
    return get_date(pretix, event)


def move_date(date, days):
    date.starts_at += timedelta(days=days)
    date.ends_at += timedelta(days=days)


async def test_change_of_time_is_announced_once(factory, context, member, date):
    move_date(date, 2)

    await sync_events(context)
    await sync_events(context)

    assert await list_notifications(factory, member) == [MOVED_NOTICE]


async def test_concurrent_syncs_announce_a_change_once(factory, context, member, date):
    move_date(date, 2)

    await asyncio.gather(*(sync_events(context) for _ in range(4)))

    assert await list_notifications(factory, member) == [MOVED_NOTICE]


async def test_each_of_repeated_moves_is_announced(factory, context, member, date):
    for days in (2, -2, 2):
        move_date(date, days)
        await sync_events(context)

    assert len(await list_notifications(factory, member)) == 3


async def test_change_of_venue_names_the_new_venue(factory, context, member, date):
    date.location = "Canal Yard"

    await sync_events(context)

    body = "Wed 17 Mar at 12:00, until 15:00. Venue: Canal Yard."
    expected = [("event_changed", "New venue: Demo night", body)]
    assert await list_notifications(factory, member) == expected


async def test_change_of_text_is_not_announced(factory, context, member, date):
    date.title = "Renamed"
    date.description = "Bring a laptop."

    await sync_events(context)

    assert await list_notifications(factory, member) == []


async def test_change_to_a_finished_event_is_not_announced(factory, context, clock, member, date):
    clock.advance(days=8)
    date.location = "Canal Yard"

    await sync_events(context)

    assert await list_notifications(factory, member) == []


async def test_cancellation_ignores_the_notification_toggles(factory, context, member, date):
    await factory.update_row(member, reminders_enabled=False, news_enabled=False)
    date.is_active = False

    await sync_events(context)

    assert await list_notifications(factory, member) == [CANCELLED_NOTICE]


async def test_change_to_a_cancelled_event_is_not_announced(factory, context, member, date):
    date.is_active = False
    await sync_events(context)
    move_date(date, 2)

    await sync_events(context)

    assert await list_notifications(factory, member) == [CANCELLED_NOTICE]


async def test_restored_event_is_announced(factory, context, clock, member, date):
    date.is_active = False
    await sync_events(context)
    clock.advance(minutes=1)
    date.is_active = True

    await sync_events(context)

    titles = [title for _, title, _ in await list_notifications(factory, member)]
    assert titles == ["Cancelled: Demo night", "Back on: Demo night"]


async def test_member_who_cancelled_is_not_notified(factory, context, event, date):
    former_attendee = await factory.create_member()
    await factory.create_registration(former_attendee, event, state=RegistrationState.CANCELLED)
    move_date(date, 2)

    await sync_events(context)

    assert await list_notifications(factory, former_attendee) == []
