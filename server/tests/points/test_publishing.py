import json

import psycopg
import pytest

from centroid.realtime.publishing import CHANNEL
from tests.photos.helpers import create_started_event, upload_photo, upload_photos
from tests.scans.helpers import create_attendee, scan_member

END_MARKER = "end"


@pytest.fixture
def collect_messages(database_url):
    """Return a function that awaits a request and returns the (type, recipient) it published."""

    async def collect(request):
        async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as listener:
            await listener.execute(f"LISTEN {CHANNEL}")
            await request
            # Notifications arrive in commit order, so the marker follows the request's.
            await listener.execute(f"NOTIFY {CHANNEL}, '{END_MARKER}'")
            payloads = [notify.payload async for notify in listener.notifies(timeout=0)]
        assert payloads.pop() == END_MARKER
        return {
            (item["message"]["type"], item["recipientId"]) for item in map(json.loads, payloads)
        }

    return collect


@pytest.fixture
async def event(factory, member):
    event = await create_started_event(factory)
    await factory.create_registration(member, event)
    return event


async def test_check_in_updates_both_members_and_the_leaderboard(
    factory, client, member, event, collect_messages
):
    scanned = await create_attendee(factory, event)

    messages = await collect_messages(scan_member(client, scanned))

    assert messages == {
        ("member.updated", str(member.id)),
        ("member.updated", str(scanned.id)),
        ("points.updated", None),
    }


async def test_repeat_scan_publishes_nothing(factory, client, event, collect_messages):
    scanned = await create_attendee(factory, event)
    await scan_member(client, scanned)

    assert await collect_messages(scan_member(client, scanned)) == set()


async def test_revocation_updates_the_uploader_and_the_leaderboard(
    client, organizer_client, member, event, collect_messages
):
    photo = await upload_photo(client, event)

    messages = await collect_messages(organizer_client.delete(f"/organizer/photos/{photo['id']}"))

    assert messages == {("member.updated", str(member.id)), ("points.updated", None)}


async def test_unawarded_photo_updates_only_the_uploader(client, member, event, collect_messages):
    await upload_photos(client, event, 5)

    messages = await collect_messages(upload_photo(client, event))

    assert messages == {("member.updated", str(member.id))}
