import re
from uuid import uuid4

import pytest

from tests.moderation.helpers import create_report, list_reports, suspend_member


@pytest.fixture
async def blocked_organizer_client(factory, target):
    organizer = await factory.create_member(is_organizer=True)
    await factory.create_block(target, organizer)
    return await factory.create_client(organizer)


async def test_every_organizer_route_refuses_other_members(app, client):
    routes = [
        (method, re.sub(r"\{\w+\}", uuid4().hex, path))
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/organizer/")
        for method in operations
    ]

    responses = [await client.request(method, path, json={}) for method, path in routes]

    assert {response.json()["code"] for response in responses} == {"not_organizer"}


async def test_queue_lists_the_oldest_report_first(clock, client, organizer_client, target, photo):
    older_id = await create_report(client, "photo", photo["id"])
    clock.advance(seconds=1)
    newer_id = await create_report(client, "member", target.id)

    assert [report["id"] for report in await list_reports(organizer_client)] == [older_id, newer_id]


async def test_queue_shows_a_reported_photo_despite_a_block(
    client, blocked_organizer_client, photo
):
    await create_report(client, "photo", photo["id"])

    [report] = await list_reports(blocked_organizer_client)

    assert (await blocked_organizer_client.get(report["photo"]["url"])).status_code == 200


async def test_queue_shows_a_profile_photo_despite_a_block(
    client, blocked_organizer_client, target, profile_photo_url
):
    await create_report(client, "member", target.id)

    [report] = await list_reports(blocked_organizer_client)

    assert (await blocked_organizer_client.get(report["member"]["photoUrl"])).status_code == 200


async def test_suspension_list_shows_the_profile_photo(organizer_client, target, profile_photo_url):
    await suspend_member(organizer_client, target)

    [entry] = (await organizer_client.get("/organizer/suspensions")).json()["items"]

    assert (await organizer_client.get(entry["member"]["photoUrl"])).status_code == 200


async def test_block_exemption_does_not_cover_unreported_photos(blocked_organizer_client, photo):
    response = await blocked_organizer_client.get(f"/organizer/photos/{photo['storageKey']}")

    assert response.status_code == 404


async def test_report_stays_open_when_the_uploader_deletes_the_photo(
    client, organizer_client, target_client, photo
):
    await create_report(client, "photo", photo["id"])

    await target_client.delete(f"/photos/{photo['id']}")

    [report] = await list_reports(organizer_client)
    assert (report["photo"], report["member"]["name"]) == (None, "Tom Becker")


async def test_queue_marks_only_suspended_members(
    factory, clock, client, organizer_client, target, photo
):
    await create_report(client, "photo", photo["id"])
    clock.advance(seconds=1)
    await create_report(client, "member", (await factory.create_member()).id)

    await suspend_member(organizer_client, target)

    reports = await list_reports(organizer_client)
    assert [report["member"]["isSuspended"] for report in reports] == [True, False]


async def test_reported_organizer_does_not_see_the_reporter(factory, client, target, target_client):
    await factory.update_row(target, is_organizer=True)
    await create_report(client, "member", target.id)

    [report] = await list_reports(target_client)

    assert report["reporterName"] is None


@pytest.mark.parametrize("path", ["reports", "suspensions", "audit-log"])
async def test_list_takes_two_statements(factory, client, organizer_client, count_queries, path):
    for _ in range(3):
        await create_report(client, "member", (await factory.create_member()).id)
        await suspend_member(organizer_client, await factory.create_member())

    assert await count_queries(organizer_client.get(f"/organizer/{path}")) == 2
