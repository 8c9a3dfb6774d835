from uuid import UUID

from fastapi import APIRouter

from centroid.auth.dependencies import CurrentMember
from centroid.core.pagination import Cursor, Page
from centroid.dependencies import Context, DatabaseSession
from centroid.images.responses import JpegResponse
from centroid.images.storage import ImageSize, read_image
from centroid.members import discovery, profile_photos, profiles, search
from centroid.members.schemas import (
    MemberDiscovery,
    MemberProfile,
    MemberSearchResults,
    SearchGroup,
)
from centroid.members.summary import MemberSummary
from centroid.members.text_matching import SearchQuery

router = APIRouter(tags=["members"])


@router.get("/members")
async def search_members(
    viewer: CurrentMember, session: DatabaseSession, q: SearchQuery = ""
) -> MemberSearchResults:
    return await search.search_members(session, viewer.id, q)


@router.get("/members/search/{group}")
async def search_member_group(
    group: SearchGroup,
    viewer: CurrentMember,
    session: DatabaseSession,
    q: SearchQuery = "",
    cursor: Cursor = None,
) -> Page[MemberSummary]:
    return await search.search_group(session, viewer.id, group, q, cursor)


@router.get("/members/discovery")
async def get_member_discovery(viewer: CurrentMember, session: DatabaseSession) -> MemberDiscovery:
    return await discovery.get_discovery(session, viewer.id)


@router.get("/members/{member_id}")
async def get_member_profile(
    member_id: UUID, viewer: CurrentMember, session: DatabaseSession
) -> MemberProfile:
    return await profiles.get_profile(session, viewer.id, member_id)


@router.get("/profile-photos/{key}", response_class=JpegResponse)
async def get_profile_photo_file(
    key: str,
    viewer: CurrentMember,
    session: DatabaseSession,
    context: Context,
    size: ImageSize = ImageSize.FULL,
) -> JpegResponse:
    await profile_photos.check_photo_access(session, viewer.id, key)
    return JpegResponse(await read_image(context.settings.photo_directory, key, size))
