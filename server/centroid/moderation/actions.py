"""An organizer's answers to a report, other than suspension."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.core.errors import ApiError
from centroid.images.errors import PhotoNotFoundError
from centroid.images.lifecycle import commit_and_delete_images
from centroid.members.profile_photos import replace_photo_key
from centroid.models.members import Member
from centroid.models.moderation import IS_OPEN_REPORT, ModerationActionKind, Report, ReportState
from centroid.moderation.audit import record_action
from centroid.moderation.reports import close_reports_about
from centroid.photos.removal import mark_photo_removed
from centroid.realtime.publishing import publish_member_change


class ReportNotOpenError(ApiError):
    status_code = 404
    code = "report_not_open"
    message = "This report has already been handled."


async def dismiss_report(
    session: AsyncSession, context: AppContext, organizer_id: UUID, report_id: UUID
) -> None:
    member_id = await _close_report(session, report_id, ReportState.DISMISSED)
    kind = ModerationActionKind.DISMISS_REPORT
    record_action(session, kind, organizer_id, member_id, context.clock.now())


async def remove_photo(
    session: AsyncSession, context: AppContext, organizer_id: UUID, photo_id: UUID
) -> None:
    now = context.clock.now()
    photo = await mark_photo_removed(session, photo_id, now)
    await close_reports_about(session, photo.id)
    record_action(session, ModerationActionKind.REMOVE_PHOTO, organizer_id, photo.uploader_id, now)
    await commit_and_delete_images(session, context, [photo.storage_key])


async def remove_profile_photo(
    session: AsyncSession, context: AppContext, organizer_id: UUID, report_id: UUID
) -> None:
    """Close only this report: others about the member may concern more than the photo."""
    member_id = await _close_report(session, report_id, ReportState.ACTIONED)
    photo_key = await replace_photo_key(session, member_id, None)
    if photo_key is None:
        raise PhotoNotFoundError
    kind = ModerationActionKind.REMOVE_PROFILE_PHOTO
    record_action(session, kind, organizer_id, member_id, context.clock.now())
    await publish_member_change(session, member_id)
    await commit_and_delete_images(session, context, [photo_key])


async def _close_report(session: AsyncSession, report_id: UUID, state: ReportState) -> UUID:
    """Return the id of the reported member."""
    # The member is locked before their report: see `members.locking`.
    await session.execute(
        select(Member.id)
        .join(Report, Report.reported_member_id == Member.id)
        .where(Report.id == report_id)
        .with_for_update(of=Member, key_share=True)
    )
    member_id: UUID | None = await session.scalar(
        update(Report)
        .where(Report.id == report_id, IS_OPEN_REPORT)
        .values(state=state)
        .returning(Report.reported_member_id)
    )
    if member_id is None:
        raise ReportNotOpenError
    return member_id
