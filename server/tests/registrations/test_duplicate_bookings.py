"""pretix lets one address book a date twice, and lets an order's address change."""

import pytest

from centroid.registrations.mirroring import mirror_bookings
from tests.registrations.helpers import (
    book_on_site,
    cancel_registration,
    get_attendee_count,
    get_registration_state,
    list_guests,
    run_booking_jobs,
)

FRIEND_EMAIL = "friend@example.com"


@pytest.fixture
async def orders(context, member, event, pretix):
    orders = [book_on_site(pretix, member.email, event) for _ in range(2)]
    await mirror_bookings(context)
    return orders


async def test_member_stays_registered_while_a_booking_remains(
    context, client, event, pretix, orders
):
    pretix.cancel_order(orders[0].code)

    await mirror_bookings(context)

    assert await get_registration_state(client, event) == "registered"
    assert await get_attendee_count(client, event) == 1


@pytest.mark.usefixtures("orders")
async def test_cancelling_frees_every_booking(context, client, event, pretix):
    await cancel_registration(client, event)

    await run_booking_jobs(context)

    assert (await get_registration_state(client, event), list_guests(pretix, event)) == (
        "cancelled",
        [],
    )


@pytest.mark.usefixtures("orders")
async def test_account_deletion_frees_every_booking(context, client, event, pretix):
    await client.delete("/me")

    await run_booking_jobs(context)

    assert list_guests(pretix, event) == []


@pytest.mark.parametrize("order_index", [0, 1])
async def test_cancelling_spares_a_booking_that_moved_to_another_address(
    context, client, event, pretix, orders, order_index
):
    pretix.change_email(orders[order_index], FRIEND_EMAIL)
    await mirror_bookings(context)

    await cancel_registration(client, event)

    assert list_guests(pretix, event) == [FRIEND_EMAIL]


async def test_registration_follows_a_booking_to_its_new_address(
    factory, context, client, member, event, pretix
):
    friend_client = await factory.create_client(await factory.create_member(email=FRIEND_EMAIL))
    order = book_on_site(pretix, member.email, event)
    await mirror_bookings(context)
    pretix.change_email(order, FRIEND_EMAIL)

    await mirror_bookings(context)

    assert await get_registration_state(client, event) == "cancelled"
    assert await get_registration_state(friend_client, event) == "registered"
