from uuid import UUID

from fastapi import APIRouter

from centroid.auth.dependencies import CurrentMember
from centroid.core.pagination import Cursor, Page
from centroid.dependencies import Context, DatabaseSession
from centroid.events import service
from centroid.events.schemas import EventDetail, EventScope, EventSummary

router = APIRouter(tags=["events"])


@router.get("/events")
async def list_events(
    viewer: CurrentMember,
    session: DatabaseSession,
    context: Context,
    scope: EventScope = EventScope.UPCOMING,
    cursor: Cursor = None,
) -> Page[EventSummary]:
    return await service.list_events(session, viewer.id, scope, cursor, context.clock.now())


@router.get("/events/{event_id}")
async def get_event(
    event_id: UUID, viewer: CurrentMember, session: DatabaseSession, context: Context
) -> EventDetail:
    return await service.get_event_detail(session, viewer.id, event_id, context.clock.now())
