from dataclasses import replace
from datetime import timedelta

import pytest

from centroid.events.sync import sync_events
from centroid.gateways.booking_platform import BookingPlatformError
from tests.events.helpers import get_date, get_event, list_events, list_titles
from tests.factories import START_TIME
from tests.gateways.pretix.helpers import (
    create_intercepted_platform,
    create_page_response,
    fail_second_page,
)

TOMORROW = START_TIME + timedelta(days=1)


async def test_new_date_becomes_an_event(context, client, pretix):
    pretix.time_zone = "Asia/Tokyo"
    pretix.add_date(
        title="Demo night",
        starts_at=TOMORROW,
        capacity=30,
        type="Social",
        location="Canal Yard\n2 Lock Lane",
    )

    await sync_events(context)

    [event] = await list_events(client)
    expected = {
        "title": "Demo night",
        "type": "social",
        "endsAt": "2027-03-11T15:00:00Z",
        "timeZone": "Asia/Tokyo",
        "venueName": "Canal Yard",
        "venueAddress": "2 Lock Lane",
        "spotsLeft": 30,
    }
    assert {name: event[name] for name in expected} == expected


async def test_untidy_event_is_imported(context, client, pretix):
    title = "🎉 Launch\nparty\nand\nmore"
    speakers = "; ".join(f"Speaker {index}" for index in range(9))
    pretix.add_date(title=title, starts_at=TOMORROW, location="The pub", speakers=speakers)

    await sync_events(context)

    [summary] = await list_events(client)
    event = (await client.get(f"/events/{summary['id']}")).json()
    assert (event["title"], event["venueAddress"], len(event["speakers"])) == (title, "", 9)


async def test_unknown_time_zone_defaults_to_the_community_zone(context, client, pretix):
    pretix.time_zone = "Mars/Olympus"
    pretix.add_date(title="Demo night", starts_at=TOMORROW)

    await sync_events(context)

    [event] = await list_events(client)
    assert event["timeZone"] == context.settings.community_time_zone.key


async def test_changed_date_updates_its_event(factory, context, client, pretix):
    event = await factory.create_event()
    get_date(pretix, event).title = "Renamed"

    await sync_events(context)

    assert await list_titles(client) == ["Renamed"]


@pytest.mark.parametrize("flag", ["is_active", "is_public"])
async def test_draft_or_private_date_is_not_imported(context, client, pretix, flag):
    setattr(pretix.add_date(title="Draft", starts_at=TOMORROW), flag, False)

    await sync_events(context)

    assert await list_titles(client) == []


async def test_date_that_stops_being_public_is_hidden(factory, context, client, pretix):
    get_date(pretix, await factory.create_event()).is_public = False

    await sync_events(context)

    assert await list_titles(client) == []


async def test_deleted_date_cancels_its_event(factory, context, client, pretix):
    event = await factory.create_event()
    pretix.dates.clear()

    await sync_events(context)

    assert (await get_event(client, event))["status"] == "cancelled"


async def test_date_that_is_only_missing_from_the_list_is_not_cancelled(
    factory, context, client, pretix_app
):
    event = await factory.create_event()
    platform = create_intercepted_platform(
        pretix_app,
        lambda request: create_page_response() if "ends_after" in request.url.params else None,
    )

    await sync_events(replace(context, booking_platform=platform))

    assert (await get_event(client, event))["status"] == "scheduled"


async def test_deactivating_a_finished_date_does_not_cancel_it(factory, context, client, pretix):
    event = await factory.create_event(starts_in=timedelta(days=-2))
    get_date(pretix, event).is_active = False

    await sync_events(context)

    assert (await get_event(client, event))["status"] == "past"


async def test_malformed_date_is_skipped_and_the_others_are_synced(
    factory, context, client, pretix
):
    get_date(pretix, await factory.create_event(title="Unchanged")).title = ""
    pretix.add_date(title="New", starts_at=TOMORROW)

    await sync_events(context)

    assert await list_titles(client) == ["New", "Unchanged"]


async def test_failure_of_the_second_page_changes_nothing(
    factory, context, client, pretix, pretix_app
):
    get_date(pretix, await factory.create_event(title="Unchanged")).title = "Renamed"
    pretix.add_date(title="New", starts_at=TOMORROW)
    pretix.page_size = 1
    platform = create_intercepted_platform(pretix_app, fail_second_page)

    with pytest.raises(BookingPlatformError, match="HTTP 500"):
        await sync_events(replace(context, booking_platform=platform))

    assert await list_titles(client) == ["Unchanged"]
