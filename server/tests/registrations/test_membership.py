from datetime import timedelta

import pytest
from sqlalchemy import update

from centroid.accounts.deletion import delete_account
from centroid.models.members import Member, MemberStatus
from centroid.registrations.membership import reinstate_registrations, suspend_registrations
from tests.registrations.helpers import (
    get_attendee_count,
    get_registration_state,
    list_guests,
    register_for_event,
    run_booking_jobs,
)


async def change_member(context, member, status, change_registrations):
    async with context.database.open_session() as session:
        await session.execute(update(Member).where(Member.id == member.id).values(status=status))
        await change_registrations(session, member.id, context.clock.now())
        await session.commit()


async def suspend_member(context, member):
    await change_member(context, member, MemberStatus.SUSPENDED, suspend_registrations)


async def delete_member(context, member):
    async with context.database.open_session() as session:
        await delete_account(session, context, member.id)


@pytest.fixture(params=[suspend_member, delete_member])
def remove_member(request, context, member):
    return lambda: request.param(context, member)


@pytest.fixture
async def past_event(factory, member):
    event = await factory.create_event(starts_in=timedelta(days=-7))
    await factory.create_registration(member, event)
    return event


async def test_only_future_bookings_are_freed(
    context, client, member, event, past_event, pretix, remove_member
):
    await register_for_event(client, event)

    await remove_member()
    await run_booking_jobs(context)

    assert (list_guests(pretix, event), list_guests(pretix, past_event)) == ([], [member.email])


async def test_member_leaves_every_attendee_count(
    client, organizer_client, event, past_event, remove_member
):
    await register_for_event(client, event)

    await remove_member()

    assert await get_attendee_count(organizer_client, event) == 0
    assert await get_attendee_count(organizer_client, past_event) == 0


async def test_booking_in_flight_is_freed(
    context, client, event, pretix, interceptor, remove_member
):
    interceptor.run_before("create_booking", remove_member)

    await register_for_event(client, event)
    await run_booking_jobs(context)

    assert list_guests(pretix, event) == []


async def test_reinstated_member_counts_at_past_events_only(
    context, client, member, event, past_event
):
    await register_for_event(client, event)
    await suspend_member(context, member)

    await change_member(context, member, MemberStatus.ACTIVE, reinstate_registrations)
    await run_booking_jobs(context)

    assert await get_attendee_count(client, past_event) == 1
    assert await get_attendee_count(client, event) == 0


async def test_new_account_does_not_inherit_a_booking_of_the_deleted_one(
    factory, context, client, member, event
):
    await register_for_event(client, event)
    await delete_member(context, member)
    new_client = await factory.create_client(await factory.create_member(email=member.email))

    await run_booking_jobs(context)

    assert await get_registration_state(new_client, event) is None
