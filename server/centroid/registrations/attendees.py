from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.pagination import Page, Paginator
from centroid.events.visibility import get_visible_event
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS, build_member_summary
from centroid.members.text_matching import matches_profile
from centroid.members.visibility import VIEWER_ID, is_listed_for
from centroid.models.members import Member
from centroid.models.registrations import Registration, RegistrationState
from centroid.models.saved_people import SavedPerson
from centroid.registrations.schemas import Attendee

PAGE_SIZE = 30

BY_NAME = Paginator(Member.search_name, Member.id, page_size=PAGE_SIZE)

ATTENDEES = (
    select(
        *MEMBER_SUMMARY_COLUMNS,
        exists()
        .where(SavedPerson.owner_id == VIEWER_ID, SavedPerson.saved_id == Member.id)
        .label("is_saved"),
    )
    .join_from(Registration, Member)
    .where(
        Registration.event_id == bindparam("event_id"),
        Registration.state == RegistrationState.REGISTERED,
        is_listed_for(VIEWER_ID),
    )
)


async def list_attendees(
    session: AsyncSession, viewer_id: UUID, event_id: UUID, query: str, cursor: str | None
) -> Page[Attendee]:
    await get_visible_event(session, viewer_id, event_id)
    statement = ATTENDEES.where(matches_profile(query)) if query else ATTENDEES
    parameters = {"viewer_id": viewer_id, "event_id": event_id}
    return await BY_NAME.fetch_page(session, statement, cursor, _build_attendee, parameters)


def _build_attendee(row: Row[*tuple[Any, ...]]) -> Attendee:
    return Attendee(**dict(build_member_summary(row)), is_saved=row.is_saved)
