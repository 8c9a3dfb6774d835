from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.images.errors import PhotoNotFoundError
from centroid.images.processing import process_profile_photo
from centroid.images.storage import delete_images, is_storage_key, store_image
from centroid.members.blocks import is_blocked_by
from centroid.members.me import lock_member
from centroid.members.visibility import VIEWER_ID, is_visible_to
from centroid.models.members import Member

PHOTO_OWNER_LOOKUP = select(Member.id).where(
    Member.photo_key == bindparam("photo_key"),
    # A member sees their own photo during Profile setup, and faces in Blocked members.
    or_(is_visible_to(VIEWER_ID), Member.id == VIEWER_ID, is_blocked_by(VIEWER_ID)),
)


async def upload_photo(
    session: AsyncSession, photo_directory: Path, member_id: UUID, file: BinaryIO
) -> None:
    # Releases the connection, because the upload may wait behind others to be decoded.
    await session.commit()
    photo_key = await store_image(photo_directory, await process_profile_photo(file))
    try:
        previous_key = await replace_photo_key(session, member_id, photo_key)
    except Exception:
        await delete_images(photo_directory, [photo_key])
        raise
    await _commit_and_delete_files(session, photo_directory, previous_key)


async def delete_photo(session: AsyncSession, photo_directory: Path, member_id: UUID) -> None:
    previous_key = await replace_photo_key(session, member_id, None)
    await _commit_and_delete_files(session, photo_directory, previous_key)


async def replace_photo_key(
    session: AsyncSession, member_id: UUID, photo_key: str | None
) -> str | None:
    """Return the previous key, whose files the caller deletes after its commit."""
    member = await lock_member(session, member_id)
    previous_key, member.photo_key = member.photo_key, photo_key
    return previous_key


async def check_photo_access(session: AsyncSession, viewer_id: UUID, photo_key: str) -> None:
    parameters = {"photo_key": photo_key, "viewer_id": viewer_id}
    if (
        not is_storage_key(photo_key)
        or await session.scalar(PHOTO_OWNER_LOOKUP, parameters) is None
    ):
        raise PhotoNotFoundError


async def _commit_and_delete_files(
    session: AsyncSession, photo_directory: Path, previous_key: str | None
) -> None:
    await session.commit()
    if previous_key:
        await delete_images(photo_directory, [previous_key])
