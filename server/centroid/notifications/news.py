"""News reaches the inboxes in batches, so that neither the request nor its locks last long."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.models.members import Member
from centroid.models.notifications import NewsPost, NotificationKind
from centroid.notifications.outbox import NotificationContent, enqueue_notification
from centroid.notifications.schemas import NewsRequest

BATCH_SIZE = 1000
MIN_MEMBER_ID = UUID(int=0)

OLDEST_UNFINISHED_POST = (
    select(NewsPost)
    .where(NewsPost.next_recipient_id.is_not(None))
    .order_by(NewsPost.sent_at)
    .limit(1)
)


async def send_news(
    session: AsyncSession, author_id: UUID, request: NewsRequest, now: datetime
) -> None:
    """Store the post and enqueue its first batch. `enqueue_remaining_news` adds the rest."""
    new_post = await session.scalar(
        insert(NewsPost)
        .values(
            id=request.id,
            title=request.title,
            body=request.body,
            author_id=author_id,
            sent_at=now,
            next_recipient_id=MIN_MEMBER_ID,
        )
        .on_conflict_do_nothing()
        .returning(NewsPost)
    )
    if new_post is not None:
        await _enqueue_next_batch(session, new_post)


async def enqueue_remaining_news(context: AppContext) -> None:
    async with context.database.open_session() as session:
        while post := await session.scalar(OLDEST_UNFINISHED_POST):
            await _enqueue_next_batch(session, post)
            await session.commit()


async def _enqueue_next_batch(session: AsyncSession, post: NewsPost) -> None:
    recipient_ids = select(Member.id).where(
        Member.news_enabled, Member.id >= post.next_recipient_id
    )
    next_batch_start = await session.scalar(
        recipient_ids.order_by(Member.id).offset(BATCH_SIZE).limit(1)
    )
    if next_batch_start is not None:
        recipient_ids = recipient_ids.where(Member.id < next_batch_start)
    content = NotificationContent(
        key=f"news:{post.id}", kind=NotificationKind.NEWS, title=post.title, body=post.body
    )
    await enqueue_notification(session, content, recipient_ids, post.sent_at)
    post.next_recipient_id = next_batch_start
