"""What organizers read. These lists are exempt from the visibility rules."""

from uuid import UUID

from sqlalchemy import case, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from centroid.core.pagination import Page, Paginator
from centroid.core.records import Record
from centroid.images.errors import PhotoNotFoundError
from centroid.images.storage import is_storage_key
from centroid.models.events import Event
from centroid.models.members import Member, MemberStatus
from centroid.models.moderation import ModerationAction, ModerationActionKind, Report, ReportState
from centroid.models.photos import Photo, PhotoState
from centroid.moderation.schemas import QueuedReport, ReportedPhoto, SuspendedMember

PAGE_SIZE = 20
REVIEW_PHOTO_PATH = "/organizer/photos/"

REVIEWED_MEMBER_COLUMNS = (
    Member.id,
    Member.name,
    Member.role,
    Member.company,
    (REVIEW_PHOTO_PATH + Member.photo_key).label("photo_url"),
    Member.interests,
    Member.link_url,
    Member.is_organizer,
    (Member.status == MemberStatus.SUSPENDED).label("is_suspended"),
)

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
        select(
            Report.id.label("report_id"),
            Report.target_type,
            Report.reason,
            Report.text,
            Report.created_at,
            reporter_name,
            *REVIEWED_MEMBER_COLUMNS,
            Photo.id.label("photo_id"),
            Photo.storage_key,
            Photo.width,
            Photo.height,
            Event.title.label("event_title"),
        )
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
        select(
            ModerationAction.created_at.label("suspended_at"),
            organizer.name.label("suspended_by_name"),
        )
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
        select(*REVIEWED_MEMBER_COLUMNS, suspension)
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
    photo = _build_reported_photo(record) if record["photo_id"] else None
    return QueuedReport.model_validate(
        record | {"id": record["report_id"], "member": record, "photo": photo}
    )


def _build_reported_photo(record: Record) -> ReportedPhoto:
    url = REVIEW_PHOTO_PATH + record["storage_key"]
    return ReportedPhoto.model_validate(record | {"id": record["photo_id"], "url": url})


def _build_suspension(record: Record) -> SuspendedMember:
    return SuspendedMember.model_validate(record | {"member": record})
