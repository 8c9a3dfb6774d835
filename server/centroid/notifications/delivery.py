"""The jobs that drain the outbox. They are separate, so that slow mail does not delay pushes."""

import asyncio

import structlog
from sqlalchemy import delete

from centroid.context import AppContext
from centroid.gateways.mailer import Mail, MailerError
from centroid.gateways.push_sender import Push, PushResult
from centroid.models.notifications import Delivery, DeviceToken
from centroid.notifications.delivery_queue import (
    ClaimedDelivery,
    claim_deliveries,
    delete_deliveries,
    discard_ineligible_deliveries,
)
from centroid.notifications.schemas import InboxNotification

PUSH_BATCH_SIZE = 200
EMAIL_BATCH_SIZE = 4

logger = structlog.get_logger()


async def deliver_pushes(context: AppContext) -> None:
    await discard_ineligible_deliveries(context)
    is_push = Delivery.device_token.is_not(None)
    while deliveries := await claim_deliveries(context, is_push, PUSH_BATCH_SIZE):
        await _send_push_batch(context, deliveries)


async def _send_push_batch(context: AppContext, deliveries: list[ClaimedDelivery]) -> None:
    pushes = {
        delivery.id: Push(
            device_token=delivery.device.token,
            member_id=delivery.device.member_id,
            session_id=delivery.device.session_id,
            payload=InboxNotification.model_validate(delivery.notification).model_dump(mode="json"),
        )
        for delivery in deliveries
        if delivery.device
    }
    results = await context.push_sender.send_pushes(list(pushes.values()))
    sent_ids, dead_tokens = [], []
    for (delivery_id, push), result in zip(pushes.items(), results, strict=True):
        if result is PushResult.SENT:
            sent_ids.append(delivery_id)
        elif result is PushResult.DEAD_TOKEN:
            dead_tokens.append(push.device_token)
    await delete_deliveries(context, sent_ids)
    async with context.database.open_session() as session:
        await session.execute(delete(DeviceToken).where(DeviceToken.token.in_(dead_tokens)))
        await session.commit()


async def deliver_emails(context: AppContext) -> None:
    await discard_ineligible_deliveries(context)
    is_email = Delivery.device_token.is_(None)
    while deliveries := await claim_deliveries(context, is_email, EMAIL_BATCH_SIZE):
        await asyncio.gather(*(send_email(context, delivery) for delivery in deliveries))


async def send_email(context: AppContext, delivery: ClaimedDelivery) -> None:
    mail = Mail(
        recipient=delivery.email,
        subject=" ".join(delivery.notification.title.split()),
        body=f"{delivery.notification.body}\n\n{context.settings.community_name}",
    )
    try:
        await context.mailer.send_mail(mail)
    except MailerError:
        logger.exception("email_delivery_failed", delivery_id=str(delivery.id))
    else:
        await delete_deliveries(context, [delivery.id])
