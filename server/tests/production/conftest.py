"""These tests run the `centroid` command in a process of its own, which holds no stand-in."""

import pytest

from dev.settings import build_environment
from tests.gateways.smtp_listener import SmtpListener
from tests.production.command import Command
from tests.servers import serve_app


@pytest.fixture
async def smtp_listener():
    async with SmtpListener() as listener:
        yield listener


@pytest.fixture
async def environment(context, pretix_app, smtp_listener):
    settings = context.settings
    async with serve_app(pretix_app) as pretix_port:
        yield build_environment(
            settings.database_url, settings.photo_directory, pretix_port, smtp_listener.port
        )


@pytest.fixture
def command(environment, tmp_path):
    return Command(environment, working_directory=tmp_path)
