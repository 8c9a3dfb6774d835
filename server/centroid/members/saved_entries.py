"""Reads saved entries, which both a profile and the Saved list show."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from centroid.core.records import Record, find_record
from centroid.members.schemas import SavedEntry
from centroid.members.visibility import VIEWER_ID
from centroid.models.events import Event
from centroid.models.saved_people import SavedPerson

EVENT_REFERENCE: Bundle[Any] = Bundle(
    "event", Event.id, Event.type, Event.title, Event.starts_at, Event.ends_at, Event.time_zone
)

# The only statement that returns notes, and only to their owner.
VIEWER_SAVED_ENTRIES = (
    select(
        SavedPerson.note,
        SavedPerson.version,
        SavedPerson.source,
        SavedPerson.created_at.label("saved_at"),
        SavedPerson.updated_at,
        EVENT_REFERENCE,
    )
    .outerjoin_from(SavedPerson, Event, Event.id == SavedPerson.event_id)
    .where(SavedPerson.owner_id == VIEWER_ID)
)


def get_meeting_event(record: Record) -> object | None:
    """Return the `event` of a saved entry. The outer join fills a missing one with nulls."""
    return record["event"] if record["event"].id else None


async def find_saved_entry(
    session: AsyncSession, viewer_id: UUID, member_id: UUID
) -> SavedEntry | None:
    statement = VIEWER_SAVED_ENTRIES.where(SavedPerson.saved_id == member_id)
    record = await find_record(session, statement, {"viewer_id": viewer_id})
    if record is None:
        return None
    return SavedEntry.model_validate(record | {"event": get_meeting_event(record)})
