from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from centroid.models.registrations import Registration
from tests.moderation.helpers import (
    create_report,
    list_audit_entries,
    list_reports,
    reinstate_member,
    suspend_member,
)
from tests.photos.helpers import list_photo_ids
from tests.points.helpers import list_ranking
from tests.registrations.helpers import get_attendee_count


async def test_suspension_ends_access_at_once(organizer_client, target, target_client):
    await suspend_member(organizer_client, target)

    response = await target_client.get("/leaderboard")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_suspension_frees_future_bookings(factory, organizer_client, target):
    await factory.create_registration(target, await factory.create_event())

    await suspend_member(organizer_client, target)

    assert await factory.fetch_all(select(Registration.state)) == ["cancelled"]


async def test_past_event_counts_the_member_only_while_active(factory, organizer_client, target):
    past_event = await factory.create_event(starts_in=-timedelta(days=7))
    await factory.create_registration(target, past_event)

    await suspend_member(organizer_client, target)
    count_while_suspended = await get_attendee_count(organizer_client, past_event)
    await reinstate_member(organizer_client, target)

    assert count_while_suspended == 0
    assert await get_attendee_count(organizer_client, past_event) == 1


async def test_suspension_closes_profile_reports_and_leaves_photo_reports(
    client, organizer_client, target, photo
):
    await create_report(client, "member", target.id)
    await create_report(client, "photo", photo["id"])

    await suspend_member(organizer_client, target)

    [report] = await list_reports(organizer_client)
    assert (report["targetType"], report["member"]["isSuspended"]) == ("photo", True)


async def test_organizer_cannot_be_suspended(factory, organizer_client, target, target_client):
    await factory.update_row(target, is_organizer=True)

    response = await suspend_member(organizer_client, target)

    assert (response.status_code, response.json()["code"]) == (409, "cannot_suspend_organizer")
    assert (await target_client.get("/me")).status_code == 200


async def test_repeated_suspension_is_recorded_once(organizer_client, target):
    await suspend_member(organizer_client, target)

    response = await suspend_member(organizer_client, target)

    assert response.status_code == 204
    assert len(await list_audit_entries(organizer_client)) == 1


async def test_list_says_who_last_suspended_the_member_and_when(clock, organizer_client, target):
    await suspend_member(organizer_client, target)
    await reinstate_member(organizer_client, target)
    clock.advance(minutes=1)
    await suspend_member(organizer_client, target)

    [item] = (await organizer_client.get("/organizer/suspensions")).json()["items"]

    assert item["member"]["name"] == "Tom Becker"
    assert (item["suspendedByName"], item["suspendedAt"]) == ("Priya Raman", "2027-03-10T12:01:00Z")


async def test_reinstatement_restores_access_photos_and_rank(
    organizer_client, target, target_client, event, photo
):
    await suspend_member(organizer_client, target)

    await reinstate_member(organizer_client, target)

    assert await list_photo_ids(target_client, event) == [photo["id"]]
    assert await list_ranking(target_client) == [(1, "Tom Becker", 2)]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_unknown_member_is_not_found(organizer_client, method):
    response = await organizer_client.request(method, f"/organizer/suspensions/{uuid4()}")

    assert response.status_code == 404
