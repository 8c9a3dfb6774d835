import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from centroid.events.sync import sync_events
from centroid.gateways.booking_platform import BookingPlatformError
from centroid.models.members import MemberStatus
from centroid.models.registrations import BookingCancellation, Registration
from centroid.registrations.mirroring import mirror_bookings
from tests.auth.helpers import sign_in
from tests.events.helpers import list_titles
from tests.gateways.pretix.helpers import create_intercepted_platform, fail_second_page
from tests.registrations.helpers import (
    book_on_site,
    cancel_registration,
    get_attendee_count,
    get_registration_state,
    register_for_event,
)


@pytest.fixture(autouse=True)
async def _initial_import(context, event):
    """Afterwards, `event` learns of bookings only through the change feed."""
    await mirror_bookings(context)


async def test_site_booking_registers_the_member_whatever_the_case(
    context, client, member, event, pretix
):
    book_on_site(pretix, member.email.upper(), event)

    await mirror_bookings(context)

    assert await get_registration_state(client, event) == "registered"
    assert await get_attendee_count(client, event) == 1


async def test_site_cancellation_cancels_the_registration(
    factory, context, client, member, event, pretix
):
    registration = await factory.create_registration(member, event)
    pretix.cancel_order(registration.external_guest_id)

    await mirror_bookings(context)

    assert await get_registration_state(client, event) == "cancelled"
    assert await get_attendee_count(client, event) == 0


async def test_cancelled_position_affects_only_its_event(
    factory, context, client, member, event, pretix
):
    other_event = await factory.create_event(title="Other")
    order = book_on_site(pretix, member.email, event, other_event)
    await mirror_bookings(context)
    pretix.cancel_position(order, order.positions[0])

    await mirror_bookings(context)

    assert await list_titles(client, "registered") == ["Other"]


async def test_guest_without_an_active_account_is_not_stored(factory, context, event, pretix):
    suspended_member = await factory.create_member(status=MemberStatus.SUSPENDED)
    book_on_site(pretix, suspended_member.email, event)
    book_on_site(pretix, "guest@example.com", event)

    await mirror_bookings(context)

    assert await factory.fetch_all(select(Registration)) == []


async def test_cancellation_after_the_event_is_not_mirrored(
    factory, context, client, member, pretix
):
    event = await factory.create_event(starts_in=timedelta(days=-1))
    registration = await factory.create_registration(member, event)
    pretix.cancel_order(registration.external_guest_id)

    await mirror_bookings(context)

    assert await get_registration_state(client, event) == "registered"


async def test_booking_made_before_the_first_sign_in_is_imported(
    context, anonymous_client, mailer, event, pretix
):
    book_on_site(pretix, "new@example.com", event)
    await mirror_bookings(context)
    token = (await sign_in(anonymous_client, mailer, "new@example.com")).json()["token"]
    anonymous_client.headers["Authorization"] = f"Bearer {token}"

    await mirror_bookings(context)

    assert await get_registration_state(anonymous_client, event) == "registered"


async def test_booking_made_before_its_event_was_synced_is_imported(
    context, clock, client, member, pretix
):
    date = pretix.add_date(title="New", starts_at=clock.now() + timedelta(days=1))
    pretix.add_order(email=member.email, date_ids=[date.id])
    await mirror_bookings(context)
    await sync_events(context)

    await mirror_bookings(context)

    assert await list_titles(client, "registered") == ["New"]


async def test_feed_whose_second_page_fails_is_applied_by_the_next_run(
    context, client, member, event, pretix, pretix_app
):
    book_on_site(pretix, member.email, event)
    book_on_site(pretix, "guest@example.com", event)
    pretix.page_size = 1
    platform = create_intercepted_platform(pretix_app, fail_second_page)
    with pytest.raises(BookingPlatformError):
        await mirror_bookings(replace(context, booking_platform=platform))
    state_after_failure = await get_registration_state(client, event)

    await mirror_bookings(context)

    assert (state_after_failure, await get_registration_state(client, event)) == (
        None,
        "registered",
    )


async def test_concurrent_runs_count_a_booking_once(context, client, member, event, pretix):
    book_on_site(pretix, member.email, event)

    await asyncio.gather(*(mirror_bookings(context) for _ in range(4)))

    assert await get_attendee_count(client, event) == 1


async def test_delivered_cancellation_is_deleted_after_an_hour(
    factory, context, clock, client, event
):
    await register_for_event(client, event)
    await cancel_registration(client, event)
    clock.advance(hours=1, seconds=1)

    await mirror_bookings(context)

    assert await factory.fetch_all(select(BookingCancellation)) == []
