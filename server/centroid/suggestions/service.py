"""People to meet: an event's attendees, ranked by the interests that they share with the viewer."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.pagination import AnySelect
from centroid.core.records import fetch_records, find_record
from centroid.events.visibility import is_registered_for
from centroid.members.schemas import EVENT_REFERENCE_COLUMNS, EventReference
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS
from centroid.members.visibility import VIEWER_ID, is_listed_for
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.registrations import Registration, RegistrationState
from centroid.models.saved_people import SavedPerson
from centroid.suggestions.schemas import NextEventSuggestions, Suggestion

SUGGESTION_COUNT = 10


def _select_shared_interests() -> AnySelect:
    """Select each attendee and shared interest, with the number of attendees who hold it."""
    interest = func.unnest(Member.interests).table_valued("name").render_derived().lateral()
    viewer_interests = func.unnest(bindparam("viewer_interests", type_=ARRAY(Text)))
    return (
        select(
            *MEMBER_SUMMARY_COLUMNS,
            interest.c.name.label("interest"),
            func.count().over(partition_by=func.lower(interest.c.name)).label("holder_count"),
        )
        .join_from(Member, interest, true())
        .where(
            is_registered_for(bindparam("event_id", type_=Uuid)),
            Member.id != VIEWER_ID,
            is_listed_for(VIEWER_ID),
            func.lower(interest.c.name).in_(select(func.lower(viewer_interests))),
        )
    )


def _select_suggestions() -> AnySelect:
    shared = _select_shared_interests().subquery()
    rarest_first = aggregate_order_by(shared.c.interest, shared.c.holder_count, shared.c.interest)
    saved_ids = select(SavedPerson.saved_id).where(SavedPerson.owner_id == VIEWER_ID)
    score = func.sum(1 / shared.c.holder_count)
    summary_columns = [shared.c[column.key] for column in MEMBER_SUMMARY_COLUMNS]
    return (
        select(*summary_columns, func.array_agg(rarest_first).label("shared_interests"))
        .where(shared.c.id.not_in(saved_ids))
        .group_by(*summary_columns)
        .order_by(score.desc(), shared.c.id)
        .limit(SUGGESTION_COUNT)
    )


SUGGESTIONS = _select_suggestions()


async def list_suggestions(
    session: AsyncSession, viewer: Member, event_id: UUID
) -> list[Suggestion]:
    records = await fetch_records(
        session,
        SUGGESTIONS,
        {"viewer_id": viewer.id, "viewer_interests": viewer.interests, "event_id": event_id},
    )
    return [Suggestion.model_validate(record | {"member": record}) for record in records]


async def get_next_event_suggestions(
    session: AsyncSession, viewer: Member, now: datetime
) -> NextEventSuggestions:
    event = await find_record(
        session,
        select(*EVENT_REFERENCE_COLUMNS)
        .join(Registration, Registration.event_id == Event.id)
        .where(
            Registration.member_id == viewer.id,
            Registration.state == RegistrationState.REGISTERED,
            Event.ends_at > now,
            ~Event.is_cancelled,
        )
        .order_by(Event.starts_at, Event.id)
        .limit(1),
    )
    if event is None:
        return NextEventSuggestions(event=None, items=[])
    return NextEventSuggestions(
        event=EventReference.model_validate(event),
        items=await list_suggestions(session, viewer, event["id"]),
    )
