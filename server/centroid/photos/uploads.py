from contextlib import AsyncExitStack
from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.events.visibility import get_visible_event
from centroid.images.lifecycle import commit_and_store_image
from centroid.images.processing import process_event_photo
from centroid.images.storage import delete_images
from centroid.members.locking import lock_member
from centroid.models.photos import Photo, PhotoState
from centroid.photos.errors import PhotoLimitError, UploadsClosedError, UploadsNotOpenError
from centroid.photos.gallery import get_photo
from centroid.photos.schemas import UploadedPhoto
from centroid.points.photo_awards import award_photo, get_awarded_points

MAX_PHOTOS_PER_MEMBER_AND_EVENT = 100


@dataclass(frozen=True)
class Upload:
    event_id: UUID
    uploader_id: UUID
    upload_id: str | None
    file: BinaryIO


async def upload_photo(session: AsyncSession, context: AppContext, upload: Upload) -> UploadedPhoto:
    """Answer a retry with the same `upload_id` like the attempt that succeeded."""
    photo_id = await _find_earlier_attempt(session, upload)
    if photo_id is None:
        await _check_upload_window(session, upload, context.clock.now())
        # Returns the connection to the pool while the image waits for the decoder.
        await session.commit()
        photo_id = await _store_upload(session, context, upload)
    photo = await get_photo(session, upload.uploader_id, photo_id)
    return UploadedPhoto(**vars(photo), points_awarded=await get_awarded_points(session, photo_id))


async def _store_upload(session: AsyncSession, context: AppContext, upload: Upload) -> UUID:
    image = await process_event_photo(upload.file)
    storage_key = await commit_and_store_image(session, context, image)
    async with AsyncExitStack() as cleanup:
        cleanup.push_async_callback(delete_images, context.settings.photo_directory, [storage_key])
        # Serializes the member's uploads, which makes the limit and the points cap exact.
        await lock_member(session, upload.uploader_id)
        if concurrent_photo_id := await _find_earlier_attempt(session, upload):
            return concurrent_photo_id
        await _check_photo_limit(session, upload)
        photo = Photo(
            event_id=upload.event_id,
            uploader_id=upload.uploader_id,
            upload_id=upload.upload_id,
            storage_key=storage_key,
            width=image.width,
            height=image.height,
            created_at=context.clock.now(),
        )
        session.add(photo)
        await session.flush()
        await award_photo(session, photo, context.settings.community_time_zone)
        # From here the files stay: a commit that reports a failure may still have taken effect.
        cleanup.pop_all()
    await session.commit()
    return photo.id


async def _find_earlier_attempt(session: AsyncSession, upload: Upload) -> UUID | None:
    if upload.upload_id is None:
        return None
    return await session.scalar(
        select(Photo.id).where(
            Photo.uploader_id == upload.uploader_id,
            Photo.event_id == upload.event_id,
            Photo.upload_id == upload.upload_id,
        )
    )


async def _check_upload_window(session: AsyncSession, upload: Upload, now: datetime) -> None:
    event = await get_visible_event(session, upload.uploader_id, upload.event_id)
    if event.is_cancelled or now > event.uploads_close_at:
        raise UploadsClosedError
    if now < event.starts_at:
        raise UploadsNotOpenError


async def _check_photo_limit(session: AsyncSession, upload: Upload) -> None:
    statement = select(func.count()).where(
        Photo.uploader_id == upload.uploader_id,
        Photo.event_id == upload.event_id,
        Photo.state == PhotoState.VISIBLE,
    )
    if (await session.execute(statement)).scalar_one() >= MAX_PHOTOS_PER_MEMBER_AND_EVENT:
        raise PhotoLimitError
