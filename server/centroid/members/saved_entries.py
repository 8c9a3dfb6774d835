"""Reads saved entries, which both a profile and the Saved list show."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from centroid.core.pagination import AnyRow
from centroid.members.schemas import EventReference, SavedEntry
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
        SavedPerson.created_at,
        SavedPerson.updated_at,
        EVENT_REFERENCE,
    )
    .outerjoin_from(SavedPerson, Event, Event.id == SavedPerson.event_id)
    .where(SavedPerson.owner_id == VIEWER_ID)
)


def build_saved_entry(row: AnyRow) -> SavedEntry:
    return SavedEntry(
        note=row.note,
        version=row.version,
        source=row.source,
        event=EventReference.model_validate(row.event) if row.event.id else None,
        saved_at=row.created_at,
        updated_at=row.updated_at,
    )


async def find_saved_entry(
    session: AsyncSession, viewer_id: UUID, member_id: UUID
) -> SavedEntry | None:
    statement = VIEWER_SAVED_ENTRIES.where(SavedPerson.saved_id == member_id)
    row = (await session.execute(statement, {"viewer_id": viewer_id})).first()
    return build_saved_entry(row) if row else None
