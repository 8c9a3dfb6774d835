from dataclasses import asdict, dataclass
from typing import Any

import httpx
from fastapi import FastAPI

from centroid.models.members import Member
from dev.demo.members import DemoProfile
from dev.sessions import sign_in_without_code


@dataclass(frozen=True)
class DemoClient:
    """A signed-in member. Demo data goes through the API, so it obeys every product rule."""

    member: Member
    http_client: httpx.AsyncClient

    async def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        return (await self.http_client.request(method, path, **options)).raise_for_status()


async def join_community(app: FastAPI, profile: DemoProfile) -> DemoClient:
    profile_fields = asdict(profile)
    member, token = await sign_in_without_code(app.state.context, profile_fields.pop("email"))
    http_client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://127.0.0.1",
        headers={"Authorization": f"Bearer {token}"},
    )
    client = DemoClient(member, http_client)
    await client.send_request("PATCH", "/me", json=profile_fields)
    return client
