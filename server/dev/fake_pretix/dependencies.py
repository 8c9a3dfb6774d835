from typing import Annotated

from fastapi import Depends, HTTPException, Request

from dev.fake_pretix.state import API_TOKEN, FakePretix

RETRY_AFTER_SECONDS = 5


async def get_pretix(request: Request) -> FakePretix:
    """Return the state, unless the token or the current behaviour rejects the request."""
    pretix: FakePretix = request.app.state.pretix
    if request.headers.get("Authorization") != f"Token {API_TOKEN}":
        raise HTTPException(401, "Invalid token.")
    if pretix.behaviour == "failing":
        raise HTTPException(500, "Internal server error.")
    if pretix.behaviour == "busy":
        headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
        raise HTTPException(429, "Request was throttled.", headers)
    return pretix


Pretix = Annotated[FakePretix, Depends(get_pretix)]
