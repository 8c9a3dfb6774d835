from sqlalchemy import select

from centroid.models.notifications import Notification


async def list_events(client, scope="upcoming"):
    response = await client.get("/events", params={"scope": scope})
    return response.raise_for_status().json()["items"]


async def list_titles(client, scope="upcoming"):
    return [event["title"] for event in await list_events(client, scope)]


async def get_event(client, event):
    return (await client.get(f"/events/{event.id}")).raise_for_status().json()


def get_date(pretix, event):
    return pretix.dates[int(event.external_id)]


async def list_notifications(factory, member):
    notifications = await factory.fetch_all(
        select(Notification)
        .where(Notification.member_id == member.id)
        .order_by(Notification.created_at)
    )
    return [(row.kind, row.title, row.body) for row in notifications]
