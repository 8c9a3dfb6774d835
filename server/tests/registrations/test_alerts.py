import asyncio

import pytest

from centroid.registrations.alerts import send_availability_alerts
from tests.events.helpers import get_date, get_event, list_notifications
from tests.registrations.helpers import cancel_registration, list_guests, register_for_event

NOTIFICATION = (
    "capacity_available",
    "A spot opened: Demo night",
    "It isn't held for you, so register soon if you'd like it.",
)


@pytest.fixture
async def event(factory, client):
    """A full event with an alert of `member`."""
    event = await factory.create_event(title="Demo night", capacity=0, spots_left=0)
    (await client.put(f"/events/{event.id}/availability-alert")).raise_for_status()
    return event


async def test_alert_is_shown_only_to_its_member(client, organizer_client, event):
    assert (await get_event(client, event))["hasAvailabilityAlert"] is True
    assert (await get_event(organizer_client, event))["hasAvailabilityAlert"] is False


async def test_repeated_subscription_succeeds(client, event):
    assert (await client.put(f"/events/{event.id}/availability-alert")).status_code == 204


async def test_stale_estimate_of_capacity_sends_nothing(factory, context, member, event):
    await factory.update_row(event, spots_left=3)

    await send_availability_alerts(context)

    assert await list_notifications(factory, member) == []


@pytest.mark.parametrize("capacity", [1, None])
async def test_new_capacity_sends_one_notification(
    factory, context, member, event, pretix, capacity
):
    get_date(pretix, event).capacity = capacity

    await asyncio.gather(*(send_availability_alerts(context) for _ in range(2)))
    await send_availability_alerts(context)

    assert await list_notifications(factory, member) == [NOTIFICATION]


async def test_alert_shows_the_capacity_and_books_nothing(context, client, event, pretix):
    get_date(pretix, event).capacity = 2

    await send_availability_alerts(context)

    detail = await get_event(client, event)
    assert (detail["spotsLeft"], detail["hasAvailabilityAlert"]) == (2, False)
    assert list_guests(pretix, event) == []


async def test_withdrawn_alert_sends_nothing(factory, context, client, member, event, pretix):
    await client.delete(f"/events/{event.id}/availability-alert")
    get_date(pretix, event).capacity = 1

    await send_availability_alerts(context)

    assert await list_notifications(factory, member) == []


async def test_registering_withdraws_the_alert(factory, context, client, member, event, pretix):
    get_date(pretix, event).capacity = 1
    await register_for_event(client, event)
    await cancel_registration(client, event)

    await send_availability_alerts(context)

    assert await list_notifications(factory, member) == []


async def test_cancelled_event_sends_nothing(factory, context, member, event, pretix):
    await factory.update_row(event, is_cancelled=True)
    get_date(pretix, event).capacity = 1

    await send_availability_alerts(context)

    assert await list_notifications(factory, member) == []


async def test_private_event_sends_nothing(factory, context, member, event, pretix):
    await factory.update_row(event, is_public=False)
    get_date(pretix, event).capacity = 1

    await send_availability_alerts(context)

    assert await list_notifications(factory, member) == []


async def test_alert_for_an_ended_event_is_refused(clock, client, event):
    clock.advance(days=8)

    assert (await client.put(f"/events/{event.id}/availability-alert")).status_code == 410
