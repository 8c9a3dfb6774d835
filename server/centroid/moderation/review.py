"""What organizers read. These lists are exempt from the visibility rules."""

from uuid import UUID

from sqlalchemy import case, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from centroid.core.pagination import Page, Paginator
from centroid.core.records import Record
from centroid.images.errors import PhotoNotFoundError
from centroid.images.storage import is_storage_key
from centroid.members.summary import MemberSummary
from centroid.models.events import Event
from centroid.models.members import Member, MemberStatus
from centroid.models.moderation import ModerationAction, ModerationActionKind, Report, ReportState
from centroid.models.photos import Photo, PhotoState
from centroid.moderation.schemas import (
    QueuedReport,
    ReportedMember,
    ReportedPhoto,
    SuspendedMember,
)

PAGE_SIZE = 20

REPORT_PAGINATOR = Paginator(Report.created_at, Report.id, page_size=PAGE_SIZE)
SUSPENSION_PAGINATOR = Paginator(Member.name, Member.id, page_size=PAGE_SIZE)


async def list_open_reports(
    session: AsyncSession, organizer_id: UUID, cursor: str | None
) -> Page[QueuedReport]:
    """Return the oldest reports first."""
    reporter = aliased(Member)
    # The target never learns who reported, also when the target is an organizer.
    reporter_name = case((Member.id != organizer_id, reporter.name)).label("reporter_name")
    statement = (
        select(Report, Member, Photo, Event.title.label("event_title"), reporter_name)
        .select_from(Report)
        .join(Member, Member.id == Report.reported_member_id)
        .join(reporter, reporter.id == Report.reporter_id)
        .outerjoin(Photo, (Photo.id == Report.target_id) & (Photo.state == PhotoState.VISIBLE))
        .outerjoin(Event, Event.id == Photo.event_id)
        .where(Report.state == ReportState.OPEN)
    )
    return await REPORT_PAGINATOR.fetch_page(session, statement, cursor, _build_queued_report)


async def list_suspended_members(
    session: AsyncSession, cursor: str | None
) -> Page[SuspendedMember]:
    organizer = aliased(Member)
    suspension = (
        select(ModerationAction.created_at, organizer.name)
        .outerjoin(organizer, organizer.id == ModerationAction.organizer_id)
        .where(
            ModerationAction.member_id == Member.id,
            ModerationAction.kind == ModerationActionKind.SUSPEND_MEMBER,
        )
        .order_by(ModerationAction.created_at.desc())
        .limit(1)
        .lateral()
    )
    statement = (
        select(Member, suspension)
        .outerjoin_from(Member, suspension, true())
        .where(Member.status == MemberStatus.SUSPENDED)
    )
    return await SUSPENSION_PAGINATOR.fetch_page(session, statement, cursor, _build_suspension)


async def check_review_access(session: AsyncSession, key: str) -> None:
    """Admit only the photos that the reports queue and the suspended members list show."""
    open_reports = select(Report.id).where(Report.state == ReportState.OPEN)
    event_photo = select(Photo.id).where(
        Photo.storage_key == key,
        Photo.state == PhotoState.VISIBLE,
        open_reports.where(Report.target_id == Photo.id).exists(),
    )
    profile_photo = select(Member.id).where(
        Member.photo_key == key,
        or_(
            Member.status == MemberStatus.SUSPENDED,
            open_reports.where(Report.reported_member_id == Member.id).exists(),
        ),
    )
    if not is_storage_key(key) or not await session.scalar(event_photo.union_all(profile_photo)):
        raise PhotoNotFoundError


def _build_queued_report(record: Record) -> QueuedReport:
    report, photo = record["Report"], record["Photo"]
    return QueuedReport(
        id=report.id,
        target_type=report.target_type,
        reason=report.reason,
        text=report.text,
        reporter_name=record["reporter_name"],
        member=_build_reported_member(record["Member"]),
        photo=_build_reported_photo(photo, record["event_title"]) if photo else None,
        created_at=report.created_at,
    )


def _build_reported_member(member: Member) -> ReportedMember:
    return ReportedMember(
        **vars(_build_review_summary(member)),
        interests=member.interests,
        link_url=member.link_url,
        is_organizer=member.is_organizer,
        is_suspended=member.status is MemberStatus.SUSPENDED,
    )


def _build_reported_photo(photo: Photo, event_title: str) -> ReportedPhoto:
    return ReportedPhoto(
        id=photo.id,
        url=_build_review_url(photo.storage_key),
        width=photo.width,
        height=photo.height,
        event_title=event_title,
    )


def _build_suspension(record: Record) -> SuspendedMember:
    return SuspendedMember(
        member=_build_review_summary(record["Member"]),
        suspended_at=record["created_at"],
        suspended_by_name=record["name"],
    )


def _build_review_summary(member: Member) -> MemberSummary:
    summary = MemberSummary.model_validate(member)
    summary.photo_url = _build_review_url(member.photo_key) if member.photo_key else None
    return summary


def _build_review_url(key: str) -> str:
    return f"/organizer/photos/{key}"
