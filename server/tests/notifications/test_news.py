import asyncio
from uuid import uuid4

import pytest

from tests.notifications.helpers import list_inbox, send_news


async def test_news_reaches_a_member(client, organizer_client):
    await send_news(organizer_client, title="  New\nvenue ", body="<b>Canal Yard</b>")

    [item] = await list_inbox(client)
    assert (item["kind"], item["title"], item["body"]) == ("news", "New venue", "<b>Canal Yard</b>")


async def test_toggle_turns_news_off(factory, member, client, organizer_client):
    await factory.update_row(member, news_enabled=False)

    await send_news(organizer_client)

    assert await list_inbox(client) == []


async def test_double_submit_sends_once(client, organizer_client):
    news_id = str(uuid4())

    await asyncio.gather(*(send_news(organizer_client, id=news_id) for _ in range(2)))

    assert len(await list_inbox(client)) == 1


async def test_news_at_the_length_limits_is_accepted(organizer_client):
    response = await send_news(organizer_client, title="🎉" * 60, body="🎉" * 200)

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("field", "value"), [("title", "a" * 61), ("title", "  "), ("body", "a" * 201), ("body", "\0")]
)
async def test_invalid_news_names_the_field(organizer_client, field, value):
    response = await send_news(organizer_client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
