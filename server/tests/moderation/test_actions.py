import asyncio

from sqlalchemy import select

from centroid.models.moderation import Report
from tests.moderation.helpers import (
    create_report,
    list_audit_entries,
    list_reports,
    reinstate_member,
    suspend_member,
)
from tests.photos.helpers import list_photo_files, list_photo_ids
from tests.points.helpers import get_points


async def test_removed_photo_loses_its_listing_files_and_points(
    context, organizer_client, target_client, event, photo
):
    response = await organizer_client.delete(f"/organizer/photos/{photo['id']}")

    assert response.status_code == 204
    assert await list_photo_ids(target_client, event) == []
    assert list_photo_files(context) == []
    assert await get_points(target_client) == 0


async def test_removing_a_photo_closes_every_report_about_it(
    factory, client, organizer_client, photo
):
    await create_report(client, "photo", photo["id"])
    await create_report(organizer_client, "photo", photo["id"])

    await organizer_client.delete(f"/organizer/photos/{photo['id']}")

    assert await factory.fetch_all(select(Report.state)) == ["actioned", "actioned"]


async def test_removing_a_profile_photo_deletes_its_files(
    context, client, organizer_client, target, target_client, profile_photo_url
):
    report_id = await create_report(client, "member", target.id)

    await organizer_client.delete(f"/organizer/reports/{report_id}/profile-photo")

    assert (await target_client.get("/me")).json()["photoUrl"] is None
    assert list_photo_files(context) == []


async def test_removing_a_profile_photo_closes_only_that_report(
    client, organizer_client, target, profile_photo_url
):
    report_id = await create_report(client, "member", target.id)
    other_id = await create_report(organizer_client, "member", target.id)

    await organizer_client.delete(f"/organizer/reports/{report_id}/profile-photo")

    assert [report["id"] for report in await list_reports(organizer_client)] == [other_id]


async def test_report_stays_open_when_there_is_no_profile_photo(client, organizer_client, target):
    report_id = await create_report(client, "member", target.id)

    response = await organizer_client.delete(f"/organizer/reports/{report_id}/profile-photo")

    assert response.status_code == 404
    assert len(await list_reports(organizer_client)) == 1


async def test_dismissal_closes_the_report_and_keeps_the_photo(
    factory, client, organizer_client, event, photo
):
    report_id = await create_report(client, "photo", photo["id"])

    await organizer_client.post(f"/organizer/reports/{report_id}/dismiss")

    assert await factory.fetch_all(select(Report.state)) == ["dismissed"]
    assert await list_photo_ids(client, event) == [photo["id"]]


async def test_simultaneous_dismissals_are_recorded_once(client, organizer_client, target):
    url = f"/organizer/reports/{await create_report(client, 'member', target.id)}/dismiss"

    responses = await asyncio.gather(organizer_client.post(url), organizer_client.post(url))

    assert sorted(response.status_code for response in responses) == [204, 404]
    assert len(await list_audit_entries(organizer_client)) == 1


async def test_each_action_records_who_took_it_and_when(
    clock, client, organizer_client, target, photo, profile_photo_url
):
    photo_report_id = await create_report(client, "photo", photo["id"])
    member_report_id = await create_report(client, "member", target.id)

    for request in (
        organizer_client.post(f"/organizer/reports/{photo_report_id}/dismiss"),
        organizer_client.delete(f"/organizer/photos/{photo['id']}"),
        organizer_client.delete(f"/organizer/reports/{member_report_id}/profile-photo"),
        suspend_member(organizer_client, target),
        reinstate_member(organizer_client, target),
    ):
        clock.advance(minutes=1)
        await request

    entries = await list_audit_entries(organizer_client)
    assert [(entry["kind"], entry["createdAt"]) for entry in entries] == [
        ("reinstate_member", "2027-03-10T12:05:00Z"),
        ("suspend_member", "2027-03-10T12:04:00Z"),
        ("remove_profile_photo", "2027-03-10T12:03:00Z"),
        ("remove_photo", "2027-03-10T12:02:00Z"),
        ("dismiss_report", "2027-03-10T12:01:00Z"),
    ]
    assert {(entry["organizerName"], entry["memberName"]) for entry in entries} == {
        ("Priya Raman", "Tom Becker")
    }


async def test_audit_entry_outlives_the_deleted_member_without_their_name(
    organizer_client, target, target_client
):
    await suspend_member(organizer_client, target)

    await target_client.delete("/me")

    [entry] = await list_audit_entries(organizer_client)
    assert (entry["kind"], entry["memberName"]) == ("suspend_member", None)
