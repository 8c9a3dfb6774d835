from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends
from sqlalchemy import select

from centroid.core.errors import NotFoundError
from centroid.core.schemas import ApiSchema
from centroid.dependencies import DatabaseSession
from centroid.events.sync import sync_events
from centroid.models.events import Event
from centroid.operations.job_runner import run_job
from dev.environment import CurrentDevContext
from dev.fake_pretix.state import Behaviour, FakeDate

router = APIRouter()


class NewEvent(ApiSchema):
    title: str
    starts_at: datetime
    ends_at: datetime | None = None
    capacity: int | None = None
    type: str = "talk"
    description: str = ""
    location: str = "Foundry Hall\n1 Sample Street, London"
    speakers: str = ""


class EventChanges(ApiSchema):
    starts_at: datetime | None = None
    ends_at: datetime | None = None
    is_cancelled: bool | None = None


async def get_date(
    event_id: UUID, session: DatabaseSession, context: CurrentDevContext
) -> FakeDate:
    event = await session.get(Event, event_id)
    if event is None:
        raise NotFoundError
    return context.pretix.dates[int(event.external_id)]


CurrentDate = Annotated[FakeDate, Depends(get_date)]


@router.post("/events")
async def create_event(
    body: NewEvent, session: DatabaseSession, context: CurrentDevContext
) -> dict[str, UUID]:
    date = context.pretix.add_date(**body.model_dump(by_alias=False))
    await run_job(context, sync_events)
    event_ids = await session.scalars(select(Event.id).where(Event.external_id == str(date.id)))
    return {"id": event_ids.one()}


@router.patch("/events/{event_id}", status_code=204)
async def change_event(body: EventChanges, date: CurrentDate, context: CurrentDevContext) -> None:
    date.starts_at = body.starts_at or date.starts_at
    date.ends_at = body.ends_at or date.ends_at
    if body.is_cancelled is not None:
        date.is_active = not body.is_cancelled
    await run_job(context, sync_events)


@router.get("/events/{event_id}/guests")
async def list_guests(date: CurrentDate, context: CurrentDevContext) -> dict[str, list[str]]:
    return {"items": context.pretix.list_guests(date.id)}


@router.put("/pretix/behaviour", status_code=204)
async def set_pretix_behaviour(
    behaviour: Annotated[Behaviour, Body(embed=True)], context: CurrentDevContext
) -> None:
    context.pretix.behaviour = behaviour
