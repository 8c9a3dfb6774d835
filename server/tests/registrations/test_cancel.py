from uuid import uuid4

import pytest

from centroid.registrations.cancellations import deliver_cancellations
from centroid.registrations.mirroring import mirror_bookings
from tests.events.helpers import get_date, get_event
from tests.registrations.helpers import (
    book_on_site,
    cancel_registration,
    get_attendee_count,
    get_registration_state,
    list_guests,
    raise_timeout,
    register_for_event,
    run_booking_jobs,
)


@pytest.fixture
async def queued_cancellation(client, event, pretix):
    await register_for_event(client, event)
    pretix.behaviour = "failing"
    await cancel_registration(client, event)
    pretix.behaviour = "normal"


async def test_cancelling_frees_the_spot(factory, client, pretix):
    event = await factory.create_event(capacity=1, spots_left=1)
    await register_for_event(client, event)

    response = await cancel_registration(client, event)

    assert response.json() == {"state": "cancelled"}
    assert list_guests(pretix, event) == []
    detail = await get_event(client, event)
    assert (detail["attendeeCount"], detail["spotsLeft"]) == (0, 1)


async def test_repeated_cancellation_counts_once(client, event):
    await register_for_event(client, event)
    await cancel_registration(client, event)

    await cancel_registration(client, event)

    assert await get_attendee_count(client, event) == 0


async def test_cancelling_without_a_registration_succeeds(client, event):
    assert (await cancel_registration(client, event)).json() == {"state": "cancelled"}


async def test_cancelling_for_an_unknown_event_is_not_found(client):
    assert (await client.delete(f"/events/{uuid4()}/register")).status_code == 404


@pytest.mark.usefixtures("queued_cancellation")
async def test_cancellation_takes_effect_while_the_platform_is_down(client, event):
    assert await get_registration_state(client, event) == "cancelled"


@pytest.mark.usefixtures("queued_cancellation")
@pytest.mark.parametrize(("seconds", "expected_guest_count"), [(29, 1), (30, 0)])
async def test_cancellation_is_retried_after_a_delay(
    context, clock, event, pretix, seconds, expected_guest_count
):
    clock.advance(seconds=seconds)

    await deliver_cancellations(context)

    assert len(list_guests(pretix, event)) == expected_guest_count


@pytest.mark.usefixtures("queued_cancellation")
async def test_mirror_does_not_restore_an_undelivered_cancellation(context, client, event):
    await mirror_bookings(context)

    assert await get_registration_state(client, event) == "cancelled"


@pytest.mark.usefixtures("queued_cancellation")
async def test_queued_cancellation_spares_a_newer_booking_of_the_last_spot(
    context, client, member, event, pretix
):
    get_date(pretix, event).capacity = 1
    await register_for_event(client, event)

    await run_booking_jobs(context)

    assert await get_registration_state(client, event) == "registered"
    assert list_guests(pretix, event) == [member.email]


@pytest.mark.usefixtures("queued_cancellation")
async def test_queued_cancellation_spares_a_newer_booking_from_the_site(
    context, client, member, event, pretix
):
    book_on_site(pretix, member.email, event)

    await run_booking_jobs(context)

    assert await get_registration_state(client, event) == "registered"
    assert list_guests(pretix, event) == [member.email]


async def test_stale_mirror_response_does_not_restore(context, client, event, interceptor):
    await register_for_event(client, event)
    interceptor.run_after("list_bookings", lambda: cancel_registration(client, event))

    await mirror_bookings(context)

    assert await get_registration_state(client, event) == "cancelled"


async def test_late_response_does_not_restore(context, client, event, pretix, interceptor):
    interceptor.run_before("create_booking", lambda: cancel_registration(client, event))

    response = await register_for_event(client, event)
    await deliver_cancellations(context)

    assert response.json() == {"state": "cancelled"}
    assert (await get_registration_state(client, event), list_guests(pretix, event)) == (
        "cancelled",
        [],
    )


async def test_booking_accepted_unseen_after_the_cancellation_is_cancelled(
    context, client, event, pretix, interceptor
):
    interceptor.run_before("create_booking", lambda: cancel_registration(client, event))
    interceptor.run_after("create_booking", raise_timeout)
    await register_for_event(client, event)

    await run_booking_jobs(context)

    assert (await get_registration_state(client, event), list_guests(pretix, event)) == (
        "cancelled",
        [],
    )


async def test_late_response_does_not_duplicate_a_newer_booking(
    context, client, member, event, pretix, interceptor
):
    async def cancel_and_register_again():
        await cancel_registration(client, event)
        await register_for_event(client, event)

    interceptor.run_before("create_booking", cancel_and_register_again)

    await register_for_event(client, event)
    await deliver_cancellations(context)

    assert await get_attendee_count(client, event) == 1
    assert list_guests(pretix, event) == [member.email]
