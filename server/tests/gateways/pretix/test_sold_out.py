import asyncio
import gc

from centroid.gateways.booking_platform import BookingPlatformError
from tests.gateways.pretix.helpers import create_intercepted_platform


async def test_concurrent_callers_share_one_lookup(pretix_app, date):
    requests = []
    platform = create_intercepted_platform(pretix_app, requests.append)

    await asyncio.gather(*(platform.is_sold_out(str(date.id)) for _ in range(5)))

    assert sum(request.url.path.endswith("/availability/") for request in requests) == 1


async def test_later_caller_gets_the_current_capacity(platform, date):
    was_sold_out = await platform.is_sold_out(str(date.id))
    date.capacity = 0

    assert (was_sold_out, await platform.is_sold_out(str(date.id))) == (False, True)


async def test_cancelled_caller_leaves_the_lookup_to_the_others(platform, date):
    date.capacity = 0
    first_call, second_call = (
        asyncio.create_task(platform.is_sold_out(str(date.id))) for _ in range(2)
    )
    # Yields to the event loop once, so that both callers start.
    await asyncio.sleep(0)

    first_call.cancel()

    assert await second_call is True


async def test_caller_after_a_cancellation_ignores_an_earlier_lookup(
    monkeypatch, pretix, platform, date
):
    date.capacity = 1
    order = pretix.add_order(email="mei@example.com", date_ids=[date.id])
    get_spots_left = platform.get_spots_left
    has_response, may_return = asyncio.Event(), asyncio.Event()

    async def get_delayed_spots_left(event_external_id):
        spots_left = await get_spots_left(event_external_id)
        has_response.set()
        await may_return.wait()
        return spots_left

    monkeypatch.setattr(platform, "get_spots_left", get_delayed_spots_left)
    earlier_call = asyncio.create_task(platform.is_sold_out(str(date.id)))
    await has_response.wait()

    await platform.cancel_booking(booking_id=order.code, event_external_id=str(date.id))
    may_return.set()

    assert (await platform.is_sold_out(str(date.id)), await earlier_call) == (False, True)


async def test_lookup_that_fails_after_its_callers_were_cancelled_logs_nothing(
    monkeypatch, caplog, platform, date
):
    has_failed = asyncio.Event()

    async def fail_after_the_caller_left(event_external_id):
        call.cancel()
        await asyncio.wait([call])
        has_failed.set()
        raise BookingPlatformError("pretix GET /quotas/ failed: ReadTimeout")

    with monkeypatch.context() as patch:
        patch.setattr(platform, "get_spots_left", fail_after_the_caller_left)
        call = asyncio.create_task(platform.is_sold_out(str(date.id)))
        await has_failed.wait()

    # asyncio logs an unretrieved exception once the replaced task is garbage collected.
    await platform.is_sold_out(str(date.id))
    call = None
    gc.collect()

    assert "never retrieved" not in caplog.text
