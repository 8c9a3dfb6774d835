from typing import BinaryIO
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.images.errors import PhotoNotFoundError
from centroid.images.lifecycle import commit_and_delete_images, commit_and_store_image
from centroid.images.processing import process_profile_photo
from centroid.images.storage import delete_images, is_storage_key
from centroid.members.blocks import is_blocked_by
from centroid.members.locking import lock_member
from centroid.members.visibility import VIEWER_ID, is_visible_to
from centroid.models.members import Member

PHOTO_OWNER_LOOKUP = select(Member.id).where(
    Member.photo_key == bindparam("photo_key"),
    # A member sees their own photo during Profile setup, and faces in Blocked members.
    or_(is_visible_to(VIEWER_ID), Member.id == VIEWER_ID, is_blocked_by(VIEWER_ID)),
)


async def upload_photo(
    session: AsyncSession, context: AppContext, member_id: UUID, file: BinaryIO
) -> None:
    # Returns the connection to the pool while the image waits for the decoder.
    await session.commit()
    photo_key = await commit_and_store_image(session, context, await process_profile_photo(file))
    try:
        previous_key = await replace_photo_key(session, member_id, photo_key)
    except Exception:
        await delete_images(context.settings.photo_directory, [photo_key])
        raise
    await commit_and_delete_images(session, context, [previous_key])


async def delete_photo(session: AsyncSession, context: AppContext, member_id: UUID) -> None:
    previous_key = await replace_photo_key(session, member_id, None)
    await commit_and_delete_images(session, context, [previous_key])


async def replace_photo_key(
    session: AsyncSession, member_id: UUID, photo_key: str | None
) -> str | None:
    """Return the previous key, whose files the caller deletes after its commit."""
    member = await lock_member(session, member_id)
    previous_key, member.photo_key = member.photo_key, photo_key
    return previous_key


async def check_photo_access(session: AsyncSession, viewer_id: UUID, photo_key: str) -> None:
    parameters = {"photo_key": photo_key, "viewer_id": viewer_id}
    if not is_storage_key(photo_key) or not await session.scalar(PHOTO_OWNER_LOOKUP, parameters):
        raise PhotoNotFoundError
