import pytest

from centroid.registrations.monitoring import count_stuck_bookings
from tests.registrations.helpers import cancel_registration, register_for_event


@pytest.mark.parametrize(("minutes", "expected_count"), [(5, 0), (6, 2)])
async def test_booking_or_cancellation_is_stuck_after_five_minutes(
    factory, database, clock, client, event, pretix, minutes, expected_count
):
    other_event = await factory.create_event()
    await register_for_event(client, other_event)
    pretix.behaviour = "busy"
    await register_for_event(client, event)
    await cancel_registration(client, other_event)
    clock.advance(minutes=minutes)

    async with database.open_session() as session:
        assert await count_stuck_bookings(session, clock.now()) == expected_count
