"""Reads saved entries, which both a profile and the Saved list show."""

from uuid import UUID

from sqlalchemy import JSON, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.records import find_record
from centroid.members.schemas import EVENT_REFERENCE_COLUMNS, SavedEntry
from centroid.members.visibility import VIEWER_ID
from centroid.models.events import Event
from centroid.models.saved_people import SavedPerson

MEETING_EVENT = (
    select(*EVENT_REFERENCE_COLUMNS)
    .where(Event.id == SavedPerson.event_id)
    .correlate(SavedPerson)
    .subquery("meeting_event")
)

# The only statement that returns notes, and only to their owner.
VIEWER_SAVED_ENTRIES = select(
    SavedPerson.note,
    SavedPerson.version,
    SavedPerson.source,
    SavedPerson.created_at.label("saved_at"),
    SavedPerson.updated_at,
    select(func.to_json(MEETING_EVENT.table_valued(), type_=JSON)).label("event"),
).where(SavedPerson.owner_id == VIEWER_ID)


async def find_saved_entry(
    session: AsyncSession, viewer_id: UUID, member_id: UUID
) -> SavedEntry | None:
    statement = VIEWER_SAVED_ENTRIES.where(SavedPerson.saved_id == member_id)
    record = await find_record(session, statement, {"viewer_id": viewer_id})
    return SavedEntry.model_validate(record) if record else None
