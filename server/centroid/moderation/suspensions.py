from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.core.errors import ApiError
from centroid.members.locking import lock_member
from centroid.models.members import MemberStatus
from centroid.models.moderation import ModerationActionKind
from centroid.moderation.audit import record_action
from centroid.moderation.reports import close_reports_about
from centroid.realtime.publishing import close_sockets, publish_points_change
from centroid.registrations.membership import reinstate_registrations, suspend_registrations


class CannotSuspendOrganizerError(ApiError):
    status_code = 409
    code = "cannot_suspend_organizer"
    message = "Organizers can't be suspended."


async def suspend_member(
    session: AsyncSession, context: AppContext, organizer_id: UUID, member_id: UUID
) -> None:
    """Leave reports about the member's photos open, since reinstatement shows them again."""
    member = await lock_member(session, member_id)
    if member.is_organizer:
        raise CannotSuspendOrganizerError
    await close_reports_about(session, member_id)
    if member.status is MemberStatus.SUSPENDED:
        return
    now = context.clock.now()
    member.status = MemberStatus.SUSPENDED
    record_action(session, ModerationActionKind.SUSPEND_MEMBER, organizer_id, member_id, now)
    await session.flush()
    await suspend_registrations(session, member_id, now)
    await close_sockets(session, member_id)
    await publish_points_change(session, [])


async def reinstate_member(
    session: AsyncSession, context: AppContext, organizer_id: UUID, member_id: UUID
) -> None:
    member = await lock_member(session, member_id)
    if member.status is MemberStatus.ACTIVE:
        return
    now = context.clock.now()
    member.status = MemberStatus.ACTIVE
    record_action(session, ModerationActionKind.REINSTATE_MEMBER, organizer_id, member_id, now)
    await session.flush()
    await reinstate_registrations(session, member_id, now)
    await publish_points_change(session, [])
