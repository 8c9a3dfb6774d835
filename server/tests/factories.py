from datetime import UTC, datetime, timedelta
from itertools import count

import httpx
from sqlalchemy import update

from centroid.auth.sessions import start_session
from centroid.models.events import Event, EventType
from centroid.models.members import Block, Member
from centroid.models.registrations import Registration, RegistrationState

START_TIME = datetime(2027, 3, 10, 12, tzinfo=UTC)


class FrozenClock:
    def __init__(self):
        self.time = START_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


class Factory:
    """Creates committed rows and HTTP clients. Keyword arguments override columns."""

    def __init__(self, app, context, pretix):
        self._app = app
        self._context = context
        self._pretix = pretix
        self._numbers = count(1)

    async def insert_row(self, row):
        async with self._context.database.open_session() as session:
            session.add(row)
            await session.commit()
        return row

    async def update_row(self, row, **columns):
        model = type(row)
        async with self._context.database.open_session() as session:
            await session.execute(update(model).where(model.id == row.id).values(**columns))
            await session.commit()

    async def fetch_all(self, statement):
        async with self._context.database.open_session() as session:
            return list(await session.scalars(statement))

    async def create_member(self, **columns):
        number = next(self._numbers)
        now = self._context.clock.now()
        defaults = {
            "email": f"member{number}@example.com",
            "name": f"Member {number}",
            "created_at": now,
            "profile_completed_at": now,
        }
        return await self.insert_row(Member(**defaults | columns))

    def create_anonymous_client(self):
        transport = httpx.ASGITransport(self._app)
        return httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1")

    async def create_client(self, member):
        async with self._context.database.open_session() as session:
            token = await start_session(session, self._context, member.id)
            await session.commit()
        client = self.create_anonymous_client()
        client.headers["Authorization"] = f"Bearer {token}"
        return client

    async def create_event(self, *, starts_in=timedelta(days=7), capacity=None, **columns):
        """Create a three-hour event, both on the fake pretix and in the database."""
        starts_at = columns.get("starts_at", self._context.clock.now() + starts_in)
        defaults = {
            "type": EventType.TALK,
            "title": "Evals that survive production",
            "description": "",
            "venue_name": "Foundry Hall",
            "venue_address": "1 Sample Street",
            "starts_at": starts_at,
            "ends_at": starts_at + timedelta(hours=3),
            "time_zone": "Europe/London",
        }
        event = Event(**defaults | columns)
        date = self._pretix.add_date(
            title=event.title,
            starts_at=event.starts_at,
            ends_at=event.ends_at,
            capacity=capacity,
            location=f"{event.venue_name}\n{event.venue_address}",
        )
        event.external_id = str(date.id)
        return await self.insert_row(event)

    async def create_registration(self, member, event, **columns):
        """Register `member` both on the fake pretix and in the database."""
        now = self._context.clock.now()
        defaults = {"state": RegistrationState.REGISTERED, "created_at": now, "registered_at": now}
        registration = Registration(member_id=member.id, event_id=event.id, **defaults | columns)
        if registration.state is RegistrationState.REGISTERED:
            order = self._pretix.add_order(email=member.email, date_ids=[int(event.external_id)])
            registration.external_guest_id = order.code
            await self.update_row(event, attendee_count=Event.attendee_count + 1)
        return await self.insert_row(registration)

    async def create_block(self, blocker, blocked):
        now = self._context.clock.now()
        await self.insert_row(Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=now))
