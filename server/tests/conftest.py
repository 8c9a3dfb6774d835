"""Tests go through HTTP to a migrated PostgreSQL database. Only the gateways are fake."""

from dataclasses import replace

import httpx
import pytest
from sqlalchemy import event

from centroid.app import create_api
from centroid.context import AppContext
from centroid.core.database import Database
from centroid.core.settings import DatabaseSettings
from centroid.migrations import migrate_database
from centroid.notifications.socket_push_sender import SocketPushSender
from dev.databases import (
    create_database_if_absent,
    delete_all_rows,
    drop_database,
    generate_database_url,
)
from dev.fake_id_token_verifier import FakeIdTokenVerifier
from dev.fake_mailer import FakeMailer
from dev.fake_pretix.app import create_booking_platform, create_fake_pretix_app
from dev.fake_pretix.state import FakePretix
from dev.fake_push_sender import RecordingPushSender
from dev.settings import create_dev_settings
from tests.factories import Factory, FrozenClock

PRETIX_URL = "http://127.0.0.1"


@pytest.fixture(scope="session")
def database_url():
    url = generate_database_url("centroid_test")
    create_database_if_absent(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
async def shared_database(database_url):
    # The pool is small enough for parallel workers to fit PostgreSQL's default of 100 connections.
    settings = DatabaseSettings(
        database_url=database_url, database_pool_size=12, database_pool_timeout_seconds=60
    )
    database = Database(settings)
    yield database
    await database.close()


@pytest.fixture
async def database(shared_database):
    await delete_all_rows(shared_database)
    return shared_database


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def push_sender(database):
    return RecordingPushSender(SocketPushSender(database))


@pytest.fixture(scope="session")
def pretix_app():
    return create_fake_pretix_app(FakePretix())


@pytest.fixture
def pretix(pretix_app):
    pretix_app.state.pretix.reset()
    return pretix_app.state.pretix


@pytest.fixture
def context(database_url, database, clock, mailer, push_sender, pretix, pretix_app, tmp_path):
    photo_directory = tmp_path / "photos"
    photo_directory.mkdir()
    return AppContext(
        settings=create_dev_settings(database_url, photo_directory, PRETIX_URL),
        database=database,
        clock=clock,
        booking_platform=create_booking_platform(PRETIX_URL, httpx.ASGITransport(pretix_app)),
        mailer=mailer,
        push_sender=push_sender,
        id_token_verifier=FakeIdTokenVerifier(),
    )


@pytest.fixture(scope="session")
def shared_app():
    return create_api()


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
async def single_connection_database(app, context, database_url):
    """Give `app` a pool of one connection, for which nothing waits."""
    settings = DatabaseSettings(
        database_url=database_url, database_pool_size=1, database_pool_timeout_seconds=0.01
    )
    database = Database(settings)
    app.state.context = replace(context, database=database)
    yield database
    await database.close()


@pytest.fixture
def factory(app, context, pretix):
    return Factory(app, context, pretix)


@pytest.fixture
def anonymous_client(factory):
    return factory.create_anonymous_client()


@pytest.fixture
async def member(factory):
    return await factory.create_member(name="Alex Moreno")


@pytest.fixture
async def client(factory, member):
    """A client that is signed in as `member`."""
    return await factory.create_client(member)


@pytest.fixture
async def organizer_client(factory):
    organizer = await factory.create_member(name="Priya Raman", is_organizer=True)
    return await factory.create_client(organizer)


@pytest.fixture
def count_queries(database):
    """Return a function that awaits a request and returns how many statements it executed."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    async def count(request):
        statements.clear()
        (await request).raise_for_status()
        return len(statements)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    yield count
    event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)
