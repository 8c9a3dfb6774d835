from centroid.registrations import booking
from tests.events.helpers import get_date
from tests.registrations.helpers import (
    get_attendee_count,
    get_registration_state,
    list_guests,
    raise_timeout,
    register_for_event,
    run_booking_jobs,
)


async def test_platform_error_fails_the_registration(client, event, pretix):
    pretix.behaviour = "failing"

    response = await register_for_event(client, event)

    assert response.status_code == 502
    assert response.json()["message"] == "Couldn't book your spot, try again."
    assert await get_registration_state(client, event) == "failed"


async def test_slow_platform_times_out(client, event, pretix, monkeypatch):
    monkeypatch.setattr(booking, "BOOKING_TIMEOUT_SECONDS", 0.05)
    pretix.behaviour = "slow"

    response = await register_for_event(client, event)

    assert (response.status_code, response.json()["code"]) == (502, "booking_failed")


async def test_retry_after_a_failure_books(client, member, event, pretix):
    pretix.behaviour = "failing"
    await register_for_event(client, event)
    pretix.behaviour = "normal"

    response = await register_for_event(client, event)

    assert response.json() == {"state": "registered"}
    assert list_guests(pretix, event) == [member.email]


async def test_retry_adopts_the_booking_that_took_the_last_spot(
    client, member, event, pretix, interceptor
):
    get_date(pretix, event).capacity = 1
    interceptor.run_after("create_booking", raise_timeout)
    await register_for_event(client, event)

    response = await register_for_event(client, event)

    assert response.json() == {"state": "registered"}
    assert list_guests(pretix, event) == [member.email]


async def test_mirror_adopts_a_booking_accepted_after_the_timeout(
    context, client, member, event, pretix, interceptor
):
    interceptor.run_after("create_booking", raise_timeout)
    await register_for_event(client, event)

    await run_booking_jobs(context)

    assert await get_registration_state(client, event) == "registered"
    assert list_guests(pretix, event) == [member.email]


async def test_attempt_that_arrives_during_its_retry_makes_no_duplicate(
    context, client, member, event, pretix, interceptor, monkeypatch
):
    booking_ids = iter(["ATTEMPT2", "ATTEMPT3"])
    monkeypatch.setattr(context.booking_platform, "generate_booking_id", lambda: next(booking_ids))
    interceptor.run_before("create_booking", raise_timeout)
    await register_for_event(client, event)

    async def accept_first_attempt():
        pretix.add_order(code="ATTEMPT2", email=member.email, date_ids=[int(event.external_id)])

    interceptor.run_before("create_booking", accept_first_attempt)

    await register_for_event(client, event)
    await run_booking_jobs(context)

    assert await get_registration_state(client, event) == "registered"
    assert list_guests(pretix, event) == [member.email]


async def test_booking_mirrored_before_its_response_counts_once(
    context, client, member, event, pretix, interceptor
):
    interceptor.run_after("create_booking", lambda: run_booking_jobs(context))

    response = await register_for_event(client, event)
    await run_booking_jobs(context)

    assert response.json() == {"state": "registered"}
    assert await get_attendee_count(client, event) == 1
    assert list_guests(pretix, event) == [member.email]
