from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.auth.keyed_hashes import compute_keyed_hash
from centroid.context import AppContext
from centroid.events.attendance import refresh_attendee_counts
from centroid.images.lifecycle import commit_and_delete_images
from centroid.models.auth import SuspendedAddress
from centroid.models.members import Member, MemberStatus
from centroid.models.photos import Photo
from centroid.realtime.publishing import close_sockets, publish_points_change
from centroid.registrations.membership import delete_registrations


async def delete_account(session: AsyncSession, context: AppContext, member_id: UUID) -> None:
    """Delete the member's row and files. Foreign keys delete or anonymise every other row."""
    # Two deletions at once would deadlock on the rows that refer to both members.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(Member.__tablename__))))
    # The row lock makes a concurrent upload, booking or suspension finish first or fail afterwards.
    member = await session.get(Member, member_id, with_for_update=True, populate_existing=True)
    if member is None:
        return
    photo_keys = await session.scalars(
        select(Photo.storage_key).where(Photo.uploader_id == member.id)
    )
    if member.status is MemberStatus.SUSPENDED:
        session.add(SuspendedAddress(email_hash=compute_keyed_hash(context.settings, member.email)))
    event_ids = await delete_registrations(session, member.id, context.clock.now())
    await session.delete(member)
    # The cascade locks the rows that refer to the member before the events: see `members.locking`.
    await session.flush()
    await refresh_attendee_counts(session, event_ids)
    await close_sockets(session, member.id)
    await publish_points_change(session, [])
    await commit_and_delete_images(session, context, [*photo_keys, member.photo_key])
