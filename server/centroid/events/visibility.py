"""Who may see which event."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from centroid.core.errors import NotFoundError
from centroid.members.visibility import VIEWER_ID, ViewerId
from centroid.models.events import Event
from centroid.models.registrations import Registration, RegistrationState

GOING_STATES = (RegistrationState.PENDING, RegistrationState.REGISTERED)


def is_going(viewer_id: ViewerId) -> ColumnElement[bool]:
    registration = aliased(Registration)
    return exists().where(
        registration.event_id == Event.id,
        registration.member_id == viewer_id,
        or_(*(registration.state == state for state in GOING_STATES)),
    )


def is_event_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    return or_(Event.is_public, is_going(viewer_id))


VISIBLE_EVENT = select(Event).where(
    Event.id == bindparam("event_id"), is_event_visible_to(VIEWER_ID)
)


async def get_visible_event(session: AsyncSession, viewer_id: UUID, event_id: UUID) -> Event:
    event = await session.scalar(VISIBLE_EVENT, {"viewer_id": viewer_id, "event_id": event_id})
    if event is None:
        raise NotFoundError
    return event
