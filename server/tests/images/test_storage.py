import os

import pytest

from centroid.images.errors import PhotoNotFoundError
from centroid.images.processing import ProcessedImage
from centroid.images.storage import (
    ImageSize,
    delete_images,
    get_image_path,
    read_image,
    store_image,
)

STORAGE_KEY = "a" * 32
IMAGE = ProcessedImage(full_jpeg=b"full", thumbnail_jpeg=b"thumbnail", width=4, height=3)


async def test_stored_image_is_readable_in_both_sizes(tmp_path):
    await store_image(tmp_path, STORAGE_KEY, IMAGE)

    assert await read_image(tmp_path, STORAGE_KEY, ImageSize.FULL) == b"full"
    assert await read_image(tmp_path, STORAGE_KEY, ImageSize.THUMBNAIL) == b"thumbnail"


async def test_deletion_removes_both_files(tmp_path):
    await store_image(tmp_path, STORAGE_KEY, IMAGE)

    await delete_images(tmp_path, [STORAGE_KEY])

    assert list(tmp_path.rglob("*.jpg")) == []


async def test_failed_write_leaves_no_file(tmp_path, monkeypatch):
    def fail_to_flush(descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr(os, "fsync", fail_to_flush)

    with pytest.raises(OSError, match="No space"):
        await store_image(tmp_path, STORAGE_KEY, IMAGE)

    assert list(tmp_path.rglob("*.jpg")) == []


async def test_missing_file_is_reported_as_not_found(tmp_path):
    with pytest.raises(PhotoNotFoundError):
        await read_image(tmp_path, STORAGE_KEY, ImageSize.FULL)


@pytest.mark.parametrize(
    "storage_key", ["", "..", "../outside", "/outside", "a" * 32 + "\n", "a" * 29 + "/..", "\x00"]
)
def test_storage_key_cannot_leave_the_photo_directory(tmp_path, storage_key):
    with pytest.raises(ValueError, match="storage_key"):
        get_image_path(tmp_path, storage_key, ImageSize.FULL)
