from centroid.events.sync import sync_events
from centroid.models.notifications import NotificationKind
from centroid.notifications.delivery import deliver_emails
from centroid.operations.job_runner import run_job
from tests.notifications.helpers import notify_member


async def get_status(organizer_client):
    return (await organizer_client.get("/organizer/status")).json()


async def test_new_server_has_nothing_to_report(organizer_client):
    assert await get_status(organizer_client) == {
        "lastSyncedAt": None,
        "syncError": None,
        "stuckBookingCount": 0,
        "failedDeliveryCount": 0,
    }


async def test_failed_sync_shows_its_error_and_the_last_success(
    context, clock, pretix, organizer_client
):
    await run_job(context, sync_events)
    pretix.behaviour = "failing"
    clock.advance(minutes=1)

    await run_job(context, sync_events)

    status = await get_status(organizer_client)
    assert status["lastSyncedAt"] == "2027-03-10T12:00:00Z"
    assert "500" in status["syncError"]


async def test_successful_sync_clears_the_error(context, pretix, organizer_client):
    pretix.behaviour = "failing"
    await run_job(context, sync_events)
    pretix.behaviour = "normal"

    await run_job(context, sync_events)

    assert (await get_status(organizer_client))["syncError"] is None


async def test_booking_pending_for_minutes_counts_as_stuck(
    factory, clock, pretix, organizer_client
):
    event = await factory.create_event()
    pretix.behaviour = "busy"
    await organizer_client.post(f"/events/{event.id}/register")

    clock.advance(minutes=6)

    assert (await get_status(organizer_client))["stuckBookingCount"] == 1


async def test_abandoned_email_counts_as_failed(context, clock, mailer, member, organizer_client):
    await notify_member(context, member, NotificationKind.EVENT_CHANGED)
    mailer.is_failing = True

    for _ in range(8):
        await deliver_emails(context)
        clock.advance(hours=2)

    assert (await get_status(organizer_client))["failedDeliveryCount"] == 1


async def test_config_is_public(anonymous_client):
    response = await anonymous_client.get("/config")

    assert response.json() == {
        "communityName": "London AI Engineers",
        "timeZone": "Europe/London",
        "contactEmail": "organizers@example.com",
        "privacyUrl": "https://example.com/privacy",
        "conductUrl": "https://example.com/conduct",
        "isGoogleSignInEnabled": True,
    }
