from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Uuid, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.database import NOW
from centroid.core.records import find_record
from centroid.events.sales import IS_REGISTRATION_OPEN
from centroid.events.visibility import is_event_visible_to
from centroid.models.events import LIVE_WINDOW_MARGIN, Event
from centroid.models.registrations import Registration, RegistrationState
from centroid.scans.schemas import ScanEvent


def _is_registered(member_id: BindParameter[UUID]) -> ColumnElement[bool]:
    return exists().where(
        Registration.event_id == Event.id,
        Registration.member_id == member_id,
        Registration.state == RegistrationState.REGISTERED,
    )


SCANNER_ID = bindparam("scanner_id", type_=Uuid)
IS_SCANNER_REGISTERED = _is_registered(SCANNER_ID)
IS_SCANNED_MEMBER_REGISTERED = _is_registered(bindparam("scanned_id", type_=Uuid))

BEST_LIVE_EVENT = (
    select(
        Event.id,
        Event.title,
        IS_SCANNER_REGISTERED.label("is_scanner_registered"),
        IS_SCANNED_MEMBER_REGISTERED.label("is_scanned_member_registered"),
        IS_REGISTRATION_OPEN,
    )
    .where(
        ~Event.is_cancelled,
        is_event_visible_to(SCANNER_ID),
        Event.starts_at <= NOW + LIVE_WINDOW_MARGIN,
        Event.ends_at >= NOW - LIVE_WINDOW_MARGIN,
    )
    .order_by(
        (IS_SCANNER_REGISTERED & IS_SCANNED_MEMBER_REGISTERED).desc(),
        (IS_SCANNER_REGISTERED | IS_SCANNED_MEMBER_REGISTERED).desc(),
        NOW.between(Event.starts_at, Event.ends_at).desc(),
        func.greatest(Event.starts_at - NOW, NOW - Event.starts_at),
        Event.id,
    )
    .limit(1)
)


async def find_live_event(
    session: AsyncSession, scanner_id: UUID, scanned_id: UUID, now: datetime
) -> ScanEvent | None:
    """Prefer the event with more of the two registered, then in progress, then nearest start."""
    parameters = {"scanner_id": scanner_id, "scanned_id": scanned_id, "now": now}
    record = await find_record(session, BEST_LIVE_EVENT, parameters)
    return ScanEvent.model_validate(record) if record else None
