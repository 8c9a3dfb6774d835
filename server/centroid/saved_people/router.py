from uuid import UUID

from fastapi import APIRouter

from centroid.auth.dependencies import CurrentMember
from centroid.core.pagination import Cursor, Page
from centroid.dependencies import Context, DatabaseSession
from centroid.saved_people import service
from centroid.saved_people.schemas import SavedPerson, SavedPersonBackup, SavedPersonUpdate

router = APIRouter(tags=["saved"])


@router.get("/saved")
async def list_saved_people(
    viewer: CurrentMember, session: DatabaseSession, cursor: Cursor = None
) -> Page[SavedPerson]:
    return await service.list_saved_people(session, viewer.id, cursor)


@router.put("/saved/{member_id}")
async def save_person(
    member_id: UUID,
    viewer: CurrentMember,
    session: DatabaseSession,
    context: Context,
    body: SavedPersonUpdate | None = None,
) -> SavedPerson:
    changes = body or SavedPersonUpdate()
    return await service.save_person(session, viewer.id, member_id, changes, context.clock.now())


@router.delete("/saved/{member_id}", status_code=204)
async def unsave_person(member_id: UUID, viewer: CurrentMember, session: DatabaseSession) -> None:
    await service.unsave_person(session, viewer.id, member_id)


@router.post("/saved/{member_id}/restore")
async def restore_saved_person(
    member_id: UUID,
    body: SavedPersonBackup,
    viewer: CurrentMember,
    session: DatabaseSession,
    context: Context,
) -> SavedPerson:
    return await service.restore_person(session, viewer, member_id, body, context.clock.now())
