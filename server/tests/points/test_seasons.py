from datetime import UTC, datetime

from tests.photos.helpers import create_started_event, upload_photo
from tests.points.helpers import list_ranking

# Midnight in London, which is on summer time by then.
SECOND_QUARTER_START = datetime(2027, 3, 31, 23, tzinfo=UTC)


async def upload_on_both_sides_of_the_season_start(factory, clock, client):
    clock.time = SECOND_QUARTER_START
    clock.advance(seconds=-1)
    event = await create_started_event(factory)
    first_quarter_photo = await upload_photo(client, event)
    clock.advance(seconds=1)
    await upload_photo(client, event)
    return first_quarter_photo


async def test_season_is_a_calendar_quarter_in_the_community_time_zone(factory, clock, client):
    await upload_on_both_sides_of_the_season_start(factory, clock, client)

    assert await list_ranking(client, "season") == [(1, "Alex Moreno", 2)]
    assert await list_ranking(client, "all_time") == [(1, "Alex Moreno", 4)]


async def test_revocation_applies_to_the_season_of_the_award(factory, clock, client):
    first_quarter_photo = await upload_on_both_sides_of_the_season_start(factory, clock, client)

    await client.delete(f"/photos/{first_quarter_photo['id']}")

    assert await list_ranking(client, "season") == [(1, "Alex Moreno", 2)]
    assert await list_ranking(client, "all_time") == [(1, "Alex Moreno", 2)]
