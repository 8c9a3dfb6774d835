from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.pagination import AnyRow, Page, Paginator
from centroid.events.visibility import get_visible_event, is_registered_for
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS, build_profile_photo_url
from centroid.members.text_matching import matches_profile
from centroid.members.visibility import VIEWER_ID, is_listed_for
from centroid.models.members import Member
from centroid.models.saved_people import SavedPerson
from centroid.registrations.schemas import Attendee

PAGE_SIZE = 30

BY_NAME = Paginator(Member.search_name, Member.id, page_size=PAGE_SIZE)

ATTENDEES = select(
    *MEMBER_SUMMARY_COLUMNS,
    exists()
    .where(SavedPerson.owner_id == VIEWER_ID, SavedPerson.saved_id == Member.id)
    .label("is_saved"),
).where(is_registered_for(bindparam("event_id")), is_listed_for(VIEWER_ID))
FIRST_PAGE = BY_NAME.limit_statement(ATTENDEES, cursor=None)


async def list_attendees(
    session: AsyncSession, viewer_id: UUID, event_id: UUID, query: str, cursor: str | None
) -> Page[Attendee]:
    await get_visible_event(session, viewer_id, event_id)
    statement = FIRST_PAGE
    if query or cursor:
        statement = BY_NAME.limit_statement(ATTENDEES.where(matches_profile(query)), cursor)
    result = await session.execute(statement, {"viewer_id": viewer_id, "event_id": event_id})
    return BY_NAME.build_page(result.all(), _build_attendee)


def _build_attendee(row: AnyRow) -> Attendee:
    photo_url = build_profile_photo_url(row.photo_key)
    return Attendee.model_validate(row._asdict() | {"photo_url": photo_url})
