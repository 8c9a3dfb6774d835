from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from centroid.auth.dependencies import CurrentMember, MemberWithProfile
from centroid.core.pagination import Cursor, Page
from centroid.core.text import Verbatim
from centroid.dependencies import Context, DatabaseSession
from centroid.images.responses import JpegResponse
from centroid.images.storage import ImageSize, read_image
from centroid.photos import gallery, removal, uploads
from centroid.photos.schemas import EventPhoto, UploadedPhoto

router = APIRouter(tags=["photos"])


@router.get("/photos/{key}", response_class=JpegResponse)
async def get_photo_file(
    key: str,
    viewer: CurrentMember,
    session: DatabaseSession,
    context: Context,
    size: ImageSize = ImageSize.FULL,
) -> JpegResponse:
    await gallery.check_photo_access(session, viewer.id, key)
    return JpegResponse(await read_image(context.settings.photo_directory, key, size))


@router.get("/events/{event_id}/photos")
async def list_photos(
    event_id: UUID, viewer: CurrentMember, session: DatabaseSession, cursor: Cursor = None
) -> Page[EventPhoto]:
    return await gallery.list_photos(session, viewer.id, event_id, cursor)


@router.post("/events/{event_id}/photos", status_code=201)
async def upload_photo(
    event_id: UUID,
    file: UploadFile,
    uploader: MemberWithProfile,
    session: DatabaseSession,
    context: Context,
    upload_id: Annotated[str | None, Form(alias="uploadId", max_length=100), Verbatim] = None,
) -> UploadedPhoto:
    upload = uploads.Upload(event_id, uploader.id, upload_id, file.file)
    return await uploads.upload_photo(session, context, upload)


@router.delete("/photos/{photo_id}", status_code=204)
async def delete_photo(
    photo_id: UUID, viewer: CurrentMember, session: DatabaseSession, context: Context
) -> None:
    await removal.delete_own_photo(session, context, viewer.id, photo_id)
