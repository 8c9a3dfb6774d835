from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.auth.keyed_hashes import compute_keyed_hash
from centroid.context import AppContext
from centroid.images.storage import delete_images
from centroid.models.auth import SuspendedAddress
from centroid.models.members import Member, MemberStatus
from centroid.models.photos import Photo
from centroid.realtime.publishing import close_sockets, publish_points_change
from centroid.registrations.membership import delete_registrations


async def delete_account(session: AsyncSession, context: AppContext, member_id: UUID) -> None:
    """Delete the member's row and files. Foreign keys delete or anonymise every other row."""
    # The lock makes a concurrent upload, booking or suspension finish first or fail afterwards.
    member = await session.get(Member, member_id, with_for_update=True, populate_existing=True)
    if member is None:
        return
    storage_keys = await _list_storage_keys(session, member)
    if member.status is MemberStatus.SUSPENDED:
        session.add(SuspendedAddress(email_hash=compute_keyed_hash(context.settings, member.email)))
    await delete_registrations(session, member.id, context.clock.now())
    await session.delete(member)
    await close_sockets(session, member.id)
    await publish_points_change(session, [])
    # Files cannot be rolled back, so they go only after the rows.
    await session.commit()
    await delete_images(context.settings.photo_directory, storage_keys)


async def _list_storage_keys(session: AsyncSession, member: Member) -> list[str]:
    keys = await session.scalars(select(Photo.storage_key).where(Photo.uploader_id == member.id))
    return [key for key in (*keys, member.photo_key) if key]
