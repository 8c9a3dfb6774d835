import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.images.helpers import create_jpeg
from tests.photos.helpers import (
    JPEG,
    insert_photo_rows,
    list_photo_files,
    list_photo_ids,
    post_photo,
    upload_photo,
)
from tests.points.helpers import get_points


async def test_upload_returns_the_photo_and_its_points(client, member, event):
    response = await post_photo(client, event)

    photo = response.json()
    assert response.status_code == 201
    assert (photo["width"], photo["height"], photo["pointsAwarded"]) == (64, 48, 2)
    assert photo["uploader"]["id"] == str(member.id)


async def test_upload_accepts_the_multipart_body_of_react_native(client, event):
    body = (
        b'--boundary\r\ncontent-disposition: form-data; name="uploadId"\r\n'
        b"Content-Length: 1\r\n\r\n1\r\n"
        b'--boundary\r\ncontent-disposition: form-data; name="file"; filename="caf%C3%A9.jpg"\r\n'
        b"Content-Type: image/jpeg\r\nContent-Length: %d\r\n\r\n".replace(b"%d", b"%d" % len(JPEG))
    )

    response = await client.post(
        f"/events/{event.id}/photos",
        content=body + JPEG + b"\r\n--boundary--\r\n",
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("time_since_start", "expected_status"),
    [
        (timedelta(seconds=-1), 409),
        (timedelta(0), 201),
        (timedelta(days=7, hours=3), 201),
        (timedelta(days=7, hours=3, seconds=1), 410),
    ],
)
async def test_uploads_are_open_from_the_start_until_seven_days_after_the_end(
    factory, client, time_since_start, expected_status
):
    event = await factory.create_event(starts_in=-time_since_start)

    response = await post_photo(client, event)

    assert response.status_code == expected_status


@pytest.mark.parametrize("options", [{"image_format": "PNG"}, {"progressive": True}])
async def test_fully_decoded_format_is_accepted_at_phone_camera_size(client, event, options):
    response = await post_photo(client, event, create_jpeg(size=(4032, 3024), **options))

    assert (response.json()["width"], response.json()["height"]) == (2048, 1536)


async def test_cancelled_event_takes_no_photos(factory, client, event):
    await factory.update_row(event, is_cancelled=True)

    response = await post_photo(client, event)

    assert (response.status_code, response.json()["code"]) == (410, "uploads_closed")


async def test_upload_to_an_unknown_event_is_not_found(client):
    response = await client.post(f"/events/{uuid4()}/photos", files={"file": JPEG})

    assert response.status_code == 404


async def test_retry_returns_the_first_response(client, event):
    first = await post_photo(client, event, uploadId="1")

    retry = await post_photo(client, event, uploadId="1")

    assert retry.json() == first.json()


async def test_simultaneous_retries_make_one_photo(client, context, event):
    responses = await asyncio.gather(*(post_photo(client, event, uploadId="1") for _ in range(6)))

    assert {response.json()["id"] for response in responses} == {
        *await list_photo_ids(client, event)
    }
    assert await get_points(client) == 2
    assert len(list_photo_files(context)) == 2


async def test_upload_ids_of_different_members_do_not_collide(client, viewer_client, event):
    await post_photo(client, event, uploadId="1")

    await post_photo(viewer_client, event, uploadId="1")

    assert len(await list_photo_ids(client, event)) == 2


async def test_retry_does_not_restore_a_removed_photo(client, event):
    photo = (await post_photo(client, event, uploadId="1")).json()
    await client.delete(f"/photos/{photo['id']}")

    await post_photo(client, event, uploadId="1")

    assert await list_photo_ids(client, event) == []


async def test_limit_of_100_photos_holds_under_parallel_uploads(
    factory, context, client, member, event
):
    await insert_photo_rows(factory, member, event, 99)

    responses = await asyncio.gather(*(post_photo(client, event) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(list_photo_files(context)) == 2


async def test_deleted_photo_does_not_count_towards_the_limit(factory, client, member, event):
    await insert_photo_rows(factory, member, event, 99)
    photo = await upload_photo(client, event)
    await client.delete(f"/photos/{photo['id']}")

    response = await post_photo(client, event)

    assert response.status_code == 201
