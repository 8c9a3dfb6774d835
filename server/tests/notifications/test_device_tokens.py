import asyncio

import pytest
from sqlalchemy import delete

from centroid.models.notifications import DeviceToken, NotificationKind
from centroid.notifications.delivery import deliver_pushes
from tests.lock_waits import wait_for_blocked_connections
from tests.notifications.helpers import notify_member


async def register_token(client, token):
    response = await client.put("/me/device-token", json={"token": token, "platform": "android"})
    response.raise_for_status()


async def list_pushed_tokens(context):
    await deliver_pushes(context)
    return sorted(push.device_token for push in context.push_sender.sent_pushes)


async def test_each_device_gets_a_push(context, factory, member, device_client):
    await register_token(await factory.create_client(member), "tablet")

    await notify_member(context, member)

    assert await list_pushed_tokens(context) == ["phone", "tablet"]


async def test_new_token_replaces_the_previous_one(context, member, device_client):
    await register_token(device_client, "renewed")

    await notify_member(context, member)

    assert await list_pushed_tokens(context) == ["renewed"]


async def test_registering_again_keeps_queued_pushes(context, member, device_client):
    await notify_member(context, member)

    await register_token(device_client, "phone")

    assert await list_pushed_tokens(context) == ["phone"]


async def test_next_member_on_a_device_gets_no_push_of_the_previous_one(
    context, member, device_client, organizer_client
):
    await notify_member(context, member)

    await register_token(organizer_client, "phone")

    assert await list_pushed_tokens(context) == []


async def test_unregistered_token_gets_no_push(context, member, device_client):
    await device_client.delete("/me/device-token")

    await notify_member(context, member)

    assert await list_pushed_tokens(context) == []


async def test_signing_out_removes_the_token(context, member, device_client):
    await device_client.post("/auth/signout")

    await notify_member(context, member)

    assert await list_pushed_tokens(context) == []


@pytest.mark.parametrize("kind", [NotificationKind.NEWS, NotificationKind.EVENT_CANCELLED])
async def test_token_that_is_being_removed_does_not_fail_the_notification(
    context, factory, database, member, device_client, kind
):
    await register_token(await factory.create_client(member), "tablet")

    async with database.open_session() as session:
        await session.execute(delete(DeviceToken).where(DeviceToken.token == "phone"))
        notification = asyncio.create_task(notify_member(context, member, kind))
        await wait_for_blocked_connections(database, 1)
        await session.commit()
    await notification

    assert await list_pushed_tokens(context) == ["tablet"]
