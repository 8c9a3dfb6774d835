from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.pagination import Page, Paginator
from centroid.events.visibility import VISIBLE_EVENT, get_visible_event, is_registered_for
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS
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
).where(is_registered_for(bindparam("event_id")), is_listed_for(VIEWER_ID), VISIBLE_EVENT.exists())


async def list_attendees(
    session: AsyncSession, viewer_id: UUID, event_id: UUID, query: str, cursor: str | None
) -> Page[Attendee]:
    statement = ATTENDEES.where(matches_profile(query)) if query else ATTENDEES
    parameters = {"viewer_id": viewer_id, "event_id": event_id}
    page = await BY_NAME.fetch_page(session, statement, cursor, Attendee.model_validate, parameters)
    if not page.items:
        # The page is also empty for a missing or invisible event, which raises `NotFoundError`.
        await get_visible_event(session, viewer_id, event_id)
    return page
