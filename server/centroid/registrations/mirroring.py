"""Finds the bookings that were made or cancelled on the platform's own site.

The change feed covers known members and events. Bookings that it passed before their member or
event existed here are looked up once, when that member or event is new.
"""

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from centroid.context import AppContext
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.registrations import BookingImport, SyncCursor
from centroid.registrations.cancellations import delete_expired_cancellations
from centroid.registrations.reconciliation import reconcile_bookings

FEED_NAME = "bookings"
# Leaves most of the platform's rate limit to registrations.
MEMBER_IMPORTS_PER_RUN = 50


async def mirror_bookings(context: AppContext) -> None:
    await _apply_change_feed(context)
    await _import_bookings_of_new_events(context)
    await _import_bookings_of_new_members(context)


async def _apply_change_feed(context: AppContext) -> None:
    started_at = context.clock.now()
    async with context.database.open_session() as session:
        cursor = await session.get(SyncCursor, FEED_NAME)
    changes = await context.booking_platform.list_booking_changes(
        modified_since=cursor.modified_since if cursor else started_at
    )
    await reconcile_bookings(context, changes.bookings)
    position = {"modified_since": changes.next_modified_since}
    async with context.database.open_session() as session:
        await session.execute(
            insert(SyncCursor)
            .values(feed_name=FEED_NAME, **position)
            .on_conflict_do_update(index_elements=[SyncCursor.feed_name], set_=position)
        )
        await delete_expired_cancellations(session, started_at)
        await session.commit()


async def _import_bookings_of_new_events(context: AppContext) -> None:
    statement = select(Event.id, Event.external_id).where(
        ~Event.are_bookings_imported, Event.ends_at > context.clock.now()
    )
    async with context.database.open_session() as session:
        events = (await session.execute(statement)).all()
    for event_id, external_id in events:
        bookings = await context.booking_platform.list_bookings(event_external_id=external_id)
        await reconcile_bookings(context, bookings)
        async with context.database.open_session() as session:
            await session.execute(
                update(Event).where(Event.id == event_id).values(are_bookings_imported=True)
            )
            await session.commit()


async def _import_bookings_of_new_members(context: AppContext) -> None:
    statement = (
        select(Member.id, Member.email)
        .join_from(BookingImport, Member)
        .order_by(BookingImport.created_at)
        .limit(MEMBER_IMPORTS_PER_RUN)
    )
    async with context.database.open_session() as session:
        members = (await session.execute(statement)).all()
    for member_id, email in members:
        await reconcile_bookings(context, await context.booking_platform.list_bookings(email=email))
        async with context.database.open_session() as session:
            await session.execute(delete(BookingImport).where(BookingImport.member_id == member_id))
            await session.commit()
