"""`BookingPlatform` on the dates (subevents) of one pretix event series."""

import asyncio
import secrets
from collections.abc import Iterable, Sequence
from datetime import datetime
from functools import cache
from http import HTTPStatus
from uuid import uuid4
from zoneinfo import available_timezones

import httpx
import structlog
from pydantic import JsonValue, RootModel

from centroid.gateways.booking_platform import (
    Booking,
    BookingChanges,
    BookingPlatformError,
    MalformedEventError,
    PlatformEvent,
    SoldOutError,
)
from centroid.gateways.pretix.client import (
    QueuingClient,
    iterate_pages,
    list_resources,
    parse_response,
    send_request,
)
from centroid.gateways.pretix.mapping import convert_order, parse_event
from centroid.gateways.pretix.resources import (
    Availability,
    Order,
    Page,
    Quota,
    QuotaWithAvailability,
    Series,
)

REQUEST_TIMEOUT_SECONDS = 10
# pretix accepts A-Z and 0-9 without O and 1; other easily confused characters are omitted too.
ORDER_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ3789"
ORDER_CODE_LENGTH = 10

# Subevents are validated one by one, so that a malformed one does not invalidate its page.
JsonObject = dict[str, JsonValue]

logger = structlog.get_logger()
get_time_zone_names = cache(available_timezones)


class PretixBookingPlatform:
    def __init__(
        self,
        *,
        base_url: str,
        api_token: str,
        organizer_slug: str,
        series_slug: str,
        product_id: int,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        series_path = f"/api/v1/organizers/{organizer_slug}/events/{series_slug}/"
        self._product_id = product_id
        self._capacity_lookups: dict[str, asyncio.Task[int | None]] = {}
        self._client = QueuingClient(
            base_url=base_url.rstrip("/") + series_path,
            headers={"Authorization": f"Token {api_token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
            # Idle connections are dropped before a server does, so that no request races a close.
            limits=httpx.Limits(keepalive_expiry=1),
            transport=transport,
        )

    async def get_time_zone(self) -> str | None:
        series = parse_response(await send_request(self._client, "GET", ""), Series)
        return series.timezone if series.timezone in get_time_zone_names() else None

    async def list_events(self, *, ends_after: datetime) -> list[PlatformEvent]:
        params = {"ends_after": ends_after.isoformat()}
        events = []
        for payload in await list_resources(self._client, "subevents/", params, Page[JsonObject]):
            try:
                events.append(parse_event(payload))
            except MalformedEventError as error:
                logger.warning("malformed_event_skipped", reason=str(error))
        return events

    async def get_event(self, event_external_id: str) -> PlatformEvent | None:
        response = await self._get_if_exists(f"subevents/{event_external_id}/")
        if response is None:
            return None
        return parse_event(parse_response(response, RootModel[JsonObject]).root)

    async def estimate_spots_left(self, event_external_ids: Sequence[str]) -> dict[str, int | None]:
        if not event_external_ids:
            return {}
        params = {**self._build_quota_filter(event_external_ids), "with_availability": "true"}
        quotas = await list_resources(self._client, "quotas/", params, Page[QuotaWithAvailability])
        return {
            external_id: _get_smallest_capacity(
                quota for quota in quotas if str(quota.subevent) == external_id
            )
            for external_id in event_external_ids
        }

    async def get_spots_left(self, event_external_id: str) -> int | None:
        params = self._build_quota_filter([event_external_id])
        availabilities = []
        for quota in await list_resources(self._client, "quotas/", params, Page[Quota]):
            response = await send_request(self._client, "GET", f"quotas/{quota.id}/availability/")
            availabilities.append(parse_response(response, Availability))
        return _get_smallest_capacity(availabilities)

    async def is_sold_out(self, event_external_id: str) -> bool:
        lookup = self._capacity_lookups.get(event_external_id)
        if lookup is None or lookup.done():
            lookup = asyncio.create_task(self.get_spots_left(event_external_id))
            lookup.add_done_callback(_retrieve_exception)
            self._capacity_lookups[event_external_id] = lookup
        # One caller's timeout must not cancel the lookup of the others.
        return await asyncio.shield(lookup) == 0

    def generate_booking_id(self) -> str:
        return "".join(secrets.choice(ORDER_CODE_ALPHABET) for _ in range(ORDER_CODE_LENGTH))

    async def create_booking(
        self, *, booking_id: str, event_external_id: str, email: str, name: str
    ) -> Booking:
        position = {
            "item": self._product_id,
            "subevent": int(event_external_id),
            "price": "0.00",
            "attendee_name": name,
        }
        order = {"code": booking_id, "email": email, "locale": "en", "payment_provider": "free"}
        response = await send_request(
            self._client,
            "POST",
            "orders/",
            json={**order, "positions": [position]},
            # pretix replays a 400 for a repeated key, so each attempt has its own.
            headers={"X-Idempotency-Key": str(uuid4())},
            expected_error_statuses=[HTTPStatus.BAD_REQUEST],
        )
        if response.is_success:
            return convert_order(parse_response(response, Order))
        # Sold out and misconfiguration share one response shape; only the quota distinguishes them.
        if await self.get_spots_left(event_external_id) == 0:
            raise SoldOutError(f"subevent {event_external_id} is sold out")
        raise BookingPlatformError(f"pretix rejected an order for subevent {event_external_id}")

    async def list_bookings(
        self, *, email: str | None = None, event_external_id: str | None = None
    ) -> list[Booking]:
        filters = {"testmode": "false", "email": email, "subevent": event_external_id}
        params = {name: value for name, value in filters.items() if value is not None}
        orders = await list_resources(self._client, "orders/", params, Page[Order])
        bookings = [convert_order(order) for order in orders if order.active_positions]
        if event_external_id is None:
            return bookings
        # The `subevent` filter also matches cancelled positions.
        return [booking for booking in bookings if event_external_id in booking.event_external_ids]

    async def list_booking_changes(self, *, modified_since: datetime) -> BookingChanges:
        params = {"testmode": "false", "modified_since": modified_since.isoformat()}
        pages = [page async for page in iterate_pages(self._client, "orders/", params, Page[Order])]
        first_response, _ = pages[0]
        # An order can appear on two pages while others change; the later copy is the newer one.
        bookings = {order.code: convert_order(order) for _, orders in pages for order in orders}
        return BookingChanges(list(bookings.values()), _parse_generated_at(first_response))

    async def cancel_booking(self, *, booking_id: str, event_external_id: str) -> None:
        response = await self._get_if_exists(f"orders/{booking_id}/")
        positions = parse_response(response, Order).active_positions if response else []
        position_ids = [
            position.id for position in positions if str(position.subevent) == event_external_id
        ]
        if not position_ids:
            return
        if len(position_ids) == len(positions):
            path = f"orders/{booking_id}/mark_canceled/"
            await send_request(self._client, "POST", path, json={"send_email": False})
        else:
            for position_id in position_ids:
                await send_request(self._client, "DELETE", f"orderpositions/{position_id}/")
        # A lookup in flight may have read the capacity before this cancellation.
        self._capacity_lookups.pop(event_external_id, None)

    async def _get_if_exists(self, path: str) -> httpx.Response | None:
        response = await send_request(
            self._client, "GET", path, expected_error_statuses=[HTTPStatus.NOT_FOUND]
        )
        return response if response.is_success else None

    def _build_quota_filter(self, event_external_ids: Sequence[str]) -> dict[str, str]:
        return {"subevent__in": ",".join(event_external_ids), "items__in": str(self._product_id)}


def _retrieve_exception(lookup: asyncio.Task[int | None]) -> None:
    """Keep asyncio from logging the failure of a lookup whose callers have all timed out."""
    if not lookup.cancelled():
        lookup.exception()


def _get_smallest_capacity(availabilities: Iterable[Availability]) -> int | None:
    capacities = (availability.spots_left for availability in availabilities)
    return min((capacity for capacity in capacities if capacity is not None), default=None)


def _parse_generated_at(response: httpx.Response) -> datetime:
    try:
        return datetime.fromisoformat(response.headers.get("X-Page-Generated", ""))
    except ValueError as error:
        raise BookingPlatformError("pretix response has no valid X-Page-Generated") from error
