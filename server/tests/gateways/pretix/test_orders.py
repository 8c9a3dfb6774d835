import json
from datetime import timedelta

import httpx
import pytest

from centroid.gateways.booking_platform import (
    Booking,
    BookingPlatformError,
    PlatformBusyError,
    SoldOutError,
)
from tests.factories import START_TIME
from tests.gateways.pretix.helpers import create_intercepted_platform

EMAIL = "mina@example.org"


async def create_booking(platform, date):
    return await platform.create_booking(
        booking_id="ABC37", event_external_id=str(date.id), email=EMAIL, name="Mina Ito"
    )


def respond_to_orders(response):
    return lambda request: response if request.method == "POST" else None


async def test_booking_is_a_free_order_with_the_chosen_code(pretix_app, date):
    requests = []
    platform = create_intercepted_platform(pretix_app, requests.append)

    await create_booking(platform, date)

    assert json.loads(requests[0].content) == {
        "code": "ABC37",
        "email": EMAIL,
        "locale": "en",
        "payment_provider": "free",
        "positions": [
            {"item": 7, "subevent": date.id, "price": "0.00", "attendee_name": "Mina Ito"}
        ],
    }


async def test_sold_out_response_is_not_replayed_to_the_next_attempt(platform, pretix, date):
    date.capacity = 0
    with pytest.raises(SoldOutError):
        await create_booking(platform, date)
    date.capacity = 1

    await create_booking(platform, date)

    assert pretix.list_guests(date.id) == [EMAIL]


async def test_rejection_with_capacity_left_is_not_sold_out(pretix_app, date):
    response = httpx.Response(400, json={"positions": [{"item": ["Not assigned to a quota."]}]})
    platform = create_intercepted_platform(pretix_app, respond_to_orders(response))

    with pytest.raises(BookingPlatformError, match="rejected an order") as raised:
        await create_booking(platform, date)

    assert raised.type is BookingPlatformError


@pytest.mark.parametrize(
    ("status_code", "headers", "expected_seconds"),
    [(409, {"Retry-After": "3"}, 3), (429, {"Retry-After": "60"}, 60), (429, {}, 5)],
)
async def test_lock_timeout_and_rate_limit_mean_retry_later(
    pretix_app, date, status_code, headers, expected_seconds
):
    response = httpx.Response(status_code, headers=headers)
    platform = create_intercepted_platform(pretix_app, respond_to_orders(response))

    with pytest.raises(PlatformBusyError) as raised:
        await create_booking(platform, date)

    assert raised.value.retry_after == timedelta(seconds=expected_seconds)


async def test_network_error_does_not_name_the_email_address(pretix_app):
    def raise_timeout(request):
        raise httpx.ReadTimeout("timed out")

    platform = create_intercepted_platform(pretix_app, raise_timeout)

    with pytest.raises(BookingPlatformError) as raised:
        await platform.list_bookings(email=EMAIL)

    assert str(raised.value) == "pretix GET /orders/ failed: ReadTimeout"


async def test_lookup_ignores_a_cancelled_position(platform, pretix, date):
    other_date = pretix.add_date(title="Other", starts_at=START_TIME)
    order = pretix.add_order(email=EMAIL, date_ids=[date.id, other_date.id])
    pretix.cancel_position(order, order.positions[0])

    assert await platform.list_bookings(email=EMAIL, event_external_id=str(date.id)) == []


async def test_lookup_returns_a_lowercase_address(platform, pretix, date):
    order = pretix.add_order(email="Mina@Example.org", date_ids=[date.id])

    bookings = await platform.list_bookings(email=EMAIL)

    assert bookings == [Booking(order.code, EMAIL, frozenset({str(date.id)}))]


async def test_change_feed_continues_after_the_previous_response(platform, pretix, date):
    first_order = pretix.add_order(email=EMAIL, date_ids=[date.id])
    changes = await platform.list_booking_changes(modified_since=first_order.modified_at)
    second_order = pretix.add_order(email="ben@example.org", date_ids=[date.id])

    changes = await platform.list_booking_changes(modified_since=changes.next_modified_since)

    assert [booking.id for booking in changes.bookings] == [second_order.code]


async def test_cancelling_one_date_keeps_the_other_dates_of_the_order(platform, pretix, date):
    other_date = pretix.add_date(title="Other", starts_at=START_TIME)
    order = pretix.add_order(email=EMAIL, date_ids=[date.id, other_date.id])

    await platform.cancel_booking(booking_id=order.code, event_external_id=str(date.id))

    assert (pretix.list_guests(date.id), pretix.list_guests(other_date.id)) == ([], [EMAIL])


@pytest.mark.parametrize("booking_id", ["ABC37", "MISSING"])
async def test_cancelling_a_cancelled_or_missing_booking_succeeds(
    platform, pretix, date, booking_id
):
    await create_booking(platform, date)
    pretix.cancel_order("ABC37")

    await platform.cancel_booking(booking_id=booking_id, event_external_id=str(date.id))

    assert pretix.list_guests(date.id) == []
