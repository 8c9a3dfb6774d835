from centroid.points.check_ins import check_in_pair


async def get_progress(client):
    return (await client.get("/me/progress")).raise_for_status().json()


async def get_points(client):
    return (await get_progress(client))["points"]


async def get_leaderboard(client, period="all_time"):
    return (await client.get("/leaderboard", params={"period": period})).raise_for_status().json()


async def list_ranking(client, period="all_time"):
    items = (await get_leaderboard(client, period))["items"]
    return [(entry["rank"], entry["member"]["name"], entry["points"]) for entry in items]


async def check_in_at_new_events(factory, context, first, second, event_count=1):
    for _ in range(event_count):
        event = await factory.create_event()
        async with context.database.open_session() as session:
            time_zone = context.settings.community_time_zone
            member_ids = (first.id, second.id)
            await check_in_pair(session, event.id, member_ids, context.clock.now(), time_zone)
            await session.commit()
