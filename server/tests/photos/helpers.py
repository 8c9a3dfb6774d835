import secrets
from datetime import timedelta

from centroid.models.photos import Photo
from tests.images.helpers import create_jpeg

JPEG = create_jpeg()


async def create_started_event(factory, **columns):
    return await factory.create_event(starts_in=timedelta(minutes=-30), **columns)


async def post_photo(client, event, content=JPEG, **fields):
    files = {"file": ("a.jpg", content, "image/jpeg")}
    return await client.post(f"/events/{event.id}/photos", files=files, data=fields)


async def upload_photo(client, event):
    return (await post_photo(client, event)).raise_for_status().json()


async def upload_photos(client, event, photo_count):
    return [await upload_photo(client, event) for _ in range(photo_count)]


async def insert_photo_rows(factory, uploader, event, photo_count):
    """Insert photos without files or points."""
    for _ in range(photo_count):
        photo = Photo(
            event_id=event.id,
            uploader_id=uploader.id,
            storage_key=secrets.token_hex(16),
            width=4,
            height=3,
            created_at=event.starts_at,
        )
        await factory.insert_row(photo)


async def list_photo_ids(client, event):
    response = await client.get(f"/events/{event.id}/photos")
    return [photo["id"] for photo in response.json()["items"]]


def list_photo_files(context):
    return sorted(path for path in context.settings.photo_directory.rglob("*") if path.is_file())
