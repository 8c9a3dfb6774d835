from datetime import datetime

from fastapi import APIRouter, HTTPException, Request
from fastapi.responses import JSONResponse

from dev.fake_pretix.dependencies import Pretix
from dev.fake_pretix.responses import JsonObject, render_availability, render_date, render_page
from dev.fake_pretix.state import PRODUCT_ID, SERIES_SLUG, FakeDate, FakePretix

router = APIRouter()


@router.get("/")
async def get_series(pretix: Pretix) -> JSONResponse:
    return JSONResponse({"slug": SERIES_SLUG, "has_subevents": True, "timezone": pretix.time_zone})


@router.get("/subevents/")
async def list_subevents(
    request: Request, pretix: Pretix, ends_after: datetime | None = None
) -> JSONResponse:
    rows = [
        render_date(date)
        for date in pretix.dates.values()
        if ends_after is None or (date.ends_at or date.starts_at) >= ends_after
    ]
    return render_page(request, rows, pretix.page_size)


@router.get("/subevents/{date_id}/")
async def get_subevent(date_id: int, pretix: Pretix) -> JSONResponse:
    return JSONResponse(render_date(_get_date(pretix, date_id)))


@router.get("/quotas/")
async def list_quotas(
    request: Request,
    pretix: Pretix,
    subevent__in: str,
    items__in: str,
    with_availability: bool = False,
) -> JSONResponse:
    date_ids = [int(date_id) for date_id in subevent__in.split(",")]
    includes_product = str(PRODUCT_ID) in items__in.split(",")
    rows: list[JsonObject] = [
        {"id": date_id, "subevent": date_id, "items": [PRODUCT_ID]}
        | (render_availability(pretix.get_spots_left(date_id)) if with_availability else {})
        for date_id in date_ids
        if includes_product and date_id in pretix.dates
    ]
    return render_page(request, rows, pretix.page_size)


@router.get("/quotas/{quota_id}/availability/")
async def get_quota_availability(quota_id: int, pretix: Pretix) -> JSONResponse:
    date = _get_date(pretix, quota_id)
    return JSONResponse(render_availability(pretix.get_spots_left(date.id)))


def _get_date(pretix: FakePretix, date_id: int) -> FakeDate:
    if date_id not in pretix.dates:
        raise HTTPException(404, "Not found.")
    return pretix.dates[date_id]
