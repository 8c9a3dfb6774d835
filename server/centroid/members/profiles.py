from uuid import UUID

from sqlalchemy import bindparam, intersect, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.records import fetch_records, find_record
from centroid.members.errors import MemberNotFoundError
from centroid.members.saved_entries import find_saved_entry
from centroid.members.schemas import (
    EVENT_REFERENCE_COLUMNS,
    MEMBER_DETAILS_COLUMNS,
    EventReference,
    MemberDetails,
    MemberProfile,
)
from centroid.members.visibility import VIEWER_ID, is_listed_for, is_visible_to
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.registrations import Registration, RegistrationState

SHARED_EVENT_LIMIT = 20

VISIBLE_MEMBER_LOOKUP = select(*MEMBER_DETAILS_COLUMNS).where(
    Member.id == bindparam("member_id"), is_visible_to(VIEWER_ID)
)
REGISTERED_EVENT_IDS = select(Registration.event_id).where(
    Registration.state == RegistrationState.REGISTERED
)
SHARED_EVENT_IDS = intersect(
    REGISTERED_EVENT_IDS.where(Registration.member_id == VIEWER_ID),
    REGISTERED_EVENT_IDS.join(Member, Member.id == Registration.member_id).where(
        Member.id == bindparam("member_id"), Member.id != VIEWER_ID, is_listed_for(VIEWER_ID)
    ),
)
SHARED_EVENTS = (
    select(*EVENT_REFERENCE_COLUMNS)
    .where(Event.id.in_(SHARED_EVENT_IDS), ~Event.is_cancelled)
    .order_by(Event.starts_at.desc(), Event.id)
    .limit(SHARED_EVENT_LIMIT)
)


async def get_visible_member(
    session: AsyncSession, viewer_id: UUID, member_id: UUID
) -> MemberDetails:
    parameters = {"viewer_id": viewer_id, "member_id": member_id}
    record = await find_record(session, VISIBLE_MEMBER_LOOKUP, parameters)
    if record is None:
        raise MemberNotFoundError
    return MemberDetails.model_validate(record)


async def get_profile(session: AsyncSession, viewer_id: UUID, member_id: UUID) -> MemberProfile:
    member = await get_visible_member(session, viewer_id, member_id)
    parameters = {"viewer_id": viewer_id, "member_id": member_id}
    events = await fetch_records(session, SHARED_EVENTS, parameters)
    return MemberProfile(
        **vars(member),
        shared_events=[EventReference.model_validate(event) for event in events],
        saved_entry=await find_saved_entry(session, viewer_id, member_id),
    )
