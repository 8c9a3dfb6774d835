import pytest

from tests.photos.helpers import JPEG, create_started_event, upload_photo


@pytest.fixture
async def target(factory):
    return await factory.create_member(name="Tom Becker")


@pytest.fixture
async def target_client(factory, target):
    return await factory.create_client(target)


@pytest.fixture
async def event(factory):
    return await create_started_event(factory)


@pytest.fixture
async def photo(target_client, event):
    return await upload_photo(target_client, event)


@pytest.fixture
async def profile_photo_url(target_client):
    return (await target_client.put("/me/photo", files={"file": JPEG})).json()["photoUrl"]
