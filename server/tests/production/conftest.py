"""These tests run the `centroid` command in a process of its own, which holds no stand-in."""

import pytest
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
        yield {
            "DATABASE_URL": settings.database_url,
            "DATABASE_POOL_SIZE": "14",
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PHOTO_DIRECTORY": str(settings.photo_directory),
            "COMMUNITY_NAME": settings.community_name,
            "COMMUNITY_TIME_ZONE": "Europe/London",
            "CONTACT_EMAIL": settings.contact_email,
            "PRIVACY_URL": str(settings.privacy_url),
            "CONDUCT_URL": str(settings.conduct_url),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_listener.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": settings.smtp_sender,
            "PRETIX_URL": f"http://127.0.0.1:{pretix_port}",
            "PRETIX_TOKEN": settings.pretix_token.get_secret_value(),
            "PRETIX_ORGANIZER": settings.pretix_organizer,
            "PRETIX_SERIES": settings.pretix_series,
            "PRETIX_PRODUCT_ID": str(settings.pretix_product_id),
        }


@pytest.fixture
def command(environment, tmp_path):
    return Command(environment, working_directory=tmp_path)
