"""Builds the server from the environment's settings and the real gateways."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from centroid.app import create_app
from centroid.context import AppContext
from centroid.core.clock import SystemClock
from centroid.core.database import Database
from centroid.core.logs import configure_logging
from centroid.core.settings import Settings
from centroid.gateways.id_token_verifier import GoogleIdTokenVerifier
from centroid.gateways.mailer import SmtpMailer
from centroid.gateways.pretix.platform import PretixBookingPlatform
from centroid.notifications.socket_push_sender import SocketPushSender
from centroid.scheduler import schedule_jobs


def create_production_context(settings: Settings) -> AppContext:
    database = Database(settings)
    client_ids = settings.google_client_ids
    return AppContext(
        settings=settings,
        database=database,
        clock=SystemClock(),
        booking_platform=PretixBookingPlatform(
            base_url=str(settings.pretix_url),
            api_token=settings.pretix_token.get_secret_value(),
            organizer_slug=settings.pretix_organizer,
            series_slug=settings.pretix_series,
            product_id=settings.pretix_product_id,
        ),
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            sender=settings.smtp_sender,
        ),
        push_sender=SocketPushSender(database),
        id_token_verifier=GoogleIdTokenVerifier(client_ids) if client_ids else None,
    )


@asynccontextmanager
async def _run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # Each full garbage collection would otherwise pause requests to revisit every imported object.
    gc.freeze()
    async with schedule_jobs(context):
        yield
    await context.database.close()


def create_production_app() -> FastAPI:
    """Build the app of one uvicorn worker process."""
    configure_logging()
    return create_app(create_production_context(Settings()), lifespan=_run_background_jobs)
