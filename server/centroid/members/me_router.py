from fastapi import APIRouter, UploadFile

from centroid.auth.dependencies import CurrentMember
from centroid.dependencies import Context, DatabaseSession
from centroid.members import me, profile_photos
from centroid.members.me_schemas import Me, MeUpdate

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(viewer: CurrentMember, session: DatabaseSession) -> Me:
    return await me.get_me(session, viewer)


@router.patch("/me")
async def update_me(
    body: MeUpdate, viewer: CurrentMember, session: DatabaseSession, context: Context
) -> Me:
    return await me.update_me(session, viewer, body, context.clock.now())


@router.put("/me/photo")
async def upload_profile_photo(
    file: UploadFile, viewer: CurrentMember, session: DatabaseSession, context: Context
) -> Me:
    await profile_photos.upload_photo(session, context, viewer.id, file.file)
    return await me.get_me(session, viewer)


@router.delete("/me/photo")
async def delete_profile_photo(
    viewer: CurrentMember, session: DatabaseSession, context: Context
) -> Me:
    await profile_photos.delete_photo(session, context, viewer.id)
    return await me.get_me(session, viewer)


@router.post("/me/qr-token")
async def rotate_qr_token(viewer: CurrentMember, session: DatabaseSession) -> Me:
    return await me.rotate_qr_token(session, viewer)
