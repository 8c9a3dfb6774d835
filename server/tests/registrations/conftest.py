import pytest

from tests.registrations.helpers import CallInterceptor


@pytest.fixture
async def event(factory):
    return await factory.create_event(title="Demo night")


@pytest.fixture
def interceptor(context, monkeypatch):
    return CallInterceptor(context.booking_platform, monkeypatch)
