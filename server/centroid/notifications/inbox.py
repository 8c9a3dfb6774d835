from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.core.pagination import Page, Paginator
from centroid.models.notifications import Notification
from centroid.notifications.schemas import InboxNotification

RETENTION_PERIOD = timedelta(days=180)

PAGINATOR = Paginator(Notification.created_at, Notification.id, page_size=30, descending=True)


async def list_notifications(
    session: AsyncSession, member_id: UUID, cursor: str | None
) -> Page[InboxNotification]:
    statement = select(Notification.__table__).where(Notification.member_id == member_id)
    return await PAGINATOR.fetch_page(session, statement, cursor, InboxNotification.model_validate)


async def mark_notifications_read(
    session: AsyncSession, member_id: UUID, notification_ids: list[UUID]
) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.member_id == member_id, Notification.id.in_(notification_ids))
        .values(is_read=True)
    )


async def delete_old_notifications(context: AppContext) -> None:
    cutoff = context.clock.now() - RETENTION_PERIOD
    async with context.database.open_session() as session:
        await session.execute(delete(Notification).where(Notification.created_at < cutoff))
        await session.commit()
