"""Image files under the photo directory: a full size and a thumbnail per storage key."""

import asyncio
import os
import re
import secrets
from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path

from centroid.images.errors import PhotoNotFoundError
from centroid.images.processing import ProcessedImage

STORAGE_KEY_PATTERN = re.compile(r"[0-9a-f]{32}")


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def generate_storage_key() -> str:
    return secrets.token_hex(16)


def is_storage_key(text: str) -> bool:
    return STORAGE_KEY_PATTERN.fullmatch(text) is not None


def get_image_path(photo_directory: Path, storage_key: str, size: ImageSize) -> Path:
    if not is_storage_key(storage_key):
        raise ValueError(f"storage_key must be 32 hexadecimal digits, got {storage_key!r}")
    # 256 subdirectories keep each directory small.
    return photo_directory / storage_key[:2] / f"{storage_key}-{size}.jpg"


async def store_image(photo_directory: Path, storage_key: str, image: ProcessedImage) -> None:
    """Write both sizes, and return once they are flushed to disk."""
    try:
        await asyncio.to_thread(_write_image, photo_directory, storage_key, image)
    except OSError:
        await delete_images(photo_directory, [storage_key])
        raise


async def read_image(photo_directory: Path, storage_key: str, size: ImageSize) -> bytes:
    try:
        return await asyncio.to_thread(
            get_image_path(photo_directory, storage_key, size).read_bytes
        )
    except FileNotFoundError as error:
        # The photo was deleted after the caller read its row.
        raise PhotoNotFoundError from error


async def delete_images(photo_directory: Path, storage_keys: Iterable[str]) -> None:
    await asyncio.to_thread(_unlink_images, photo_directory, list(storage_keys))


def _write_image(photo_directory: Path, storage_key: str, image: ProcessedImage) -> None:
    full_path = get_image_path(photo_directory, storage_key, ImageSize.FULL)
    thumbnail_path = get_image_path(photo_directory, storage_key, ImageSize.THUMBNAIL)
    full_path.parent.mkdir(parents=True, exist_ok=True)
    full_path.write_bytes(image.full_jpeg)
    thumbnail_path.write_bytes(image.thumbnail_jpeg)
    # A new file survives a power failure only when its directory entries are flushed too.
    for path in (full_path, thumbnail_path, full_path.parent, photo_directory):
        _flush_to_disk(path)


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _unlink_images(photo_directory: Path, storage_keys: list[str]) -> None:
    for storage_key in storage_keys:
        for size in ImageSize:
            get_image_path(photo_directory, storage_key, size).unlink(missing_ok=True)
