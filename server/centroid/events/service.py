from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, literal_column, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import NotFoundError
from centroid.core.pagination import Page, Paginator
from centroid.core.records import find_record
from centroid.events.schemas import EventDetail, EventScope, EventSpeaker, EventSummary
from centroid.events.summary import EVENT_SUMMARIES, add_derived_fields
from centroid.events.visibility import is_event_visible_to, is_going
from centroid.members.summary import MemberSummary
from centroid.members.visibility import VIEWER_ID, is_visible_to
from centroid.models.events import LIVE_WINDOW_MARGIN, Event, Speaker
from centroid.models.members import Member

PAGE_SIZE = 20

EARLIEST_FIRST = Paginator(Event.starts_at, Event.id, page_size=PAGE_SIZE)
LATEST_FIRST = Paginator(Event.starts_at, Event.id, page_size=PAGE_SIZE, descending=True)

EARLIEST_LIVE_END = bindparam("earliest_live_end", type_=Event.ends_at.type)
# With an upper bound, PostgreSQL expects few rows and reuses one plan on the `ends_at` index.
IS_UPCOMING = Event.ends_at.between(EARLIEST_LIVE_END, literal_column("'infinity'"))
IS_PAST = Event.ends_at < EARLIEST_LIVE_END
IS_LISTED = or_(and_(Event.is_public, ~Event.is_cancelled), is_going(VIEWER_ID))

LISTS_BY_SCOPE = {
    EventScope.UPCOMING: (EARLIEST_FIRST, EVENT_SUMMARIES.where(IS_UPCOMING, IS_LISTED)),
    EventScope.REGISTERED: (
        EARLIEST_FIRST,
        EVENT_SUMMARIES.where(IS_UPCOMING, is_going(VIEWER_ID)),
    ),
    EventScope.PAST: (LATEST_FIRST, EVENT_SUMMARIES.where(IS_PAST, IS_LISTED)),
}

EVENT_DETAIL = EVENT_SUMMARIES.add_columns(Event.description).where(
    Event.id == bindparam("event_id"), is_event_visible_to(VIEWER_ID)
)
SPEAKERS = (
    select(Speaker.name, Speaker.title, Member)
    .outerjoin(Member, and_(Member.id == Speaker.member_id, is_visible_to(VIEWER_ID)))
    .where(Speaker.event_id == bindparam("event_id"))
    .order_by(Speaker.position)
)


async def list_events(
    session: AsyncSession, viewer_id: UUID, scope: EventScope, cursor: str | None, now: datetime
) -> Page[EventSummary]:
    paginator, statement = LISTS_BY_SCOPE[scope]
    return await paginator.fetch_page(
        session,
        statement,
        cursor,
        lambda record: EventSummary.model_validate(add_derived_fields(record, now)),
        {"viewer_id": viewer_id, "now": now, "earliest_live_end": now - LIVE_WINDOW_MARGIN},
    )


async def get_event_detail(
    session: AsyncSession, viewer_id: UUID, event_id: UUID, now: datetime
) -> EventDetail:
    parameters = {"viewer_id": viewer_id, "event_id": event_id, "now": now}
    record = await find_record(session, EVENT_DETAIL, parameters)
    if record is None:
        raise NotFoundError
    speakers = [
        EventSpeaker(name=name, title=title, member=member and MemberSummary.model_validate(member))
        for name, title, member in await session.execute(SPEAKERS, parameters)
    ]
    return EventDetail.model_validate(add_derived_fields(record, now) | {"speakers": speakers})
