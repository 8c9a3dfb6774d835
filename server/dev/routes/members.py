from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Body, Query
from sqlalchemy import exists, select

from centroid.core.errors import NotFoundError
from centroid.core.schemas import ApiSchema
from centroid.dependencies import DatabaseSession
from centroid.models.events import LIVE_WINDOW_MARGIN, Event
from centroid.models.members import Member
from centroid.models.registrations import Registration, RegistrationState
from centroid.operations.organizers import set_organizer_flag
from dev.environment import CurrentDevContext
from dev.sessions import sign_in_without_code

router = APIRouter()

Email = Annotated[str, Body(embed=True)]


class ScannableMember(ApiSchema):
    id: UUID
    name: str
    email: str
    qr_token: str
    is_at_live_event: bool


@router.get("/sign-in-code")
async def get_sign_in_code(email: str, context: CurrentDevContext) -> dict[str, str]:
    code = context.mailer.find_sign_in_code(email)
    if code is None:
        raise NotFoundError
    return {"code": code}


@router.post("/sessions")
async def create_session(email: Email, context: CurrentDevContext) -> dict[str, str]:
    member, token = await sign_in_without_code(context, email)
    return {"token": token, "memberId": str(member.id)}


@router.post("/organizers", status_code=204)
async def grant_organizer(email: Email, context: CurrentDevContext) -> None:
    await set_organizer_flag(context.database, email, is_organizer=True)


@router.get("/members")
async def list_members(
    session: DatabaseSession, context: CurrentDevContext
) -> dict[str, list[ScannableMember]]:
    now = context.clock.now()
    is_at_live_event = exists().where(
        Registration.member_id == Member.id,
        Registration.event_id == Event.id,
        Registration.state == RegistrationState.REGISTERED,
        Event.starts_at <= now + LIVE_WINDOW_MARGIN,
        Event.ends_at >= now - LIVE_WINDOW_MARGIN,
    )
    rows = await session.execute(
        select(Member.id, Member.name, Member.email, Member.qr_token)
        .add_columns(is_at_live_event.label("is_at_live_event"))
        .where(Member.profile_completed_at.is_not(None))
        .order_by(Member.name)
    )
    return {"items": [ScannableMember.model_validate(row) for row in rows]}


@router.get("/pushes")
async def list_pushes(
    member_id: Annotated[UUID, Query(alias="memberId")], context: CurrentDevContext
) -> dict[str, list[dict[str, Any]]]:
    pushes = context.push_sender.sent_pushes
    return {"items": [push.payload for push in pushes if push.member_id == member_id]}
