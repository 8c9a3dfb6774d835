"""Completes registrations that the platform deferred or that a crash left PENDING."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.context import AppContext
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.notifications import NotificationKind
from centroid.models.registrations import Registration, RegistrationState
from centroid.notifications.outbox import NotificationContent, enqueue_notification
from centroid.realtime.publishing import publish_member_change
from centroid.registrations.booking import BookingAttempt, BookingOutcome, run_attempt
from centroid.registrations.service import ERRORS_BY_OUTCOME
from centroid.registrations.transitions import ATTEMPT_LEASE, mark_failed


async def settle_pending_registrations(context: AppContext) -> None:
    while True:
        async with context.database.open_session() as session:
            outcome = await _settle_next_registration(session, context)
            await session.commit()
        # After a deferral, further calls would only prolong the platform's rate limit.
        if outcome in (None, BookingOutcome.DEFERRED):
            return


async def _settle_next_registration(
    session: AsyncSession, context: AppContext
) -> BookingOutcome | None:
    now = context.clock.now()
    statement = (
        select(Registration, Member, Event)
        .join_from(Registration, Member)
        .join_from(Registration, Event)
        .where(Registration.state == RegistrationState.PENDING, Registration.next_attempt_at <= now)
        .order_by(Registration.requested_at)
        .limit(1)
        .with_for_update(of=Registration, skip_locked=True)
    )
    row = (await session.execute(statement)).first()
    if row is None:
        return None
    registration, member, event = row
    if event.is_cancelled or event.ends_at <= now:
        mark_failed(registration)
        await publish_member_change(session, member.id)
        return BookingOutcome.FAILED
    booking_id = registration.external_guest_id or context.booking_platform.generate_booking_id()
    registration.external_guest_id = booking_id
    registration.next_attempt_at = now + ATTEMPT_LEASE
    # The lease replaces the row lock during the platform call.
    await session.commit()

    attempt = BookingAttempt(member, event, booking_id)
    outcome = await run_attempt(session, context, attempt)
    if outcome in ERRORS_BY_OUTCOME:
        await _notify_of_failure(session, attempt, ERRORS_BY_OUTCOME[outcome].message, now)
    await publish_member_change(session, member.id)
    return outcome


async def _notify_of_failure(
    session: AsyncSession, attempt: BookingAttempt, reason: str, now: datetime
) -> None:
    content = NotificationContent(
        key=f"{NotificationKind.BOOKING_FAILED}:{uuid4()}",
        kind=NotificationKind.BOOKING_FAILED,
        title=f"Not registered: {attempt.event.title}",
        body=reason,
        event_id=attempt.event.id,
    )
    recipient_ids = select(Member.id).where(Member.id == attempt.member.id)
    await enqueue_notification(session, content, recipient_ids, now)
