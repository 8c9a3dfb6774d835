"""An HTTP server for the subset of the pretix API that `PretixBookingPlatform` calls."""

import httpx
from fastapi import FastAPI

from centroid.gateways.pretix.platform import PretixBookingPlatform
from dev.fake_pretix import event_routes, order_routes
from dev.fake_pretix.state import API_TOKEN, ORGANIZER_SLUG, PRODUCT_ID, SERIES_SLUG, FakePretix


def create_fake_pretix_app(pretix: FakePretix) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.pretix = pretix
    prefix = f"/api/v1/organizers/{ORGANIZER_SLUG}/events/{SERIES_SLUG}"
    app.include_router(event_routes.router, prefix=prefix)
    app.include_router(order_routes.router, prefix=prefix)
    return app


def create_booking_platform(
    base_url: str, transport: httpx.AsyncBaseTransport | None = None
) -> PretixBookingPlatform:
    """Return the production adapter with the credentials that the fake accepts."""
    return PretixBookingPlatform(
        base_url=base_url,
        api_token=API_TOKEN,
        organizer_slug=ORGANIZER_SLUG,
        series_slug=SERIES_SLUG,
        product_id=PRODUCT_ID,
        transport=transport,
    )
