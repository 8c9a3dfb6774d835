from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.models.members import Member
from centroid.models.notifications import NewsPost, NotificationKind
from centroid.notifications.outbox import NotificationContent, enqueue_notification
from centroid.notifications.schemas import NewsRequest


async def send_news(
    session: AsyncSession, author_id: UUID, request: NewsRequest, now: datetime
) -> None:
    new_post_id = await session.scalar(
        insert(NewsPost)
        .values(
            id=request.id, title=request.title, body=request.body, author_id=author_id, sent_at=now
        )
        .on_conflict_do_nothing()
        .returning(NewsPost.id)
    )
    if new_post_id is None:
        return
    content = NotificationContent(
        key=f"news:{new_post_id}",
        kind=NotificationKind.NEWS,
        title=request.title,
        body=request.body,
    )
    await enqueue_notification(session, content, select(Member.id).where(Member.news_enabled), now)
