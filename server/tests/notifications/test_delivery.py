import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from centroid.gateways.push_sender import PushResult
from centroid.models.members import MemberStatus
from centroid.models.notifications import Delivery, DeviceToken, NotificationKind
from centroid.models.registrations import RegistrationState
from centroid.notifications.delivery import deliver_emails, deliver_pushes
from centroid.notifications.reminders import enqueue_due_reminders
from tests.notifications.helpers import list_inbox, notify_member

pytestmark = pytest.mark.usefixtures("device_client")


@pytest.fixture
async def reminded_registration(context, factory, clock, member):
    event = await factory.create_event(starts_in=timedelta(hours=3))
    registration = await factory.create_registration(member, event)
    clock.advance(hours=1)
    await enqueue_due_reminders(context)
    return registration


async def fail_first_push(context):
    context.push_sender.failures["phone"] = PushResult.FAILED
    await deliver_pushes(context)
    context.push_sender.failures.clear()


async def test_push_carries_the_inbox_notification(context, member, client, push_sender):
    await notify_member(context, member)

    await deliver_pushes(context)

    assert [push.payload for push in push_sender.sent_pushes] == await list_inbox(client)


async def test_sent_push_is_not_repeated(context, clock, member, push_sender):
    await notify_member(context, member)
    await deliver_pushes(context)
    clock.advance(days=1)

    await deliver_pushes(context)

    assert len(push_sender.sent_pushes) == 1


async def test_concurrent_jobs_send_each_push_once(context, member, push_sender):
    for _ in range(10):
        await notify_member(context, member)

    await asyncio.gather(*(deliver_pushes(context) for _ in range(5)))

    assert len(push_sender.sent_pushes) == 10


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 0), (60, 1)])
async def test_failed_push_is_retried_after_a_minute(
    context, clock, member, push_sender, elapsed_seconds, expected_count
):
    await notify_member(context, member)
    await fail_first_push(context)
    clock.advance(seconds=elapsed_seconds)

    await deliver_pushes(context)

    assert len(push_sender.sent_pushes) == expected_count


async def test_push_is_abandoned_after_eight_attempts(context, factory, clock, member, push_sender):
    await notify_member(context, member)
    push_sender.failures["phone"] = PushResult.FAILED

    for _ in range(10):
        await deliver_pushes(context)
        clock.advance(days=1)

    assert await factory.fetch_all(select(Delivery.attempt_count)) == [8]


async def test_dead_token_is_dropped(context, factory, member, push_sender):
    await notify_member(context, member)
    push_sender.failures["phone"] = PushResult.DEAD_TOKEN

    await deliver_pushes(context)

    assert await factory.fetch_all(select(DeviceToken)) == []


@pytest.mark.parametrize("change", [{"status": MemberStatus.SUSPENDED}, {"news_enabled": False}])
async def test_queued_news_is_dropped_when_the_member_changes(
    context, factory, member, push_sender, change
):
    await notify_member(context, member)
    await factory.update_row(member, **change)

    await deliver_pushes(context)

    assert push_sender.sent_pushes == []


async def test_reminder_is_pushed(context, push_sender, reminded_registration):
    await deliver_pushes(context)

    assert [push.payload["kind"] for push in push_sender.sent_pushes] == ["reminder"]


async def test_queued_reminder_is_dropped_after_cancelling(
    context, factory, push_sender, reminded_registration
):
    await factory.update_row(reminded_registration, state=RegistrationState.CANCELLED)

    await deliver_pushes(context)

    assert push_sender.sent_pushes == []


async def test_queued_reminder_is_dropped_at_the_start(
    context, clock, push_sender, reminded_registration
):
    clock.advance(hours=2)

    await deliver_pushes(context)

    assert push_sender.sent_pushes == []


async def test_longest_text_fits_a_socket_push(context, member, push_sender):
    await notify_member(context, member, title="🎉" * 5000, body="\x01" * 5000)

    await deliver_pushes(context)

    assert len(push_sender.sent_pushes) == 1


async def test_cancellation_notice_is_emailed(context, member, mailer):
    await notify_member(context, member, NotificationKind.EVENT_CANCELLED, title="Off\nBcc: all")

    await deliver_emails(context)

    [mail] = mailer.sent_mails
    assert (mail.recipient, mail.subject) == (member.email, "Off Bcc: all")


async def test_failed_booking_is_emailed(context, member, mailer):
    await notify_member(context, member, NotificationKind.BOOKING_FAILED)

    await deliver_emails(context)

    assert [mail.recipient for mail in mailer.sent_mails] == [member.email]


async def test_news_is_not_emailed(context, member, mailer):
    await notify_member(context, member, NotificationKind.NEWS)

    await deliver_emails(context)

    assert mailer.sent_mails == []


async def test_failed_email_is_retried(context, clock, member, mailer):
    await notify_member(context, member, NotificationKind.EVENT_CHANGED)
    mailer.is_failing = True
    await deliver_emails(context)
    mailer.is_failing = False
    clock.advance(minutes=1)

    await deliver_emails(context)

    assert len(mailer.sent_mails) == 1
