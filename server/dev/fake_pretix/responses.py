"""Renders the fake's state in pretix's JSON formats."""

from collections.abc import Sequence
from datetime import UTC, datetime

from fastapi import HTTPException, Request
from fastapi.responses import JSONResponse

from dev.fake_pretix.state import PRODUCT_ID, FakeDate, FakeOrder

JsonObject = dict[str, object]


def render_page(request: Request, rows: Sequence[JsonObject], page_size: int) -> JSONResponse:
    page_number = int(request.query_params.get("page", "1"))
    start_index = (page_number - 1) * page_size
    if page_number > 1 and start_index >= len(rows):
        raise HTTPException(404, "Invalid page.")

    def build_page_url(number: int) -> str:
        return str(request.url.include_query_params(page=number))

    has_next_page = start_index + page_size < len(rows)
    page = {
        "count": len(rows),
        "next": build_page_url(page_number + 1) if has_next_page else None,
        "previous": build_page_url(page_number - 1) if page_number > 1 else None,
        "results": rows[start_index : start_index + page_size],
    }
    return JSONResponse(page, headers={"X-Page-Generated": datetime.now(UTC).isoformat()})


def render_date(date: FakeDate) -> JsonObject:
    return {
        "id": date.id,
        "name": {"en": date.title},
        "active": date.is_active,
        "is_public": date.is_public,
        "date_from": _format_time(date.starts_at),
        "date_to": _format_time(date.ends_at),
        "presale_start": _format_time(date.sales_start_at),
        "presale_end": _format_time(date.sales_end_at),
        "frontpage_text": {"en": date.description} if date.description else {},
        "location": {"en": date.location} if date.location else None,
        "geo_lat": date.latitude,
        "geo_lon": date.longitude,
        "meta_data": {"type": date.type, "speakers": date.speakers},
    }


def render_availability(spots_left: int | None) -> JsonObject:
    return {"available": spots_left != 0, "available_number": spots_left}


def render_order(order: FakeOrder) -> JsonObject:
    return {
        "code": order.code,
        "status": order.status,
        "testmode": False,
        "email": order.email,
        "last_modified": _format_time(order.modified_at),
        "positions": [
            {
                "id": position.id,
                "item": PRODUCT_ID,
                "subevent": position.date_id,
                "attendee_name": position.attendee_name,
                "canceled": False,
            }
            for position in order.remaining_positions
        ],
    }


def _format_time(time: datetime | None) -> str | None:
    return time.isoformat() if time else None
