import asyncio

import pytest

from tests.members.helpers import upload_profile_photo
from tests.photos.helpers import list_photo_files


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_other_members_can_load_the_photo(client, factory, size):
    photo_url = (await upload_profile_photo(client)).json()["photoUrl"]
    other_client = await factory.create_client(await factory.create_member())

    response = await other_client.get(photo_url, params={"size": size})

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


async def test_member_can_load_their_photo_during_setup(factory):
    client = await factory.create_client(await factory.create_member(profile_completed_at=None))
    photo_url = (await upload_profile_photo(client)).json()["photoUrl"]

    response = await client.get(photo_url)

    assert response.status_code == 200


async def test_blocker_can_load_the_photo_for_blocked_members(client, member, factory):
    photo_url = (await upload_profile_photo(client)).json()["photoUrl"]
    blocker = await factory.create_member()
    await factory.create_block(blocker, member)

    response = await (await factory.create_client(blocker)).get(photo_url)

    assert response.status_code == 200


async def test_replaced_photo_is_no_longer_served(client):
    previous_url = (await upload_profile_photo(client)).json()["photoUrl"]

    await upload_profile_photo(client)

    assert (await client.get(previous_url)).status_code == 404


async def test_concurrent_uploads_leave_only_the_current_files(client, context):
    await asyncio.gather(*(upload_profile_photo(client) for _ in range(4)))

    key = (await client.get("/me")).json()["photoUrl"].removeprefix("/profile-photos/")
    file_names = [path.name for path in list_photo_files(context)]
    assert file_names == [f"{key}-full.jpg", f"{key}-thumbnail.jpg"]


async def test_deleting_the_photo_removes_its_files(client, context):
    await upload_profile_photo(client)

    response = await client.delete("/me/photo")

    assert (response.json()["photoUrl"], list_photo_files(context)) == (None, [])


async def test_refused_upload_keeps_the_current_photo(client):
    photo_url = (await upload_profile_photo(client)).json()["photoUrl"]

    response = await upload_profile_photo(client, b"not an image")

    assert response.status_code == 415
    assert (await client.get(photo_url)).status_code == 200
