"""Publishes through NOTIFY, so a message leaves only if its transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.realtime.messages import (
    AccessEnded,
    AttendeesUpdated,
    Envelope,
    MemberUpdated,
    PointsUpdated,
)

CHANNEL = "centroid_realtime"

NOTIFY_EACH = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


async def publish_envelopes(session: AsyncSession, envelopes: Iterable[Envelope]) -> None:
    payloads = [envelope.model_dump_json() for envelope in envelopes]
    await session.execute(NOTIFY_EACH, {"payloads": payloads})


async def publish_attendee_count(
    session: AsyncSession, event_id: UUID, attendee_count: int
) -> None:
    message = AttendeesUpdated(event_id=event_id, attendee_count=attendee_count)
    await publish_envelopes(session, [Envelope(recipient_id=None, message=message)])


async def publish_points_change(session: AsyncSession, member_ids: Iterable[UUID]) -> None:
    """Tell `member_ids` that their points changed, and everyone that the leaderboard did."""
    envelopes = [
        Envelope(recipient_id=member_id, message=MemberUpdated()) for member_id in member_ids
    ]
    await publish_envelopes(
        session, [*envelopes, Envelope(recipient_id=None, message=PointsUpdated())]
    )


async def publish_member_change(session: AsyncSession, member_id: UUID) -> None:
    await publish_envelopes(session, [Envelope(recipient_id=member_id, message=MemberUpdated())])


async def close_sockets(session: AsyncSession, recipient_id: UUID) -> None:
    """Close the sockets of `recipient_id`, a member id or a session id."""
    await publish_envelopes(session, [Envelope(recipient_id=recipient_id, message=AccessEnded())])
