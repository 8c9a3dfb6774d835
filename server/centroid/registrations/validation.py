from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import NotFoundError
from centroid.events.sales import IS_REGISTRATION_OPEN
from centroid.events.visibility import VISIBLE_EVENT
from centroid.models.events import Event
from centroid.registrations.errors import (
    EventCancelledError,
    EventEndedError,
    RegistrationClosedError,
)

EVENT_AND_SALES_STATE = VISIBLE_EVENT.add_columns(IS_REGISTRATION_OPEN)


async def get_open_event(
    session: AsyncSession, viewer_id: UUID, event_id: UUID, now: datetime
) -> Event:
    """Return the event if the viewer may register for it, or raise the reason why not."""
    parameters = {"viewer_id": viewer_id, "event_id": event_id, "now": now}
    row = (await session.execute(EVENT_AND_SALES_STATE, parameters)).first()
    if row is None:
        raise NotFoundError
    event: Event = row.Event
    if event.is_cancelled:
        raise EventCancelledError
    if event.ends_at <= now:
        raise EventEndedError
    if not row.is_registration_open:
        raise RegistrationClosedError
    return event
