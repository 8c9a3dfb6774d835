import pytest

from centroid.notifications.inbox import delete_old_notifications
from tests.notifications.helpers import list_inbox, notify_member


async def test_inbox_lists_the_newest_first(context, clock, member, client):
    await notify_member(context, member, title="First")
    clock.advance(minutes=1)
    await notify_member(context, member, title="Second")

    assert [item["title"] for item in await list_inbox(client)] == ["Second", "First"]


async def test_inbox_holds_no_notification_of_another_member(context, member, organizer_client):
    await notify_member(context, member)

    assert await list_inbox(organizer_client) == []


async def test_only_the_named_notifications_become_read(context, member, client):
    await notify_member(context, member)
    await notify_member(context, member)
    first_id = (await list_inbox(client))[0]["id"]

    await client.post("/notifications/read", json={"ids": [first_id]})

    assert [item["isRead"] for item in await list_inbox(client)] == [True, False]


async def test_another_member_cannot_mark_a_notification_read(
    context, member, client, organizer_client
):
    await notify_member(context, member)
    [notification] = await list_inbox(client)

    await organizer_client.post("/notifications/read", json={"ids": [notification["id"]]})

    assert await list_inbox(client) == [notification]


@pytest.mark.parametrize(("age_days", "expected_count"), [(180, 1), (181, 0)])
async def test_notifications_are_kept_for_180_days(
    context, factory, clock, member, age_days, expected_count
):
    await notify_member(context, member)
    clock.advance(days=age_days)

    await delete_old_notifications(context)

    assert len(await list_inbox(await factory.create_client(member))) == expected_count


async def test_inbox_takes_two_queries(context, member, client, count_queries):
    for _ in range(5):
        await notify_member(context, member)

    assert await count_queries(client.get("/notifications")) == 2
