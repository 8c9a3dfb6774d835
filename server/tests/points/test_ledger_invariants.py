"""Random batches of simultaneous scans, uploads, removals and account deletions."""

import asyncio
from collections import Counter
from datetime import UTC, datetime
from random import Random

import pytest
from sqlalchemy import select

from centroid.models.photos import Photo, PhotoState
from centroid.models.points import ALL_TIME_PERIOD, CheckIn, PointEvent, PointKind, PointTotal
from tests.photos.helpers import create_started_event, list_photo_files, post_photo
from tests.scans.helpers import create_attendee, scan_member

BATCH_COUNT = 12
BATCH_SIZE = 10
# The batches are ten minutes apart and cross into the next season.
FIRST_BATCH_TIME = datetime(2027, 3, 31, 22, tzinfo=UTC)


def choose_request(random, clients, organizer_client, events, photos):
    member = random.choice(list(clients))
    kind = random.choices(["scan", "upload", "delete", "remove", "leave"], [20, 60, 9, 9, 2])[0]
    if kind == "scan":
        return scan_member(clients[member], random.choice(list(clients)))
    if kind == "leave":
        return clients[member].delete("/me")
    if kind == "upload" or not photos:
        return post_photo(clients[member], random.choice(events))
    photo = random.choice(photos)
    if kind == "remove":
        return organizer_client.delete(f"/organizer/photos/{photo.id}")
    uploader = next(member for member in clients if member.id == photo.uploader_id)
    return clients[uploader].delete(f"/photos/{photo.id}")


async def assert_totals_equal_the_ledger(factory):
    sums = Counter()
    for entry in await factory.fetch_all(select(PointEvent)):
        sums[entry.member_id, entry.season] += entry.points
        sums[entry.member_id, ALL_TIME_PERIOD] += entry.points
    totals = await factory.fetch_all(select(PointTotal))
    assert {(total.member_id, total.period): total.points for total in totals} == dict(sums)


async def assert_awards_match_activity(factory, visible_photos):
    points_by_ref = Counter()
    photo_points = Counter()
    for entry in await factory.fetch_all(select(PointEvent)):
        points_by_ref[entry.ref_id] += entry.points
        if entry.kind is PointKind.PHOTO:
            photo_points[entry.member_id, entry.event_id] += entry.points
    check_in_ids = await factory.fetch_all(select(CheckIn.id).where(CheckIn.member_id.is_not(None)))
    photo_awards = {photo.id: 2 for photo in visible_photos if photo.id in points_by_ref}
    assert points_by_ref == Counter(dict.fromkeys(check_in_ids, 10) | photo_awards)
    assert all(0 <= points <= 10 for points in photo_points.values())


@pytest.mark.parametrize("seed", range(4))
async def test_totals_equal_the_ledger_and_the_cap_holds(
    factory, context, clock, organizer_client, seed
):
    random = Random(seed)
    clock.time = FIRST_BATCH_TIME
    events = [await create_started_event(factory) for _ in range(2)]
    members = [await create_attendee(factory, *events) for _ in range(4)]
    clients = {member: await factory.create_client(member) for member in members}
    photos = []

    for _ in range(BATCH_COUNT):
        requests = [
            choose_request(random, clients, organizer_client, events, photos)
            for _ in range(BATCH_SIZE)
        ]
        responses = await asyncio.gather(*requests)
        clock.advance(minutes=10)

        photos = await factory.fetch_all(select(Photo).where(Photo.state == PhotoState.VISIBLE))
        assert [response.text for response in responses if response.is_server_error] == []
        assert len(list_photo_files(context)) == 2 * len(photos)
        await assert_totals_equal_the_ledger(factory)
        await assert_awards_match_activity(factory, photos)
