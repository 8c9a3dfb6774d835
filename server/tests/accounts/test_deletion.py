import asyncio

import pytest
from sqlalchemy import Text, cast, literal_column, select, text

from centroid.auth.keyed_hashes import compute_keyed_hash
from centroid.models.auth import SuspendedAddress
from centroid.models.base import Base
from centroid.models.events import Speaker
from centroid.models.members import Member, MemberStatus
from centroid.models.points import CheckIn
from centroid.registrations.cancellations import deliver_cancellations
from tests.auth.helpers import sign_in
from tests.lock_waits import wait_for_blocked_connections
from tests.members.helpers import upload_profile_photo
from tests.moderation.helpers import create_report, reinstate_member, suspend_member
from tests.photos.helpers import create_started_event, list_photo_files, post_photo, upload_photo
from tests.scans.helpers import create_attendee, scan_member

# Every text that the member owns holds this word, so one search finds any of it.
TRACE = "quill"


@pytest.fixture
async def member(factory):
    return await factory.create_member(
        email="quill@example.com",
        google_subject="quill-subject",
        name="Alex Quill",
        company="Quill Labs",
        interests=["Quills"],
        link_url="https://example.com/quill",
    )


@pytest.fixture
async def live_event(factory, member):
    event = await create_started_event(factory)
    await factory.create_registration(member, event)
    return event


@pytest.fixture
async def contact(factory, live_event):
    return await create_attendee(factory, live_event)


@pytest.fixture
async def contact_client(factory, contact):
    return await factory.create_client(contact)


@pytest.fixture
async def history(
    factory, mailer, member, client, contact, contact_client, organizer_client, live_event
):
    """Involve the member in every table that can refer to a member."""
    await suspend_member(organizer_client, member)
    await reinstate_member(organizer_client, member)
    full_event = await factory.create_event(capacity=0, spots_left=0)
    news = {"id": str(live_event.id), "title": "News", "body": "Text"}
    responses = [
        await sign_in(factory.create_anonymous_client(), mailer, member.email),
        await upload_profile_photo(client),
        await client.post(f"/events/{live_event.id}/register"),
        await scan_member(client, contact),
        await client.put(f"/saved/{contact.id}", json={"note": "By Quill"}),
        await contact_client.put(f"/saved/{member.id}", json={"note": "About Quill"}),
        await client.put(f"/blocks/{(await factory.create_member()).id}"),
        await client.put(f"/events/{full_event.id}/availability-alert"),
        await client.put("/me/device-token", json={"token": "quill-device", "platform": "ios"}),
    ]
    await factory.update_row(member, is_organizer=True)
    responses.append(await client.post("/organizer/news", json=news))
    for response in responses:
        response.raise_for_status()
    await create_report(contact_client, "photo", (await upload_photo(client, live_event))["id"])
    await create_report(client, "member", contact.id)
    await factory.insert_row(
        Speaker(event_id=live_event.id, position=0, name="Keynote", member_id=member.id)
    )


def list_tables_that_refer_to_members():
    tables = Base.metadata.sorted_tables
    return {
        table.name
        for table in tables
        if any(key.references(Member.__table__) for key in table.foreign_keys)
    }


async def find_tables_with_traces(factory, member):
    table_names = set()
    for table in Base.metadata.sorted_tables:
        row_text = cast(literal_column(table.name), Text)
        has_trace = row_text.icontains(TRACE) | row_text.contains(str(member.id))
        if await factory.fetch_all(select(row_text).select_from(table).where(has_trace)):
            table_names.add(table.name)
    return table_names


async def test_history_covers_every_table_that_refers_to_members(factory, member, history):
    table_names = await find_tables_with_traces(factory, member)

    assert table_names >= list_tables_that_refer_to_members()


async def test_no_table_holds_a_trace_of_the_member(client, factory, member, history):
    await client.delete("/me")

    assert await find_tables_with_traces(factory, member) == set()


async def test_photo_files_are_deleted(client, context, live_event):
    await upload_profile_photo(client)
    await upload_photo(client, live_event)

    await client.delete("/me")

    assert list_photo_files(context) == []


async def test_concurrent_upload_leaves_no_file(client, context, database, live_event):
    async with database.engine.begin() as connection:
        # Pauses the upload at its insert, with its files already on disk.
        await connection.execute(text("LOCK TABLE photos IN SHARE MODE"))
        upload = asyncio.create_task(post_photo(client, live_event))
        await wait_for_blocked_connections(database, 1)
        deletion = asyncio.create_task(client.delete("/me"))
        await wait_for_blocked_connections(database, 2)

    await asyncio.gather(upload, deletion)

    assert list_photo_files(context) == []


async def test_check_ins_are_anonymised(client, factory, contact):
    await scan_member(client, contact)

    await client.delete("/me")

    check_ins = await factory.fetch_all(select(CheckIn))
    assert {(row.member_id, row.via_member_id) for row in check_ins} == {
        (None, contact.id),
        (contact.id, None),
    }


async def test_other_members_keep_their_points(client, contact, contact_client):
    await scan_member(client, contact)

    await client.delete("/me")

    assert (await contact_client.get("/me")).json()["points"] == 10


async def test_future_booking_is_freed(client, member, factory, context, contact_client):
    event = await factory.create_event(capacity=1)
    await factory.create_registration(member, event)

    await client.delete("/me")
    await deliver_cancellations(context)

    response = await contact_client.post(f"/events/{event.id}/register")
    assert response.json()["state"] == "registered"


async def test_every_device_is_signed_out(client, member, factory):
    other_device = await factory.create_client(member)

    await client.delete("/me")

    assert (await other_device.get("/me")).status_code == 401


async def test_concurrent_deletions_succeed_or_are_unauthenticated(client):
    responses = await asyncio.gather(*(client.delete("/me") for _ in range(4)))

    assert {response.status_code for response in responses} - {401} == {204}


async def test_signing_in_again_starts_a_new_member(client, member, anonymous_client, mailer):
    await client.delete("/me")

    me = (await sign_in(anonymous_client, mailer, member.email)).json()["member"]

    assert (me["id"] != str(member.id), me["isProfileComplete"]) == (True, False)


async def test_deletion_does_not_lift_a_suspension(
    client, member, factory, anonymous_client, mailer
):
    await factory.update_row(member, status=MemberStatus.SUSPENDED)
    await client.delete("/me")

    response = await sign_in(anonymous_client, mailer, member.email)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
    assert await factory.fetch_all(select(Member)) == []


async def test_suspended_address_remains_only_as_a_keyed_hash(client, member, factory, context):
    await factory.update_row(member, status=MemberStatus.SUSPENDED)

    await client.delete("/me")

    expected_hash = compute_keyed_hash(context.settings, member.email)
    assert await factory.fetch_all(select(SuspendedAddress.email_hash)) == [expected_hash]
    assert await find_tables_with_traces(factory, member) == set()
