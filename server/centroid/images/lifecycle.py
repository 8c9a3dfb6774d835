"""Keeps the files in step with the rows that refer to them.

Files are written before the commit that refers to them, and deleted after the commit that stops
doing so. A crash in between would orphan them, so each key is first recorded for a later check.
Only recorded keys are ever deleted, so an empty or wrong database cannot cause a loss of files.
"""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.images.processing import ProcessedImage
from centroid.images.storage import delete_images, generate_storage_key, store_image
from centroid.models.members import Member
from centroid.models.photos import OrphanCandidate, Photo, PhotoState

# Far longer than a request takes from writing the files to committing their row.
ORPHAN_CHECK_DELAY = timedelta(hours=1)


async def commit_and_store_image(
    session: AsyncSession, context: AppContext, image: ProcessedImage
) -> str:
    """Return the storage key of the new files, which the caller then stores in a row."""
    storage_key = generate_storage_key()
    await _commit_candidates(session, context, [storage_key])
    await store_image(context.settings.photo_directory, storage_key, image)
    return storage_key


async def commit_and_delete_images(
    session: AsyncSession, context: AppContext, storage_keys: Sequence[str | None]
) -> None:
    """Commit the transaction that dropped `storage_keys`, then delete their files."""
    present_keys = [key for key in storage_keys if key is not None]
    await _commit_candidates(session, context, present_keys)
    await delete_images(context.settings.photo_directory, present_keys)


async def delete_orphaned_images(context: AppContext) -> None:
    is_due = OrphanCandidate.created_at <= context.clock.now() - ORPHAN_CHECK_DELAY
    due_keys = select(OrphanCandidate.storage_key).where(is_due)
    event_photo_keys = select(Photo.storage_key).where(
        Photo.storage_key.in_(due_keys), Photo.state == PhotoState.VISIBLE
    )
    profile_photo_keys = select(Member.photo_key).where(Member.photo_key.in_(due_keys))
    async with context.database.open_session() as session:
        orphaned_keys = await session.scalars(
            due_keys.except_(event_photo_keys, profile_photo_keys)
        )
        await delete_images(context.settings.photo_directory, orphaned_keys)
        await session.execute(delete(OrphanCandidate).where(is_due))
        await session.commit()


async def _commit_candidates(
    session: AsyncSession, context: AppContext, storage_keys: Sequence[str]
) -> None:
    now = context.clock.now()
    session.add_all(OrphanCandidate(storage_key=key, created_at=now) for key in storage_keys)
    await session.commit()
