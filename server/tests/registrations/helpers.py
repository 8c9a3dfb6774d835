from centroid.gateways.booking_platform import BookingPlatformError
from centroid.registrations.cancellations import deliver_cancellations
from centroid.registrations.mirroring import mirror_bookings
from centroid.registrations.settlement import settle_pending_registrations
from tests.events.helpers import get_event


class SimulatedCrashError(Exception):
    pass


class CallInterceptor:
    """Runs an action inside the next call of a platform method, to order a race exactly."""

    def __init__(self, platform, monkeypatch):
        self._platform = platform
        self._monkeypatch = monkeypatch

    def run_before(self, method_name, action):
        async def call(send):
            await action()
            return await send()

        self._replace_next_call(method_name, call)

    def run_after(self, method_name, action):
        async def call(send):
            result = await send()
            await action()
            return result

        self._replace_next_call(method_name, call)

    def _replace_next_call(self, method_name, call):
        method = getattr(self._platform, method_name)

        async def intercept(**arguments):
            self._monkeypatch.setattr(self._platform, method_name, method)
            return await call(lambda: method(**arguments))

        self._monkeypatch.setattr(self._platform, method_name, intercept)


async def raise_timeout():
    raise BookingPlatformError("pretix POST /orders/ failed: ReadTimeout")


async def raise_crash():
    raise SimulatedCrashError


async def register_for_event(client, event):
    return await client.post(f"/events/{event.id}/register")


async def cancel_registration(client, event):
    return await client.delete(f"/events/{event.id}/register")


async def get_registration_state(client, event):
    return (await get_event(client, event))["registrationState"]


async def get_attendee_count(client, event):
    return (await get_event(client, event))["attendeeCount"]


def list_guests(pretix, event):
    return pretix.list_guests(int(event.external_id))


def book_on_site(pretix, email, *events):
    return pretix.add_order(email=email, date_ids=[int(event.external_id) for event in events])


async def create_clients(factory, count):
    return [await factory.create_client(await factory.create_member()) for _ in range(count)]


async def run_booking_jobs(context):
    """Run the jobs a minute later, when leases and first retry delays have expired."""
    context.clock.advance(minutes=1)
    await settle_pending_registrations(context)
    await mirror_bookings(context)
    await deliver_cancellations(context)
