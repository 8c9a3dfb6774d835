from uuid import UUID

from fastapi import APIRouter

from centroid.auth.dependencies import CurrentMember
from centroid.dependencies import Context, DatabaseSession
from centroid.events.visibility import get_visible_event
from centroid.suggestions import service
from centroid.suggestions.schemas import NextEventSuggestions, Suggestions

router = APIRouter(tags=["suggestions"])


@router.get("/events/{event_id}/suggestions")
async def list_suggestions(
    event_id: UUID, viewer: CurrentMember, session: DatabaseSession
) -> Suggestions:
    event = await get_visible_event(session, viewer.id, event_id)
    return Suggestions(items=await service.list_suggestions(session, viewer, event.id))


@router.get("/suggestions")
async def get_next_event_suggestions(
    viewer: CurrentMember, session: DatabaseSession, context: Context
) -> NextEventSuggestions:
    return await service.get_next_event_suggestions(session, viewer, context.clock.now())
