from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from centroid.context import AppContext
from centroid.core.errors import ApiError
from centroid.core.records import find_record
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS, MemberSummary
from centroid.members.visibility import VIEWER_ID, is_visible_to
from centroid.models.members import Member
from centroid.points.check_ins import CHECK_IN_POINTS, check_in_pair
from centroid.saved_people.service import save_scanned_member
from centroid.scans.live_event import find_live_event
from centroid.scans.schemas import ScanOutcome, ScanResult


class CodeNotRecognisedError(ApiError):
    status_code = 404
    code = "code_not_recognised"
    message = "Code not recognised."


class OwnCodeError(ApiError):
    status_code = 400
    code = "own_code"
    message = "That's your own code."


SCANNER = aliased(Member)
MEMBER_BY_QR_TOKEN = (
    select(*MEMBER_SUMMARY_COLUMNS)
    .join(SCANNER, SCANNER.id == VIEWER_ID)
    .where(Member.qr_token == bindparam("qr_token"), is_visible_to(VIEWER_ID))
    # Locks both rows, so that either member's deletion precedes the scan or waits for it.
    .with_for_update(read=True, key_share=True)
)


async def scan_member(
    session: AsyncSession, context: AppContext, scanner_id: UUID, qr_token: str
) -> ScanResult:
    now = context.clock.now()
    member = await _get_scanned_member(session, scanner_id, qr_token)
    event = await find_live_event(session, scanner_id, member.id, now)
    if not (event and event.is_scanner_registered and event.is_scanned_member_registered):
        await save_scanned_member(session, scanner_id, member.id, None, now)
        return ScanResult(
            outcome=ScanOutcome.SAVED_ONLY, member=member, event=event, points_awarded=0
        )

    await save_scanned_member(session, scanner_id, member.id, event.id, now)
    checked_in_ids = await check_in_pair(
        session, event.id, (scanner_id, member.id), now, context.settings.community_time_zone
    )
    return ScanResult(
        outcome=ScanOutcome.CHECKED_IN if checked_in_ids else ScanOutcome.ALREADY_CHECKED_IN,
        member=member,
        event=event,
        points_awarded=CHECK_IN_POINTS if scanner_id in checked_in_ids else 0,
    )


async def _get_scanned_member(
    session: AsyncSession, scanner_id: UUID, qr_token: str
) -> MemberSummary:
    parameters = {"qr_token": qr_token, "viewer_id": scanner_id}
    record = await find_record(session, MEMBER_BY_QR_TOKEN, parameters)
    if record is None:
        raise CodeNotRecognisedError
    if record["id"] == scanner_id:
        raise OwnCodeError
    return MemberSummary.model_validate(record)
