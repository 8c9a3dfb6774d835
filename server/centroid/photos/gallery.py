"""Reads photos. A photo is visible to those who may see its uploader, until it is removed."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.pagination import Page, Paginator
from centroid.core.records import Record, find_record
from centroid.events.visibility import get_visible_event, is_event_visible_to
from centroid.images.errors import PhotoNotFoundError
from centroid.images.storage import is_storage_key
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS
from centroid.members.visibility import VIEWER_ID, is_visible_to
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.photos import Photo, PhotoState
from centroid.photos.schemas import EventPhoto

IS_VISIBLE_PHOTO = and_(
    Photo.state == PhotoState.VISIBLE, Photo.uploader_id == Member.id, is_visible_to(VIEWER_ID)
)
VISIBLE_PHOTOS = select(
    Photo.id.label("photo_id"),
    Photo.event_id,
    Photo.storage_key,
    Photo.width,
    Photo.height,
    Photo.created_at,
    *MEMBER_SUMMARY_COLUMNS,
).where(IS_VISIBLE_PHOTO)
EVENT_PHOTOS = VISIBLE_PHOTOS.where(
    Photo.event_id == Event.id, Event.id == bindparam("event_id"), is_event_visible_to(VIEWER_ID)
)
PHOTO_BY_ID = VISIBLE_PHOTOS.where(Photo.id == bindparam("photo_id"))

PHOTO_BY_KEY = select(Photo.id).where(Photo.storage_key == bindparam("key"), IS_VISIBLE_PHOTO)

PAGINATOR = Paginator(Photo.created_at, Photo.id, page_size=30, descending=True)


async def list_photos(
    session: AsyncSession, viewer_id: UUID, event_id: UUID, cursor: str | None
) -> Page[EventPhoto]:
    parameters = {"viewer_id": viewer_id, "event_id": event_id}
    page = await PAGINATOR.fetch_page(session, EVENT_PHOTOS, cursor, _build_photo, parameters)
    if not page.items:
        # Tells an empty gallery from a missing event.
        await get_visible_event(session, viewer_id, event_id)
    return page


async def get_photo(session: AsyncSession, viewer_id: UUID, photo_id: UUID) -> EventPhoto:
    parameters = {"viewer_id": viewer_id, "photo_id": photo_id}
    record = await find_record(session, PHOTO_BY_ID, parameters)
    if record is None:
        raise PhotoNotFoundError
    return _build_photo(record)


async def check_photo_access(session: AsyncSession, viewer_id: UUID, key: str) -> None:
    parameters = {"viewer_id": viewer_id, "key": key}
    if not is_storage_key(key) or not await session.scalar(PHOTO_BY_KEY, parameters):
        raise PhotoNotFoundError


def _build_photo(record: Record) -> EventPhoto:
    url = f"/photos/{record['storage_key']}"
    return EventPhoto.model_validate(
        record | {"id": record["photo_id"], "url": url, "uploader": record}
    )
