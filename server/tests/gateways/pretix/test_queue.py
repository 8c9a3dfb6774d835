import asyncio

import httpx
import pytest

from centroid.gateways.booking_platform import PlatformBusyError
from centroid.gateways.pretix.client import MAX_CONCURRENT_REQUESTS, QueuingClient


async def test_request_behind_a_long_queue_finds_the_platform_busy(monkeypatch):
    monkeypatch.setattr("centroid.gateways.pretix.client.QUEUE_TIMEOUT_SECONDS", 0)
    may_answer = asyncio.Event()

    async def answer_when_allowed(request):
        await may_answer.wait()
        return httpx.Response(200)

    client = QueuingClient(
        base_url="http://127.0.0.1", transport=httpx.MockTransport(answer_when_allowed)
    )
    requests = [
        asyncio.create_task(client.request("GET", "/")) for _ in range(MAX_CONCURRENT_REQUESTS + 1)
    ]

    with pytest.raises(PlatformBusyError):
        await requests.pop()

    may_answer.set()
    await asyncio.gather(*requests)
