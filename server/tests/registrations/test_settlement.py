import asyncio
import contextlib
from collections import Counter

import pytest
from sqlalchemy import select

from centroid.models.registrations import Registration
from centroid.registrations.settlement import settle_pending_registrations
from tests.events.helpers import get_date, list_notifications
from tests.registrations.helpers import (
    SimulatedCrashError,
    create_clients,
    get_registration_state,
    list_guests,
    raise_crash,
    register_for_event,
)


@pytest.fixture
async def deferred_response(client, event, pretix):
    pretix.behaviour = "busy"
    response = await register_for_event(client, event)
    pretix.behaviour = "normal"
    return response


async def test_retry_later_is_answered_as_pending(deferred_response):
    assert (deferred_response.status_code, deferred_response.json()) == (202, {"state": "pending"})


@pytest.mark.usefixtures("deferred_response")
@pytest.mark.parametrize(("seconds", "expected_state"), [(4, "pending"), (5, "registered")])
async def test_deferred_booking_completes_after_retry_after(
    context, clock, client, event, seconds, expected_state
):
    clock.advance(seconds=seconds)

    await settle_pending_registrations(context)

    assert await get_registration_state(client, event) == expected_state


@pytest.mark.usefixtures("deferred_response")
async def test_member_is_notified_when_a_deferred_booking_fails(
    factory, context, clock, member, event, pretix
):
    get_date(pretix, event).capacity = 0
    clock.advance(seconds=5)

    await settle_pending_registrations(context)

    expected = [("booking_failed", "Not registered: Demo night", "Event is full.")]
    assert await list_notifications(factory, member) == expected


@pytest.mark.usefixtures("deferred_response")
async def test_deferred_booking_for_a_cancelled_event_is_not_made(
    factory, context, clock, client, event, pretix
):
    await factory.update_row(event, is_cancelled=True)
    clock.advance(seconds=5)

    await settle_pending_registrations(context)

    assert (await get_registration_state(client, event), list_guests(pretix, event)) == (
        "failed",
        [],
    )


async def test_rate_limited_rush_settles_once_with_two_job_runners(factory, context, clock, pretix):
    event = await factory.create_event(capacity=5)
    clients = await create_clients(factory, 12)
    pretix.behaviour = "busy"
    await asyncio.gather(*(register_for_event(client, event) for client in clients))
    pretix.behaviour = "normal"
    clock.advance(seconds=5)

    await asyncio.gather(*(settle_pending_registrations(context) for _ in range(2)))

    states = await factory.fetch_all(select(Registration.state))
    assert Counter(states) == {"registered": 5, "failed": 7}
    assert len(set(list_guests(pretix, event))) == 5


@pytest.mark.parametrize("crash_point", ["run_before", "run_after"])
async def test_registration_left_pending_by_a_crash_ends_with_one_booking(
    context, clock, client, member, event, pretix, interceptor, crash_point
):
    getattr(interceptor, crash_point)("create_booking", raise_crash)
    with contextlib.suppress(SimulatedCrashError):
        await register_for_event(client, event)
    clock.advance(seconds=30)

    await settle_pending_registrations(context)

    assert await get_registration_state(client, event) == "registered"
    assert list_guests(pretix, event) == [member.email]


@pytest.fixture
def guests_after_concurrent_job(context, event, pretix, interceptor):
    """Run the job inside the next attempt, just before that attempt creates its booking."""
    guest_lists = []

    async def run_job():
        await settle_pending_registrations(context)
        guest_lists.append(list_guests(pretix, event))

    interceptor.run_before("create_booking", run_job)
    return guest_lists


async def test_job_skips_an_attempt_leased_by_a_request(client, event, guests_after_concurrent_job):
    await register_for_event(client, event)

    assert guests_after_concurrent_job == [[]]


@pytest.mark.usefixtures("deferred_response")
async def test_job_skips_an_attempt_leased_by_another_job(
    context, clock, guests_after_concurrent_job
):
    clock.advance(seconds=5)

    await settle_pending_registrations(context)

    assert guests_after_concurrent_job == [[]]
