import pytest
from sqlalchemy import select

from centroid.auth.sessions import delete_expired_sessions
from centroid.models.auth import AuthSession


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, 200), (1, 401)])
async def test_unused_session_lasts_90_days(client, clock, extra_seconds, expected_status):
    clock.advance(days=90, seconds=extra_seconds)

    response = await client.get("/me")

    assert response.status_code == expected_status


async def test_use_extends_the_session(client, clock):
    clock.advance(days=89)
    await client.get("/me")
    clock.advance(days=89)

    response = await client.get("/me")

    assert response.status_code == 200


async def test_only_expired_sessions_are_deleted(factory, context, clock, member):
    await factory.create_client(member)
    clock.advance(days=90, seconds=1)
    await factory.create_client(member)

    await delete_expired_sessions(context)

    assert await factory.fetch_all(select(AuthSession.last_used_at)) == [clock.now()]
