"""The interface to the external platform that owns events, capacity and bookings."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal, Protocol

PlatformEventType = Literal["talk", "workshop", "social"]


class BookingPlatformError(Exception):
    """A call failed. A write may have taken effect regardless."""


class PlatformBusyError(BookingPlatformError):
    """The platform did not process the call and accepts a retry after `retry_after`."""

    def __init__(self, message: str, retry_after: timedelta) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class MalformedEventError(BookingPlatformError):
    """The event exists, but its data cannot be mapped to a `PlatformEvent`."""


class SoldOutError(BookingPlatformError):
    """The platform refused a booking and confirmed that the event has no capacity left."""


@dataclass(frozen=True)
class PlatformSpeaker:
    name: str
    title: str | None
    email: str | None


@dataclass(frozen=True)
class PlatformEvent:
    external_id: str
    type: PlatformEventType
    title: str
    description: str
    venue_name: str
    venue_address: str
    latitude: float | None
    longitude: float | None
    starts_at: datetime
    ends_at: datetime
    sales_start_at: datetime | None
    sales_end_at: datetime | None
    is_active: bool
    is_public: bool
    speakers: tuple[PlatformSpeaker, ...]


@dataclass(frozen=True)
class Booking:
    """One guest's order. `event_external_ids` is empty once it is cancelled or expired."""

    id: str
    email: str | None
    event_external_ids: frozenset[str]


@dataclass(frozen=True)
class BookingChanges:
    bookings: list[Booking]
    next_modified_since: datetime


class BookingPlatform(Protocol):
    """Calls raise `BookingPlatformError` on failure. Returned email addresses are lowercase."""

    async def get_time_zone(self) -> str | None:
        """Return the IANA time zone of the events, or None if the platform has no valid one."""

    async def list_events(self, *, ends_after: datetime) -> list[PlatformEvent]:
        """Return every well-formed event, including inactive and non-public ones."""

    async def get_event(self, event_external_id: str) -> PlatformEvent | None:
        """Return None for a deleted event. Raises `MalformedEventError`."""

    async def estimate_spots_left(self, event_external_ids: Sequence[str]) -> dict[str, int | None]:
        """Return possibly stale capacity by event id; None is unlimited."""

    async def get_spots_left(self, event_external_id: str) -> int | None:
        """Return the current capacity; None is unlimited."""

    async def is_sold_out(self, event_external_id: str) -> bool:
        """Concurrent callers share one lookup, which may have begun just before the call."""

    def generate_booking_id(self) -> str:
        """Return an unused id for `create_booking`.

        Choosing the id in advance lets the caller cancel a booking whose response never arrived.
        """

    async def create_booking(
        self, *, booking_id: str, event_external_id: str, email: str, name: str
    ) -> Booking:
        """Book one spot. Raises `SoldOutError`."""

    async def list_bookings(
        self, *, email: str | None = None, event_external_id: str | None = None
    ) -> list[Booking]:
        """Return the active bookings that match every given filter."""

    async def list_booking_changes(self, *, modified_since: datetime) -> BookingChanges:
        """Return the current state of every booking created, changed or cancelled since then."""

    async def cancel_booking(self, *, booking_id: str, event_external_id: str) -> None:
        """Remove one event from a booking. A missing or cancelled booking counts as success."""
