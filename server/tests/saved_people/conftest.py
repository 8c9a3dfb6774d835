import pytest


@pytest.fixture
async def mei(factory):
    return await factory.create_member(name="Mei Lin")


@pytest.fixture
def entry_path(mei):
    return f"/saved/{mei.id}"
