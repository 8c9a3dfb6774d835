from datetime import timedelta
from uuid import UUID

import pytest

from centroid.models.members import MemberStatus
from centroid.models.points import ALL_TIME_PERIOD, PointTotal
from tests.factories import START_TIME
from tests.photos.helpers import create_started_event, upload_photo
from tests.points.helpers import get_leaderboard, get_progress, list_ranking


async def set_points(factory, member, points, reached_at=START_TIME):
    await factory.insert_row(
        PointTotal(
            member_id=member.id, period=ALL_TIME_PERIOD, points=points, reached_at=reached_at
        )
    )


async def create_ranked_member(factory, points, reached_at=START_TIME, **columns):
    member = await factory.create_member(**columns)
    await set_points(factory, member, points, reached_at)
    return member


async def test_rank_orders_by_points_then_earlier_time_then_id(factory, client):
    later = START_TIME + timedelta(seconds=1)
    await create_ranked_member(factory, 10, later, name="Later", id=UUID(int=1))
    await create_ranked_member(factory, 10, name="Higher id", id=UUID(int=3))
    await create_ranked_member(factory, 10, name="Lower id", id=UUID(int=2))
    await create_ranked_member(factory, 12, later, name="Most points", id=UUID(int=4))

    assert await list_ranking(client) == [
        (1, "Most points", 12),
        (2, "Lower id", 10),
        (3, "Higher id", 10),
        (4, "Later", 10),
    ]


async def test_own_rank_agrees_with_the_list_for_every_tie(factory, client):
    members = [
        await create_ranked_member(factory, points, START_TIME + timedelta(seconds=seconds))
        for points in (10, 20)
        for seconds in (0, 0, 1, 1)
    ]
    listed_ranks = {name: rank for rank, name, _ in await list_ranking(client)}

    own_ranks = {
        member.name: (await get_progress(await factory.create_client(member)))["rank"]
        for member in members
    }

    assert own_ranks == listed_ranks


async def test_member_who_reaches_a_total_later_ranks_lower(factory, clock, client):
    event = await create_started_event(factory)
    other_client = await factory.create_client(await factory.create_member(name="Mei Lin"))

    for uploader_client in (client, other_client, other_client, client):
        clock.advance(seconds=1)
        await upload_photo(uploader_client, event)

    assert await list_ranking(client) == [(1, "Mei Lin", 4), (2, "Alex Moreno", 4)]


async def test_viewer_outside_the_top_50_gets_their_own_row(factory, client, member):
    for _ in range(52):
        await create_ranked_member(factory, 20)
    await set_points(factory, member, 10)

    leaderboard = await get_leaderboard(client)

    assert len(leaderboard["items"]) == 50
    assert (leaderboard["viewerEntry"]["rank"], leaderboard["viewerEntry"]["points"]) == (53, 10)


async def test_member_whose_points_were_all_revoked_is_unranked(factory, client):
    photo = await upload_photo(client, await create_started_event(factory))

    await client.delete(f"/photos/{photo['id']}")

    assert await get_leaderboard(client) == {"items": [], "viewerEntry": None}


async def test_hidden_member_is_ranked(factory, client):
    await create_ranked_member(factory, 10, name="Mei Lin", hidden_from_lists=True)

    assert await list_ranking(client) == [(1, "Mei Lin", 10)]


async def test_ranks_skip_members_whom_the_viewer_may_not_see(factory, client, member):
    suspended = await create_ranked_member(factory, 20, status=MemberStatus.SUSPENDED)
    await create_ranked_member(factory, 20, status=MemberStatus.SUSPENDED)
    await factory.create_block(member, suspended)
    await factory.create_block(member, await create_ranked_member(factory, 20))
    await factory.create_block(await create_ranked_member(factory, 20), member)
    await factory.create_block(member, await create_ranked_member(factory, 2))
    await set_points(factory, member, 10)

    assert await list_ranking(client) == [(1, "Alex Moreno", 10)]
    assert (await get_progress(client))["rank"] == 1


async def test_unknown_period_is_named(client):
    response = await client.get("/leaderboard?period=week")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["period"])


@pytest.mark.parametrize("member_count", [1, 10])
async def test_leaderboard_takes_three_statements(factory, client, count_queries, member_count):
    for _ in range(member_count):
        await create_ranked_member(factory, 10)

    assert await count_queries(client.get("/leaderboard?period=all_time")) == 3
