from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import InvalidInputError, NotFoundError
from centroid.models.members import Member
from centroid.models.moderation import IS_OPEN_REPORT, Report, ReportState, ReportTargetType
from centroid.models.photos import Photo, PhotoState
from centroid.moderation.schemas import CreatedReport, ReportRequest


async def create_report(
    session: AsyncSession, reporter_id: UUID, request: ReportRequest, now: datetime
) -> CreatedReport:
    """Reporting a target again updates the reporter's open report about it."""
    reported_member_id = await _get_reported_member_id(session, request)
    if reported_member_id == reporter_id:
        raise InvalidInputError({"targetId": "must not be the reporter or the reporter's photo"})
    new_report = insert(Report).values(
        reporter_id=reporter_id,
        target_type=request.target_type,
        target_id=request.target_id,
        reported_member_id=reported_member_id,
        reason=request.reason,
        text=request.text or None,
        created_at=now,
    )
    statement = new_report.on_conflict_do_update(
        index_elements=[Report.target_id, Report.reporter_id],
        index_where=IS_OPEN_REPORT,
        set_={
            "reason": new_report.excluded.reason,
            "text": func.coalesce(new_report.excluded.text, Report.text),
        },
    ).returning(Report.id)
    return CreatedReport(id=(await session.execute(statement)).scalar_one())


async def _get_reported_member_id(session: AsyncSession, request: ReportRequest) -> UUID:
    # No visibility condition: a member can report someone whom they block or who blocks them.
    if request.target_type is ReportTargetType.PHOTO:
        statement = select(Photo.uploader_id).where(
            Photo.id == request.target_id, Photo.state == PhotoState.VISIBLE
        )
    else:
        statement = select(Member.id).where(
            Member.id == request.target_id, Member.profile_completed_at.is_not(None)
        )
    member_id = await session.scalar(statement)
    if member_id is None:
        raise NotFoundError
    return member_id


async def close_reports_about(session: AsyncSession, target_id: UUID) -> None:
    await session.execute(
        update(Report)
        .where(Report.target_id == target_id, IS_OPEN_REPORT)
        .values(state=ReportState.ACTIONED)
    )
