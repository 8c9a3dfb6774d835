import asyncio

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
