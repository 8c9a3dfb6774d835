from uuid import UUID

from fastapi import APIRouter

from centroid.auth.dependencies import CurrentOrganizer, MemberWithProfile
from centroid.core.pagination import Cursor, Page
from centroid.dependencies import Context, DatabaseSession
from centroid.images.responses import JpegResponse
from centroid.images.storage import ImageSize, read_image
from centroid.moderation import actions, audit, reports, review, suspensions
from centroid.moderation.schemas import (
    AuditEntry,
    CreatedReport,
    QueuedReport,
    ReportRequest,
    SuspendedMember,
)

router = APIRouter()


@router.post("/reports", status_code=201, tags=["reports"])
async def create_report(
    body: ReportRequest, reporter: MemberWithProfile, session: DatabaseSession, context: Context
) -> CreatedReport:
    return await reports.create_report(session, reporter.id, body, context.clock.now())


@router.get("/organizer/reports", tags=["organizer"])
async def list_reports(
    organizer: CurrentOrganizer, session: DatabaseSession, cursor: Cursor = None
) -> Page[QueuedReport]:
    return await review.list_open_reports(session, organizer.id, cursor)


@router.post("/organizer/reports/{report_id}/dismiss", status_code=204, tags=["organizer"])
async def dismiss_report(
    report_id: UUID, organizer: CurrentOrganizer, session: DatabaseSession, context: Context
) -> None:
    await actions.dismiss_report(session, context, organizer.id, report_id)


@router.delete("/organizer/reports/{report_id}/profile-photo", status_code=204, tags=["organizer"])
async def remove_reported_profile_photo(
    report_id: UUID, organizer: CurrentOrganizer, session: DatabaseSession, context: Context
) -> None:
    await actions.remove_profile_photo(session, context, organizer.id, report_id)


@router.get("/organizer/photos/{key}", response_class=JpegResponse, tags=["organizer"])
async def get_reported_photo_file(
    key: str,
    organizer: CurrentOrganizer,
    session: DatabaseSession,
    context: Context,
    size: ImageSize = ImageSize.FULL,
) -> JpegResponse:
    await review.check_review_access(session, key)
    return JpegResponse(await read_image(context.settings.photo_directory, key, size))


@router.delete("/organizer/photos/{photo_id}", status_code=204, tags=["organizer"])
async def remove_photo(
    photo_id: UUID, organizer: CurrentOrganizer, session: DatabaseSession, context: Context
) -> None:
    await actions.remove_photo(session, context, organizer.id, photo_id)


@router.get("/organizer/suspensions", tags=["organizer"])
async def list_suspended_members(
    organizer: CurrentOrganizer, session: DatabaseSession, cursor: Cursor = None
) -> Page[SuspendedMember]:
    return await review.list_suspended_members(session, cursor)


@router.put("/organizer/suspensions/{member_id}", status_code=204, tags=["organizer"])
async def suspend_member(
    member_id: UUID, organizer: CurrentOrganizer, session: DatabaseSession, context: Context
) -> None:
    await suspensions.suspend_member(session, context, organizer.id, member_id)


@router.delete("/organizer/suspensions/{member_id}", status_code=204, tags=["organizer"])
async def reinstate_member(
    member_id: UUID, organizer: CurrentOrganizer, session: DatabaseSession, context: Context
) -> None:
    await suspensions.reinstate_member(session, context, organizer.id, member_id)


@router.get("/organizer/audit-log", tags=["organizer"])
async def list_audit_entries(
    organizer: CurrentOrganizer, session: DatabaseSession, cursor: Cursor = None
) -> Page[AuditEntry]:
    return await audit.list_audit_entries(session, cursor)
