"""HTTP plumbing for the pretix REST API: error mapping and pagination."""

import asyncio
from collections.abc import AsyncIterator, Container, Mapping
from datetime import timedelta
from functools import cache
from http import HTTPStatus
from itertools import count
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from centroid.gateways.booking_platform import BookingPlatformError, PlatformBusyError
from centroid.gateways.pretix.resources import Page, ResourceT

DEFAULT_RETRY_AFTER = timedelta(seconds=5)
# pretix answers 409 for a lock timeout or a concurrent idempotency key, never for sold out.
RETRY_LATER_STATUSES = (HTTPStatus.CONFLICT, HTTPStatus.TOO_MANY_REQUESTS)
MAX_CONCURRENT_REQUESTS = 12
QUEUE_TIMEOUT_SECONDS = 2

ModelT = TypeVar("ModelT", bound=BaseModel)


get_ssl_context = cache(httpx.create_ssl_context)


class QueuingClient:
    """Queues the requests of a rush, and reports a long queue as a busy platform.

    The booking then stays pending instead of timing out. Each concurrent request has its own httpx
    client, because a shared one inspects all of its connections and queued requests per request.
    """

    def __init__(self, **options: Any) -> None:
        self._slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._idle_clients = [
            httpx.AsyncClient(verify=get_ssl_context(), **options)
            for _ in range(MAX_CONCURRENT_REQUESTS)
        ]

    async def request(self, method: str, path: str, **options: Any) -> httpx.Response:
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._slots.acquire()
        except TimeoutError as error:
            raise PlatformBusyError(
                "too many pretix requests are queued", DEFAULT_RETRY_AFTER
            ) from error
        client = self._idle_clients.pop()
        try:
            return await client.request(method, path, **options)
        finally:
            self._idle_clients.append(client)
            self._slots.release()


async def send_request(
    client: QueuingClient,
    method: str,
    path: str,
    *,
    params: Mapping[str, str] | None = None,
    json: object = None,
    headers: Mapping[str, str] | None = None,
    expected_error_statuses: Container[int] = (),
) -> httpx.Response:
    # Messages omit the query string and the body, which can contain an email address.
    description = f"pretix {method} /{path}"
    try:
        response = await client.request(method, path, params=params, json=json, headers=headers)
    except httpx.HTTPError as error:
        raise BookingPlatformError(f"{description} failed: {type(error).__name__}") from error
    if response.is_success or response.status_code in expected_error_statuses:
        return response
    message = f"{description} returned HTTP {response.status_code}"
    if response.status_code in RETRY_LATER_STATUSES:
        raise PlatformBusyError(message, _parse_retry_after(response))
    raise BookingPlatformError(message)


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        # The cause is dropped because it quotes the body, which can contain an email address.
        raise BookingPlatformError(f"pretix response is not a valid {model.__name__}") from None


async def iterate_pages(
    client: QueuingClient,
    path: str,
    params: Mapping[str, str],
    page_model: type[Page[ResourceT]],
) -> AsyncIterator[tuple[httpx.Response, list[ResourceT]]]:
    # Pages are requested by number: behind a proxy, the `next` URL can name another host.
    for page_number in count(1):
        page_params = {**params, "page": str(page_number)}
        response = await send_request(client, "GET", path, params=page_params)
        page = parse_response(response, page_model)
        yield response, page.results
        if page.next is None:
            return


async def list_resources(
    client: QueuingClient,
    path: str,
    params: Mapping[str, str],
    page_model: type[Page[ResourceT]],
) -> list[ResourceT]:
    pages = iterate_pages(client, path, params, page_model)
    return [resource async for _, resources in pages for resource in resources]


def _parse_retry_after(response: httpx.Response) -> timedelta:
    seconds = response.headers.get("Retry-After", "")
    return timedelta(seconds=int(seconds)) if seconds.isdecimal() else DEFAULT_RETRY_AFTER
