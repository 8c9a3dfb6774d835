"""Serves the API with stand-ins and the /dev routes, and the fake pretix beside it."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from centroid.app import create_app
from centroid.gateways.mailer import Mail
from centroid.scheduler import schedule_jobs
from dev.environment import DevContext, create_dev_context
from dev.fake_mailer import FakeMailer
from dev.fake_pretix.app import create_fake_pretix_app
from dev.fake_pretix.state import FakePretix
from dev.pretix_snapshot import load_pretix_snapshot, save_pretix_snapshot
from dev.routes import router as dev_router


class PrintingMailer(FakeMailer):
    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)


@asynccontextmanager
async def _run_pretix_and_jobs(pretix_socket: socket.socket, app: FastAPI) -> AsyncIterator[None]:
    context: DevContext = app.state.context
    await load_pretix_snapshot(context)
    config = uvicorn.Config(create_fake_pretix_app(context.pretix), log_level="warning")
    pretix_server = uvicorn.Server(config)
    pretix_task = asyncio.create_task(pretix_server.serve([pretix_socket]))
    async with schedule_jobs(context):
        yield
    await save_pretix_snapshot(context)
    pretix_server.should_exit = True
    await pretix_task


def serve_dev_api(api_socket: socket.socket, pretix_socket: socket.socket) -> None:
    context = create_dev_context(FakePretix(), PrintingMailer())
    app = create_app(context, lifespan=partial(_run_pretix_and_jobs, pretix_socket))
    app.include_router(dev_router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2)
    uvicorn.Server(config).run([api_socket])
