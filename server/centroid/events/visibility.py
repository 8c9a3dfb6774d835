"""Who attends an event, and who may see it."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    any_,
    bindparam,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from centroid.core.errors import NotFoundError
from centroid.members.visibility import VIEWER_ID, ViewerId
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.registrations import Registration, RegistrationState

GOING_STATES = (RegistrationState.PENDING, RegistrationState.REGISTERED)


def is_registered_for(event_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the members whose registration for the event is confirmed."""
    member_ids = (
        select(Registration.member_id)
        .where(
            Registration.event_id == event_id, Registration.state == RegistrationState.REGISTERED
        )
        .correlate_except(Registration)
    )
    # For a join or IN, PostgreSQL scans all members; for an array, it uses the primary key.
    return Member.id == any_(func.array(member_ids.scalar_subquery()))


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
