from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.images.errors import PhotoNotFoundError
from centroid.images.lifecycle import commit_and_delete_images
from centroid.members.locking import lock_member
from centroid.models.photos import Photo, PhotoState
from centroid.photos.errors import NotUploaderError
from centroid.photos.gallery import get_photo
from centroid.points.photo_awards import revoke_photo_award


async def delete_own_photo(
    session: AsyncSession, context: AppContext, member_id: UUID, photo_id: UUID
) -> None:
    if (await get_photo(session, member_id, photo_id)).uploader.id != member_id:
        raise NotUploaderError
    photo = await mark_photo_removed(session, photo_id, context.clock.now())
    await commit_and_delete_images(session, context, [photo.storage_key])


async def mark_photo_removed(session: AsyncSession, photo_id: UUID, now: datetime) -> Photo:
    """Hide the photo and revoke its points. The caller deletes its files after committing."""
    uploader_id = await session.scalar(select(Photo.uploader_id).where(Photo.id == photo_id))
    if uploader_id is None:
        raise PhotoNotFoundError
    await lock_member(session, uploader_id)
    photo: Photo | None = await session.scalar(
        update(Photo)
        .where(Photo.id == photo_id, Photo.state == PhotoState.VISIBLE)
        .values(state=PhotoState.REMOVED)
        .returning(Photo)
    )
    if photo is None:
        raise PhotoNotFoundError
    await revoke_photo_award(session, photo, now)
    return photo
