import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from centroid.models.registrations import Registration
from tests.events.helpers import get_date, get_event
from tests.factories import START_TIME
from tests.registrations.helpers import (
    book_on_site,
    create_clients,
    get_attendee_count,
    get_registration_state,
    list_guests,
    register_for_event,
)


async def test_registering_books_the_member_on_the_platform(client, member, event, pretix):
    response = await register_for_event(client, event)

    assert (response.status_code, response.json()) == (200, {"state": "registered"})
    assert list_guests(pretix, event) == [member.email]


async def test_stale_estimate_of_a_full_event_does_not_refuse_a_booking(factory, client):
    event = await factory.create_event(capacity=1, spots_left=0)

    response = await register_for_event(client, event)

    assert response.json() == {"state": "registered"}


async def test_registering_updates_the_count_and_the_spots_left(factory, client):
    event = await factory.create_event(capacity=5, spots_left=5)

    await register_for_event(client, event)

    detail = await get_event(client, event)
    assert (detail["attendeeCount"], detail["spotsLeft"]) == (1, 4)


async def test_unlimited_event_stays_unlimited(client, event):
    await register_for_event(client, event)

    assert (await get_event(client, event))["spotsLeft"] is None


async def test_repeated_request_makes_one_booking(client, member, event, pretix):
    await register_for_event(client, event)

    response = await register_for_event(client, event)

    assert response.json() == {"state": "registered"}
    assert list_guests(pretix, event) == [member.email]


async def test_concurrent_requests_make_one_booking(client, member, event, pretix):
    responses = await asyncio.gather(*(register_for_event(client, event) for _ in range(8)))

    assert {response.status_code for response in responses} <= {200, 202}
    assert list_guests(pretix, event) == [member.email]
    assert await get_attendee_count(client, event) == 1


async def test_booking_made_on_the_site_is_adopted(client, member, event, pretix):
    book_on_site(pretix, member.email, event)

    response = await register_for_event(client, event)

    assert response.json() == {"state": "registered"}
    assert list_guests(pretix, event) == [member.email]


async def test_full_event_is_refused(client, event, pretix):
    get_date(pretix, event).capacity = 0

    response = await register_for_event(client, event)

    assert response.status_code == 409
    assert response.json() == {"code": "event_full", "message": "Event is full.", "fields": None}
    detail = await get_event(client, event)
    assert (detail["registrationState"], detail["spotsLeft"]) == ("failed", 0)


async def test_platform_decides_capacity_when_the_estimate_is_stale(factory, client):
    event = await factory.create_event(capacity=1, spots_left=0)

    await register_for_event(client, event)

    detail = await get_event(client, event)
    assert (detail["registrationState"], detail["spotsLeft"]) == ("registered", 0)


async def test_fifty_members_at_once_fill_exactly_ten_spots(factory, client, pretix):
    event = await factory.create_event(capacity=10)
    clients = await create_clients(factory, 50)

    responses = await asyncio.gather(*(register_for_event(client, event) for client in clients))

    assert Counter(response.status_code for response in responses) == {200: 10, 409: 40}
    states = await factory.fetch_all(select(Registration.state))
    assert Counter(states) == {"registered": 10, "failed": 40}
    assert len(list_guests(pretix, event)) == 10
    assert await get_attendee_count(client, event) == 10


async def test_no_connection_is_held_during_the_platform_call(client, event, database, interceptor):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(database.engine.pool.checkedout())

    interceptor.run_before("create_booking", record_connection_count)

    await register_for_event(client, event)

    assert connection_counts == [0]


async def test_registration_is_pending_during_the_platform_call(client, event, interceptor):
    states = []

    async def record_state():
        states.append(await get_registration_state(client, event))

    interceptor.run_before("create_booking", record_state)

    await register_for_event(client, event)

    assert states == ["pending"]


@pytest.mark.parametrize(
    ("columns", "status_code", "code"),
    [
        ({"is_cancelled": True}, 410, "event_cancelled"),
        ({"starts_in": timedelta(hours=-3)}, 410, "event_ended"),
        ({"sales_end_at": START_TIME}, 410, "registration_closed"),
        ({"sales_start_at": START_TIME + timedelta(days=1)}, 410, "registration_closed"),
        ({"is_public": False}, 404, "not_found"),
    ],
)
async def test_event_that_is_not_open_is_refused(
    factory, client, pretix, columns, status_code, code
):
    event = await factory.create_event(**columns)

    response = await register_for_event(client, event)

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert list_guests(pretix, event) == []


async def test_member_without_a_profile_is_refused(factory, event):
    client = await factory.create_client(await factory.create_member(profile_completed_at=None))

    assert (await register_for_event(client, event)).json()["code"] == "profile_incomplete"
