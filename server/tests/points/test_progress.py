import pytest

from tests.photos.helpers import create_started_event, upload_photos
from tests.points.helpers import check_in_at_new_events, get_progress


async def list_earned_titles(client):
    badges = (await get_progress(client))["badges"]
    return [badge["title"] for badge in badges if badge["earnedAt"]]


async def get_photographer_badge(client):
    return (await get_progress(client))["badges"][3]


async def test_new_member_is_unranked(client):
    progress = await get_progress(client)

    assert (progress["points"], progress["rank"], progress["latestCheckIn"]) == (0, None, None)


async def test_progress_counts_points_and_check_ins(factory, context, client, member):
    for _ in range(2):
        await check_in_at_new_events(factory, context, member, await factory.create_member())

    progress = await get_progress(client)

    assert (progress["points"], progress["rank"], progress["checkInCount"]) == (20, 1, 2)
    assert [(badge["progress"], badge["threshold"]) for badge in progress["badges"]] == [
        (1, 1),
        (2, 5),
        (2, 20),
        (0, 10),
    ]


async def test_progress_shows_the_latest_check_in(factory, context, clock, client, member):
    other = await factory.create_member()
    await check_in_at_new_events(factory, context, member, other)
    clock.advance(days=1)
    await check_in_at_new_events(factory, context, member, other)

    progress = await get_progress(client)

    assert progress["latestCheckIn"]["createdAt"] == "2027-03-11T12:00:00Z"


@pytest.mark.parametrize(
    ("check_in_count", "expected_titles"),
    [
        (0, []),
        (1, ["First Check-in"]),
        (4, ["First Check-in"]),
        (5, ["First Check-in", "Regular"]),
        (19, ["First Check-in", "Regular"]),
        (20, ["First Check-in", "Regular", "Fixture"]),
    ],
)
async def test_check_in_badges_are_earned_at_their_thresholds(
    factory, context, client, member, check_in_count, expected_titles
):
    other = await factory.create_member()

    await check_in_at_new_events(factory, context, member, other, check_in_count)

    assert await list_earned_titles(client) == expected_titles


async def test_photographer_counts_unawarded_photos(factory, client):
    await upload_photos(client, await create_started_event(factory), 10)

    assert await list_earned_titles(client) == ["Photographer"]


async def test_photographer_does_not_count_removed_photos(factory, client):
    event = await create_started_event(factory)
    photos = await upload_photos(client, event, 9)
    await client.delete(f"/photos/{photos[0]['id']}")

    await upload_photos(client, event, 1)

    badge = await get_photographer_badge(client)
    assert (badge["progress"], badge["earnedAt"]) == (9, None)


async def test_badge_is_permanent(factory, client):
    photos = await upload_photos(client, await create_started_event(factory), 10)

    await client.delete(f"/photos/{photos[0]['id']}")

    badge = await get_photographer_badge(client)
    assert (badge["progress"], badge["earnedAt"]) == (10, "2027-03-10T12:00:00Z")
