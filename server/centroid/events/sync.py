"""Copies the platform's events. Everything is fetched first, so a failed sync changes nothing."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.events.notices import notify_of_change, take_snapshot
from centroid.events.speakers import store_speakers
from centroid.gateways.booking_platform import MalformedEventError, PlatformEvent
from centroid.models.events import Event, EventType

IMPORTED_HISTORY = timedelta(days=90)

logger = structlog.get_logger()


@dataclass(frozen=True)
class PlatformState:
    """Each mapping is keyed by external id."""

    time_zone: str
    # None marks an event that the platform deleted.
    events: dict[str, PlatformEvent | None]
    spots_left: dict[str, int | None]


async def sync_events(context: AppContext) -> None:
    state = await _fetch_platform_state(context)
    async with context.database.open_session() as session:
        # Notices and speaker links lock members, so the events are flushed only after them. One
        # flush updates rows in id order, which is also the lock order of `events.attendance`.
        with session.no_autoflush:
            await _apply_platform_state(session, state, context.clock.now())
        await session.commit()


async def _fetch_platform_state(context: AppContext) -> PlatformState:
    platform = context.booking_platform
    now = context.clock.now()
    time_zone = await platform.get_time_zone() or context.settings.community_time_zone.key
    listed_events = await platform.list_events(ends_after=now - IMPORTED_HISTORY)
    events: dict[str, PlatformEvent | None] = {event.external_id: event for event in listed_events}
    # Absence from the list does not prove deletion: rows can shift between pages.
    for external_id in await _list_unfinished_external_ids(context) - events.keys():
        try:
            events[external_id] = await platform.get_event(external_id)
        except MalformedEventError as error:
            logger.warning("malformed_event_skipped", reason=str(error))
    bookable_ids = [
        event.external_id
        for event in events.values()
        if event is not None and event.is_active and event.ends_at > now
    ]
    return PlatformState(time_zone, events, await platform.estimate_spots_left(bookable_ids))


async def _list_unfinished_external_ids(context: AppContext) -> set[str]:
    statement = select(Event.external_id).where(Event.ends_at > context.clock.now())
    async with context.database.open_session() as session:
        return set(await session.scalars(statement))


async def _apply_platform_state(session: AsyncSession, state: PlatformState, now: datetime) -> None:
    # The command line can sync while the scheduler does; both would announce the same change.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(Event.__tablename__))))
    stored_events = await session.scalars(select(Event).where(Event.external_id.in_(state.events)))
    sources = dict(state.events)
    speakers_by_event_id = {}
    for event in stored_events.all():
        source = sources.pop(event.external_id)
        previous = take_snapshot(event)
        # A finished event keeps its status and its speakers' links.
        if event.ends_at > now or (source is not None and source.ends_at > now):
            event.is_cancelled = source is None or not source.is_active
            if source is not None:
                speakers_by_event_id[event.id] = source.speakers
        if source is not None:
            _copy_details(event, source, state)
        await notify_of_change(session, event, previous, now)
    for source in sources.values():
        if source is not None and source.is_active and source.is_public:
            event = Event(id=uuid4(), external_id=source.external_id)
            _copy_details(event, source, state)
            session.add(event)
            speakers_by_event_id[event.id] = source.speakers
    await store_speakers(session, speakers_by_event_id)


def _copy_details(event: Event, source: PlatformEvent, state: PlatformState) -> None:
    event.type = EventType(source.type)
    event.title = source.title
    event.description = source.description
    event.venue_name = source.venue_name
    event.venue_address = source.venue_address
    event.lat = source.latitude
    event.lng = source.longitude
    event.starts_at = source.starts_at
    event.ends_at = source.ends_at
    event.time_zone = state.time_zone
    event.is_public = source.is_public
    event.sales_start_at = source.sales_start_at
    event.sales_end_at = source.sales_end_at
    event.spots_left = state.spots_left.get(source.external_id)
