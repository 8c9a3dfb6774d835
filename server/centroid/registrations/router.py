from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response

from centroid.auth.dependencies import CurrentMember, MemberWithProfile
from centroid.core.pagination import Cursor, Page
from centroid.dependencies import Context, DatabaseSession
from centroid.members.text_matching import SearchQuery
from centroid.models.registrations import RegistrationState
from centroid.registrations import alerts, attendees, service
from centroid.registrations.cancellations import deliver_cancellations
from centroid.registrations.schemas import Attendee, RegistrationResult

router = APIRouter(prefix="/events/{event_id}")


@router.post("/register", responses={202: {"model": RegistrationResult}}, tags=["events"])
async def register_for_event(
    event_id: UUID,
    viewer: MemberWithProfile,
    session: DatabaseSession,
    context: Context,
    response: Response,
) -> RegistrationResult:
    state = await service.register_member(session, context, viewer, event_id)
    if state is RegistrationState.PENDING:
        response.status_code = 202
    return RegistrationResult(state=state)


@router.delete("/register", tags=["events"])
async def cancel_registration(
    event_id: UUID,
    viewer: CurrentMember,
    session: DatabaseSession,
    context: Context,
    background_tasks: BackgroundTasks,
) -> RegistrationResult:
    await service.cancel_registration(session, viewer.id, event_id, context.clock.now())
    background_tasks.add_task(deliver_cancellations, context)
    return RegistrationResult(state=RegistrationState.CANCELLED)


@router.put("/availability-alert", status_code=204, tags=["events"])
async def create_availability_alert(
    event_id: UUID, viewer: CurrentMember, session: DatabaseSession, context: Context
) -> None:
    await alerts.create_alert(session, viewer.id, event_id, context.clock.now())


@router.delete("/availability-alert", status_code=204, tags=["events"])
async def delete_availability_alert(
    event_id: UUID, viewer: CurrentMember, session: DatabaseSession
) -> None:
    await alerts.delete_alert(session, viewer.id, event_id)


@router.get("/attendees", tags=["attendees"])
async def list_attendees(
    event_id: UUID,
    viewer: CurrentMember,
    session: DatabaseSession,
    q: SearchQuery = "",
    cursor: Cursor = None,
) -> Page[Attendee]:
    return await attendees.list_attendees(session, viewer.id, event_id, q, cursor)
