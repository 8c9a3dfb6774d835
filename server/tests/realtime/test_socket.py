"""The sockets connect to a second app, so each message crosses PostgreSQL as between processes."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import text
from websockets import ConnectionClosedOK, InvalidStatus, connect

from centroid.app import create_app
from centroid.models.members import MemberStatus
from centroid.notifications.delivery import deliver_pushes
from centroid.realtime.publishing import publish_member_change, publish_points_change
from tests.notifications.helpers import list_inbox, notify_member
from tests.servers import serve_app


@pytest.fixture
async def open_socket(context):
    async with serve_app(create_app(context)) as port, AsyncExitStack() as sockets:
        yield lambda token: sockets.enter_async_context(
            connect(f"ws://127.0.0.1:{port}/ws?token={token}", proxy=None)
        )


@pytest.fixture
async def socket(open_socket, client):
    return await open_socket(await create_socket_token(client))


async def create_socket_token(client):
    return (await client.post("/ws/token")).json()["token"]


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), timeout=30))


async def announce_points(database, member_ids):
    async with database.open_session() as session:
        await publish_points_change(session, member_ids)
        await session.commit()


async def test_registration_broadcasts_the_attendee_count(factory, organizer_client, socket):
    event = await factory.create_event()

    await organizer_client.post(f"/events/{event.id}/register")

    assert await receive_message(socket) == {
        "type": "attendees.updated",
        "eventId": str(event.id),
        "attendeeCount": 1,
    }


async def test_member_learns_of_their_own_points(database, member, socket):
    await announce_points(database, [member.id])

    assert await receive_message(socket) == {"type": "member.updated"}


async def test_others_learn_only_that_points_changed(factory, database, socket):
    other_member = await factory.create_member()

    await announce_points(database, [other_member.id])

    assert await receive_message(socket) == {"type": "points.updated"}


async def test_rolled_back_change_sends_nothing(database, member, socket):
    async with database.open_session() as session:
        await publish_member_change(session, member.id)

    await announce_points(database, [])

    assert await receive_message(socket) == {"type": "points.updated"}


async def test_push_arrives_through_the_socket(context, member, client, socket):
    await client.put("/me/device-token", json={"token": "phone", "platform": "ios"})
    await notify_member(context, member)

    await deliver_pushes(context)

    [notification] = await list_inbox(client)
    assert await receive_message(socket) == {
        "type": "notification.created",
        "notification": notification,
    }


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/me")])
async def test_leaving_closes_the_socket(client, socket, method, path):
    await client.request(method, path)

    with pytest.raises(ConnectionClosedOK):
        await receive_message(socket)


async def test_suspension_closes_the_socket(member, organizer_client, socket):
    await organizer_client.put(f"/organizer/suspensions/{member.id}")

    with pytest.raises(ConnectionClosedOK):
        await receive_message(socket)


async def test_signing_out_keeps_the_socket_of_another_device(factory, database, member, socket):
    other_device_client = await factory.create_client(member)

    await other_device_client.post("/auth/signout")
    await announce_points(database, [])

    assert await receive_message(socket) == {"type": "points.updated"}


async def test_sockets_resume_after_the_database_connection_is_lost(
    database, client, open_socket, socket
):
    async with database.open_session() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )
    await asyncio.wait_for(socket.wait_closed(), timeout=30)

    new_socket = await open_socket(await create_socket_token(client))
    await announce_points(database, [])

    assert await receive_message(new_socket) == {"type": "points.updated"}


async def test_socket_token_expires_after_a_minute(clock, client, open_socket):
    token = await create_socket_token(client)
    clock.advance(seconds=60)

    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(token)


async def test_session_token_opens_no_socket(client, open_socket):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(client.headers["Authorization"].removeprefix("Bearer "))


async def test_suspended_member_opens_no_socket(factory, member, client, open_socket):
    token = await create_socket_token(client)
    await factory.update_row(member, status=MemberStatus.SUSPENDED)

    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(token)


async def test_socket_token_is_no_bearer_token(client):
    token = await create_socket_token(client)

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401
