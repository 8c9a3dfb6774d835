"""The `centroid` command."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import psycopg
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from centroid.context import AppContext
from centroid.core.database import Database
from centroid.core.errors import NotFoundError
from centroid.core.logs import configure_logging
from centroid.core.settings import DatabaseSettings, Settings
from centroid.events.sync import sync_events
from centroid.migrations import migrate_database
from centroid.operations.checks import CHECKS
from centroid.operations.job_runner import run_job
from centroid.operations.organizers import set_organizer_flag
from centroid.production import create_production_context

SHUTDOWN_TIMEOUT_SECONDS = 15
# Clients send nothing over the socket.
MAX_SOCKET_MESSAGE_BYTES = 1024

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

cli = typer.Typer(
    help="Runs the Centroid server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def _exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except (OperationalError, psycopg.OperationalError) as error:
        # SQLAlchemy's error wraps the driver's, whose message is the useful one.
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error.__cause__ or error}")


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        exit_with_error("\n".join(["Missing or invalid settings:", *problems]))


@cli.command()
def serve(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API and run the scheduled jobs."""
    _load_settings(Settings)
    configure_logging()
    uvicorn.run(
        "centroid.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # A compressor per socket costs more memory than the small messages save.
        ws_per_message_deflate=False,
    )


@cli.command()
def migrate() -> None:
    """Bring the database's schema up to date."""
    with _exit_on_database_error():
        migrate_database(_load_settings(DatabaseSettings).database_url)
    typer.echo("The schema is up to date.")


@cli.command("sync-events")
def sync_events_now() -> None:
    """Import the events from pretix once."""
    context = create_production_context(_load_settings(Settings))
    configure_logging()
    with _exit_on_database_error():
        error_text = asyncio.run(run_job(context, sync_events))
    if error_text:
        exit_with_error(f"The sync failed: {error_text}")
    typer.echo("The events are up to date.")


@cli.command()
def check() -> None:
    """Check the database, SMTP, pretix and the photo directory."""
    if not asyncio.run(_print_verdicts(create_production_context(_load_settings(Settings)))):
        raise typer.Exit(1)


async def _print_verdicts(context: AppContext) -> bool:
    """Return whether every check passed."""
    has_passed = True
    for name, run_check in CHECKS.items():
        try:
            await run_check(context)
        except Exception as error:
            has_passed = False
            first_line, _, _ = str(error).partition("\n")
            typer.echo(f"{name}: FAILED: {first_line or type(error).__name__}")
        else:
            typer.echo(f"{name}: OK")
    return has_passed


@cli.command()
def grant_organizer(email: str) -> None:
    """Make the member with this email address an organizer."""
    _change_organizer_flag(email, is_organizer=True)
    typer.echo(f"{email} is an organizer.")


@cli.command()
def revoke_organizer(email: str) -> None:
    """Make the organizer with this email address an ordinary member."""
    _change_organizer_flag(email, is_organizer=False)
    typer.echo(f"{email} is not an organizer.")


def _change_organizer_flag(email: str, *, is_organizer: bool) -> None:
    database = Database(_load_settings(DatabaseSettings))
    try:
        with _exit_on_database_error():
            asyncio.run(set_organizer_flag(database, email, is_organizer=is_organizer))
    except NotFoundError:
        exit_with_error(f"No member has the email address {email}. They must sign in once first.")
