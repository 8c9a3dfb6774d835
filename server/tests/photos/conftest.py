import pytest

from tests.photos.helpers import create_started_event


@pytest.fixture
async def event(factory):
    return await create_started_event(factory)


@pytest.fixture
async def viewer(factory):
    return await factory.create_member()


@pytest.fixture
async def viewer_client(factory, viewer):
    return await factory.create_client(viewer)
