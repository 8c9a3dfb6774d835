from fastapi import APIRouter, Depends

from centroid.auth.dependencies import (
    CurrentIdentity,
    CurrentMember,
    CurrentOrganizer,
    get_active_member,
)
from centroid.core.pagination import Cursor, Page
from centroid.dependencies import Context, DatabaseSession
from centroid.notifications import device_tokens, inbox, news, reminders
from centroid.notifications.schemas import (
    DeviceTokenRequest,
    InboxNotification,
    MarkReadRequest,
    NewsRequest,
    ReminderList,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    viewer: CurrentMember, session: DatabaseSession, cursor: Cursor = None
) -> Page[InboxNotification]:
    return await inbox.list_notifications(session, viewer.id, cursor)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: MarkReadRequest, viewer: CurrentMember, session: DatabaseSession
) -> None:
    await inbox.mark_notifications_read(session, viewer.id, body.ids)


@router.get("/me/reminders")
async def list_reminders(
    viewer: CurrentMember, session: DatabaseSession, context: Context
) -> ReminderList:
    items = await reminders.list_future_reminders(session, viewer.id, context.clock.now())
    return ReminderList(items=items)


@router.put("/me/device-token", status_code=204, dependencies=[Depends(get_active_member)])
async def register_device_token(
    body: DeviceTokenRequest,
    identity: CurrentIdentity,
    session: DatabaseSession,
    context: Context,
) -> None:
    await device_tokens.register_device_token(session, identity, body, context.clock.now())


@router.delete("/me/device-token", status_code=204)
async def unregister_device_token(identity: CurrentIdentity, session: DatabaseSession) -> None:
    await device_tokens.unregister_device_token(session, identity.session_id)


@router.post("/organizer/news", status_code=204)
async def send_news(
    body: NewsRequest, organizer: CurrentOrganizer, session: DatabaseSession, context: Context
) -> None:
    await news.send_news(session, organizer.id, body, context.clock.now())
