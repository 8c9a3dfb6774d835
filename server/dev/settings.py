from pathlib import Path

from centroid.core.settings import Settings
from dev.fake_pretix.state import API_TOKEN, ORGANIZER_SLUG, PRODUCT_ID, SERIES_SLUG


def create_dev_settings(database_url: str, photo_directory: Path, pretix_url: str) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "secret_key": "development-only-secret-key-0123456789",
            "photo_directory": photo_directory,
            "community_name": "London AI Engineers",
            "community_time_zone": "Europe/London",
            "contact_email": "organizers@example.com",
            "privacy_url": "https://example.com/privacy",
            "conduct_url": "https://example.com/conduct",
            "smtp_host": "127.0.0.1",
            "smtp_sender": "centroid@example.com",
            "pretix_url": pretix_url,
            "pretix_token": API_TOKEN,
            "pretix_organizer": ORGANIZER_SLUG,
            "pretix_series": SERIES_SLUG,
            "pretix_product_id": PRODUCT_ID,
        }
    )
