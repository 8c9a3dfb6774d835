from datetime import UTC, datetime, timedelta

import pytest

from centroid.models.registrations import RegistrationState
from centroid.notifications.reminders import enqueue_due_reminders
from tests.notifications.helpers import list_inbox

STARTS_AT = datetime(2027, 3, 31, 17, 30, tzinfo=UTC)


@pytest.fixture
async def event(factory):
    return await factory.create_event(starts_at=STARTS_AT)


@pytest.fixture
async def registration(factory, member, event):
    return await factory.create_registration(member, event)


async def run_job_before_start(context, **duration):
    context.clock.time = STARTS_AT - timedelta(**duration)
    await enqueue_due_reminders(context)


async def list_reminder_offsets(client):
    return [notification["key"].split(":")[2] for notification in await list_inbox(client)]


async def test_no_reminder_is_sent_early(context, client, registration):
    await run_job_before_start(context, hours=24, seconds=1)

    assert await list_inbox(client) == []


async def test_reminders_are_sent_24_and_2_hours_before_the_start(context, client, registration):
    await run_job_before_start(context, hours=24)
    await run_job_before_start(context, hours=2)

    assert await list_reminder_offsets(client) == ["2h", "24h"]


async def test_reminder_names_the_start_in_the_event_time_zone(context, client, registration):
    await run_job_before_start(context, hours=24)

    [reminder] = await list_inbox(client)
    assert reminder["body"] == "Starts Wed 31 Mar at 18:30 · Foundry Hall"


async def test_repeated_job_sends_a_reminder_once(context, client, registration):
    await run_job_before_start(context, hours=24)
    await run_job_before_start(context, hours=23)

    assert await list_reminder_offsets(client) == ["24h"]


async def test_only_the_latest_due_reminder_follows_downtime(context, client, registration):
    await run_job_before_start(context, hours=1)

    assert await list_reminder_offsets(client) == ["2h"]


async def test_no_reminder_is_sent_after_the_start(context, client, registration):
    await run_job_before_start(context, seconds=0)

    assert await list_inbox(client) == []


async def test_reminder_due_before_registering_is_skipped(context, factory, client, registration):
    await factory.update_row(registration, registered_at=STARTS_AT - timedelta(hours=23))

    await run_job_before_start(context, hours=22)

    assert await list_inbox(client) == []


@pytest.mark.parametrize("state", [RegistrationState.PENDING, RegistrationState.CANCELLED])
async def test_only_registered_members_are_reminded(context, factory, client, registration, state):
    await factory.update_row(registration, state=state)

    await run_job_before_start(context, hours=2)

    assert await list_inbox(client) == []


async def test_toggle_turns_reminders_off(context, factory, member, client, registration):
    await factory.update_row(member, reminders_enabled=False)

    await run_job_before_start(context, hours=2)

    assert await list_inbox(client) == []


async def test_cancelled_event_has_no_reminder(context, factory, client, event, registration):
    await factory.update_row(event, is_cancelled=True)

    await run_job_before_start(context, hours=2)

    assert await list_inbox(client) == []


async def test_moved_event_is_reminded_for_its_new_start_only(
    context, factory, client, event, registration
):
    await run_job_before_start(context, hours=24)
    await factory.update_row(event, starts_at=STARTS_AT + timedelta(days=2))

    await run_job_before_start(context, hours=2)
    await run_job_before_start(context, hours=-24)

    days = [reminder["body"].split()[1] for reminder in await list_inbox(client)]
    assert days == ["Fri", "Wed"]


async def test_device_gets_only_future_reminders(clock, client, registration):
    clock.time = STARTS_AT - timedelta(hours=3)

    response = await client.get("/me/reminders")

    assert [item["dueAt"] for item in response.json()["items"]] == ["2027-03-31T15:30:00Z"]


async def test_device_gets_no_reminder_of_another_member(organizer_client, registration):
    response = await organizer_client.get("/me/reminders")

    assert response.json()["items"] == []


async def test_device_and_server_reminders_share_a_key(context, client, registration):
    device_reminder = (await client.get("/me/reminders")).json()["items"][0]

    await run_job_before_start(context, hours=24)

    [server_reminder] = await list_inbox(client)
    assert server_reminder["key"] == device_reminder["key"]
