"""The dev entry point: `python -m dev COMMAND`."""

import asyncio
import logging
import socket

import httpx
import psycopg
import structlog
import typer

from centroid.cli import exit_with_error
from centroid.migrations import migrate_database
from dev import databases
from dev.demo.community import seed_empty_database
from dev.demo.members import TEST_LOGINS
from dev.environment import API_PORT, PRETIX_PORT, create_dev_context
from dev.fake_mailer import FakeMailer
from dev.fake_pretix.app import create_fake_pretix_app
from dev.fake_pretix.state import FakePretix
from dev.pretix_snapshot import load_pretix_snapshot
from dev.server import serve_dev_api

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def prepare() -> None:
    """Create the database if it is absent, and migrate it."""
    database_url = databases.get_database_url()
    try:
        databases.create_database_if_absent(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        exit_with_error(
            f"Start PostgreSQL, or set DATABASE_URL to a role that may create databases ({reason})."
        )
    migrate_database(database_url)


@cli.command()
def seed() -> None:
    """Add the demo community, unless the database has members."""
    asyncio.run(_seed_without_server())


async def _seed_without_server() -> None:
    pretix = FakePretix()
    transport = httpx.ASGITransport(create_fake_pretix_app(pretix))
    context = create_dev_context(pretix, FakeMailer(), transport)
    await load_pretix_snapshot(context)
    await seed_empty_database(context)
    await context.database.close()


@cli.command()
def serve() -> None:
    """Serve the API on PORT, also to phones on the network, and the fake pretix on PORT + 1."""
    api_socket = open_socket("0.0.0.0", API_PORT)
    pretix_socket = open_socket("127.0.0.1", PRETIX_PORT)
    typer.echo(f"API: http://localhost:{API_PORT}\nTest logins (the code is printed here):")
    for email, description in TEST_LOGINS.items():
        typer.echo(f"  {email}  {description}")
    serve_dev_api(api_socket, pretix_socket)


def open_socket(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError:
        exit_with_error(f"Port {port} is busy. Stop what uses it, or set PORT to another port.")


@cli.command()
def drop_database() -> None:
    """Drop the database, so that the next `npm run dev` starts with fresh demo data."""
    databases.drop_database(databases.get_database_url())


# Request logs would bury the sign-in codes and Expo's QR code.
structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
cli()
