from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.gateways.booking_platform import PlatformSpeaker
from centroid.models.events import Speaker
from centroid.models.members import Member


async def store_speakers(
    session: AsyncSession, speakers_by_event_id: Mapping[UUID, Sequence[PlatformSpeaker]]
) -> None:
    """Replace the speakers of each event whose list changed, linking members by email address."""
    emails = {speaker.email for speakers in speakers_by_event_id.values() for speaker in speakers}
    members = await session.execute(
        select(Member.email, Member.id)
        .where(Member.email.in_(emails - {None}))
        # Keeps a member from being deleted before the link to them is inserted.
        .with_for_update(read=True, key_share=True)
    )
    member_ids_by_email: dict[str | None, UUID] = {row.email: row.id for row in members}
    # A member is locked before the events and before a link to them: see `members.locking`.
    await session.execute(
        select(Member.id)
        .join(Speaker, Speaker.member_id == Member.id)
        .where(Speaker.event_id.in_(speakers_by_event_id))
        .with_for_update(of=Member, read=True, key_share=True)
    )
    # A new event needs its row before its speakers do.
    await session.flush()
    stored_values = await _list_speaker_values(session, list(speakers_by_event_id))
    for event_id, speakers in speakers_by_event_id.items():
        values = [
            (speaker.name, speaker.title, member_ids_by_email.get(speaker.email))
            for speaker in speakers
        ]
        if values == stored_values[event_id]:
            continue
        await session.execute(delete(Speaker).where(Speaker.event_id == event_id))
        session.add_all(
            Speaker(event_id=event_id, position=index, name=name, title=title, member_id=member_id)
            for index, (name, title, member_id) in enumerate(values)
        )


async def _list_speaker_values(
    session: AsyncSession, event_ids: Sequence[UUID]
) -> defaultdict[UUID, list[tuple[str, str | None, UUID | None]]]:
    rows = await session.execute(
        select(Speaker.event_id, Speaker.name, Speaker.title, Speaker.member_id)
        .where(Speaker.event_id.in_(event_ids))
        .order_by(Speaker.position)
    )
    values_by_event_id = defaultdict(list)
    for event_id, name, title, member_id in rows:
        values_by_event_id[event_id].append((name, title, member_id))
    return values_by_event_id
