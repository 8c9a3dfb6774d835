import pytest


@pytest.fixture
async def device_client(client):
    """`client`, with the device token "phone" registered."""
    response = await client.put("/me/device-token", json={"token": "phone", "platform": "ios"})
    response.raise_for_status()
    return client
