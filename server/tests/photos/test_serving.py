import pytest

from centroid.models.members import MemberStatus
from tests.images.helpers import create_jpeg, open_image
from tests.photos.helpers import post_photo, upload_photo


@pytest.fixture
async def photo_url(client, event):
    return (await upload_photo(client, event))["url"]


@pytest.mark.parametrize(
    ("query", "expected_size"), [("", (1024, 768)), ("?size=thumbnail", (512, 384))]
)
async def test_photo_is_served_in_the_requested_size(client, event, query, expected_size):
    photo = (await post_photo(client, event, create_jpeg((1024, 768)))).json()

    response = await client.get(photo["url"] + query)

    assert open_image(response.content).size == expected_size


async def test_photo_is_a_privately_cacheable_jpeg(viewer_client, photo_url):
    response = await viewer_client.get(photo_url)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "private, max-age=86400, immutable"


async def test_photo_needs_a_session(anonymous_client, photo_url):
    assert (await anonymous_client.get(photo_url)).status_code == 401


async def test_blocked_members_photo_is_not_found(
    factory, member, viewer, viewer_client, photo_url
):
    await factory.create_block(viewer, member)

    assert (await viewer_client.get(photo_url)).status_code == 404


async def test_blockers_photo_is_not_found(factory, member, viewer, viewer_client, photo_url):
    await factory.create_block(member, viewer)

    assert (await viewer_client.get(photo_url)).status_code == 404


async def test_suspended_members_photo_is_not_found(factory, member, viewer_client, photo_url):
    await factory.update_row(member, status=MemberStatus.SUSPENDED)

    assert (await viewer_client.get(photo_url)).status_code == 404


async def test_deleted_photo_is_not_found(client, event):
    photo = await upload_photo(client, event)

    await client.delete(f"/photos/{photo['id']}")

    assert (await client.get(photo["url"])).status_code == 404


@pytest.mark.parametrize("key", ["%2E%2E", "%00", "a" * 32 + "%0A", "A" * 32])
async def test_malformed_storage_key_is_not_found(client, key):
    assert (await client.get(f"/photos/{key}")).status_code == 404


async def test_serving_takes_two_statements(viewer_client, photo_url, count_queries):
    assert await count_queries(viewer_client.get(f"{photo_url}?size=thumbnail")) == 2
