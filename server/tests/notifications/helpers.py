from uuid import uuid4

from sqlalchemy import select

from centroid.models.members import Member
from centroid.models.notifications import NotificationKind
from centroid.notifications.outbox import NotificationContent, enqueue_notification


async def notify_member(context, member, kind=NotificationKind.NEWS, **fields):
    defaults = {"key": str(uuid4()), "kind": kind, "title": "New venue", "body": "See you there."}
    recipient_ids = select(Member.id).where(Member.id == member.id)
    async with context.database.open_session() as session:
        content = NotificationContent(**defaults | fields)
        await enqueue_notification(session, content, recipient_ids, context.clock.now())
        await session.commit()


async def list_inbox(client):
    return (await client.get("/notifications")).json()["items"]


async def send_news(organizer_client, **fields):
    defaults = {"id": str(uuid4()), "title": "New venue", "body": "See you there."}
    return await organizer_client.post("/organizer/news", json=defaults | fields)
