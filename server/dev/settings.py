from pathlib import Path

from centroid.core.settings import Settings
from dev.fake_pretix.state import API_TOKEN, ORGANIZER_SLUG, PRODUCT_ID, SERIES_SLUG

DEV_VARIABLES = {
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "COMMUNITY_NAME": "London AI Engineers",
    "COMMUNITY_TIME_ZONE": "Europe/London",
    "CONTACT_EMAIL": "organizers@example.com",
    "PRIVACY_URL": "https://example.com/privacy",
    "CONDUCT_URL": "https://example.com/conduct",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "SMTP_SENDER": "centroid@example.com",
    "PRETIX_TOKEN": API_TOKEN,
    "PRETIX_ORGANIZER": ORGANIZER_SLUG,
    "PRETIX_SERIES": SERIES_SLUG,
    "PRETIX_PRODUCT_ID": str(PRODUCT_ID),
}


def create_dev_settings(database_url: str, photo_directory: Path, pretix_url: str) -> Settings:
    fields = {name.lower(): value for name, value in DEV_VARIABLES.items()}
    return Settings.model_validate(
        fields
        | {
            "database_url": database_url,
            "photo_directory": photo_directory,
            "pretix_url": pretix_url,
        }
    )


def build_environment(
    database_url: str, photo_directory: Path, pretix_port: int, smtp_port: int
) -> dict[str, str]:
    """Return the variables that point the `centroid` command at stand-ins on this machine."""
    return DEV_VARIABLES | {
        "DATABASE_URL": database_url,
        "PHOTO_DIRECTORY": str(photo_directory),
        "PRETIX_URL": f"http://127.0.0.1:{pretix_port}",
        "SMTP_PORT": str(smtp_port),
    }
