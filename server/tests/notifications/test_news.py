import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from centroid.models.members import Member, MemberStatus
from centroid.models.notifications import Notification
from centroid.notifications import news
from tests.notifications.helpers import list_inbox, send_news

MAX_MEMBER_ID = UUID(int=2**128 - 1)


async def test_news_reaches_a_member(client, organizer_client):
    await send_news(organizer_client, title="  New\nvenue ", body="<b>Canal Yard</b>")

    [item] = await list_inbox(client)
    assert (item["kind"], item["title"], item["body"]) == ("news", "New venue", "<b>Canal Yard</b>")


async def test_toggle_turns_news_off(factory, member, client, organizer_client):
    await factory.update_row(member, news_enabled=False)

    await send_news(organizer_client)

    assert await list_inbox(client) == []


async def test_suspended_member_gets_no_news(factory, member, organizer_client):
    await factory.update_row(member, status=MemberStatus.SUSPENDED)

    await send_news(organizer_client)

    assert member.id not in await factory.fetch_all(select(Notification.member_id))


async def test_double_submit_sends_once(client, organizer_client):
    news_id = str(uuid4())

    await asyncio.gather(*(send_news(organizer_client, id=news_id) for _ in range(2)))

    assert len(await list_inbox(client)) == 1


@pytest.fixture
async def three_batches_of_members(monkeypatch, factory, organizer_client):
    monkeypatch.setattr(news, "BATCH_SIZE", 2)
    for _ in range(4):
        await factory.create_member()


@pytest.mark.usefixtures("three_batches_of_members")
async def test_request_enqueues_only_the_first_batch(factory, organizer_client):
    await send_news(organizer_client)

    assert len(await factory.fetch_all(select(Notification))) == 2


@pytest.mark.usefixtures("three_batches_of_members")
async def test_job_enqueues_news_for_all_other_members(factory, context, organizer_client):
    await send_news(organizer_client)

    await news.enqueue_remaining_news(context)

    recipient_ids = await factory.fetch_all(select(Notification.member_id))
    assert sorted(recipient_ids) == sorted(await factory.fetch_all(select(Member.id)))


@pytest.mark.usefixtures("three_batches_of_members")
async def test_toggle_turns_news_off_in_a_later_batch(factory, context, organizer_client):
    last_member = await factory.create_member(id=MAX_MEMBER_ID, news_enabled=False)
    await send_news(organizer_client)

    await news.enqueue_remaining_news(context)

    assert await list_inbox(await factory.create_client(last_member)) == []


@pytest.mark.usefixtures("three_batches_of_members")
async def test_finished_news_does_not_reach_a_later_member(factory, context, organizer_client):
    await send_news(organizer_client)
    await news.enqueue_remaining_news(context)
    later_client = await factory.create_client(await factory.create_member(id=MAX_MEMBER_ID))

    await news.enqueue_remaining_news(context)

    assert await list_inbox(later_client) == []


async def test_news_at_the_length_limits_is_accepted(organizer_client):
    response = await send_news(organizer_client, title="🎉" * 60, body="🎉" * 200)

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("field", "value"), [("title", "a" * 61), ("title", "  "), ("body", "a" * 201), ("body", "\0")]
)
async def test_invalid_news_names_the_field(organizer_client, field, value):
    response = await send_news(organizer_client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
