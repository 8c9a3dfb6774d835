import asyncio
from datetime import datetime
from uuid import uuid4

from fastapi import APIRouter, HTTPException, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field

from dev.fake_pretix.dependencies import Pretix
from dev.fake_pretix.responses import render_order, render_page
from dev.fake_pretix.state import PRODUCT_ID, FakeOrder, FakePretix

router = APIRouter()


class PositionRequest(BaseModel):
    item: int
    subevent: int
    attendee_name: str | None = None


class OrderRequest(BaseModel):
    code: str | None = Field(default=None, pattern="^[A-NP-Z02-9]{1,16}$")
    email: str
    positions: list[PositionRequest] = Field(min_length=1)


@router.post("/orders/")
async def create_order(request: Request, body: OrderRequest, pretix: Pretix) -> JSONResponse:
    key = request.headers.get("X-Idempotency-Key") or str(uuid4())
    if key not in pretix.responses_by_idempotency_key:
        pretix.responses_by_idempotency_key[key] = _process_order(pretix, body)
    status_code, content = pretix.responses_by_idempotency_key[key]
    if pretix.behaviour == "slow":
        await asyncio.sleep(pretix.slow_response_seconds)
    return JSONResponse(content, status_code)


@router.get("/orders/")
async def list_orders(
    request: Request,
    pretix: Pretix,
    email: str | None = None,
    subevent: int | None = None,
    modified_since: datetime | None = None,
) -> JSONResponse:
    rows = [
        render_order(order)
        for order in pretix.orders.values()
        if (email is None or order.email.lower() == email.lower())
        # As in pretix, cancelled positions match too.
        and (subevent is None or any(position.date_id == subevent for position in order.positions))
        and (modified_since is None or order.modified_at >= modified_since)
    ]
    return render_page(request, rows, pretix.page_size)


@router.get("/orders/{code}/")
async def get_order(code: str, pretix: Pretix) -> JSONResponse:
    return JSONResponse(render_order(_get_order(pretix, code)))


@router.post("/orders/{code}/mark_canceled/")
async def cancel_order(code: str, pretix: Pretix) -> JSONResponse:
    order = _get_order(pretix, code)
    if order.status == "c":
        raise HTTPException(400, "The order is not allowed to be canceled.")
    pretix.cancel_order(code)
    return JSONResponse(render_order(order))


@router.delete("/orderpositions/{position_id}/", status_code=204)
async def cancel_position(position_id: int, pretix: Pretix) -> None:
    for order in pretix.orders.values():
        for position in order.remaining_positions:
            if position.id != position_id:
                continue
            if len(order.remaining_positions) == 1:
                raise HTTPException(400, "This operation would leave the order empty.")
            pretix.cancel_position(order, position)
            return
    raise HTTPException(404, "Not found.")


def _process_order(pretix: FakePretix, body: OrderRequest) -> tuple[int, object]:
    if body.code in pretix.orders:
        return 400, {"code": ["This order code is already in use."]}
    position_errors = [_validate_position(pretix, position) for position in body.positions]
    if any(position_errors):
        return 400, {"positions": position_errors}
    order = pretix.add_order(
        code=body.code,
        email=body.email,
        name=body.positions[0].attendee_name,
        date_ids=[position.subevent for position in body.positions],
    )
    return 201, render_order(order)


def _validate_position(pretix: FakePretix, position: PositionRequest) -> dict[str, list[str]]:
    if position.subevent not in pretix.dates:
        return {"subevent": ["The specified subevent does not belong to this event."]}
    if position.item != PRODUCT_ID:
        return {"item": ["The product is not assigned to a quota."]}
    if pretix.get_spots_left(position.subevent) == 0:
        return {"item": ["There is not enough quota available to perform the operation."]}
    return {}


def _get_order(pretix: FakePretix, code: str) -> FakeOrder:
    if code not in pretix.orders:
        raise HTTPException(404, "Not found.")
    return pretix.orders[code]
