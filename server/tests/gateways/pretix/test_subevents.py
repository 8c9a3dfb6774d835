import httpx
import pytest

from centroid.gateways.booking_platform import BookingPlatformError
from tests.factories import START_TIME
from tests.gateways.pretix.helpers import create_intercepted_platform, create_page_response


async def test_listing_reads_every_page(platform, pretix):
    for index in range(51):
        pretix.add_date(title=f"Event {index}", starts_at=START_TIME)

    assert len(await platform.list_events(ends_after=START_TIME)) == 51


@pytest.mark.parametrize(
    ("availabilities", "expected"),
    [
        ([(True, 9), (True, 4), (True, None)], 4),
        ([(True, None)], None),
        ([(False, 9), (True, 4)], 0),
    ],
)
async def test_smallest_quota_applies(pretix_app, availabilities, expected):
    quotas = [
        {"id": index, "subevent": 12, "available": available, "available_number": number}
        for index, (available, number) in enumerate(availabilities)
    ]
    platform = create_intercepted_platform(pretix_app, lambda _: create_page_response(*quotas))

    assert await platform.estimate_spots_left(["12"]) == {"12": expected}


async def test_response_that_is_not_json_is_a_platform_error(pretix_app):
    response = httpx.Response(200, text="<html>Maintenance</html>")
    platform = create_intercepted_platform(pretix_app, lambda _: response)

    with pytest.raises(BookingPlatformError, match="not a valid Series"):
        await platform.get_time_zone()
