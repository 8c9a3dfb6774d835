import asyncio

import pytest
from sqlalchemy import select

from centroid.models.points import PointEvent
from tests.photos.helpers import create_started_event, list_photo_ids, upload_photo, upload_photos
from tests.points.helpers import get_points


@pytest.fixture
async def event(factory):
    return await create_started_event(factory)


async def test_sixth_photo_is_shown_but_earns_no_points(client, event):
    photos = await upload_photos(client, event, 6)

    assert [photo["pointsAwarded"] for photo in photos] == [2, 2, 2, 2, 2, 0]
    assert len(await list_photo_ids(client, event)) == 6
    assert await get_points(client) == 10


async def test_cap_applies_to_each_event_separately(factory, client, event):
    await upload_photos(client, event, 5)

    await upload_photo(client, await create_started_event(factory))

    assert await get_points(client) == 12


async def test_cap_holds_under_parallel_uploads(client, event):
    await upload_photos(client, event, 4)

    await asyncio.gather(*(upload_photo(client, event) for _ in range(10)))

    assert await get_points(client) == 10


async def test_removal_revokes_the_award_and_promotes_no_other_photo(client, event):
    photos = await upload_photos(client, event, 6)

    await client.delete(f"/photos/{photos[0]['id']}")

    assert await get_points(client) == 8


async def test_removing_an_unawarded_photo_revokes_nothing(client, event):
    photos = await upload_photos(client, event, 6)

    await client.delete(f"/photos/{photos[5]['id']}")

    assert await get_points(client) == 10


async def test_later_upload_earns_the_revoked_points_again(client, event):
    photos = await upload_photos(client, event, 5)
    await client.delete(f"/photos/{photos[0]['id']}")

    await upload_photo(client, event)

    assert await get_points(client) == 10


async def test_simultaneous_removals_revoke_once(factory, client, organizer_client, event):
    photo = await upload_photo(client, event)

    responses = await asyncio.gather(
        client.delete(f"/photos/{photo['id']}"),
        organizer_client.delete(f"/organizer/photos/{photo['id']}"),
    )

    assert sorted(response.status_code for response in responses) == [204, 404]
    assert sorted(await factory.fetch_all(select(PointEvent.points))) == [-2, 2]
