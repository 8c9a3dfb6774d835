"""Encodes an upload as the two JPEG files that are stored for it."""

import asyncio
import io
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import BinaryIO

from PIL import Image, ImageOps

from centroid.images.decoding import decode_image

JPEG_QUALITY = 85
THUMBNAIL_LONG_EDGE = 512
PROFILE_PHOTO_EDGE = 768
PROFILE_THUMBNAIL_EDGE = 192

# Decoding an image takes up to 150 MB, so each process decodes one image at a time.
# Queued uploads wait in their spooled temporary files.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-processing")


@dataclass(frozen=True)
class ProcessedImage:
    full_jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


async def process_event_photo(file: BinaryIO) -> ProcessedImage:
    return await asyncio.wrap_future(_executor.submit(_encode_event_photo, file))


async def process_profile_photo(file: BinaryIO) -> ProcessedImage:
    """Crop the image to its centred square."""
    return await asyncio.wrap_future(_executor.submit(_encode_profile_photo, file))


def _encode_event_photo(file: BinaryIO) -> ProcessedImage:
    return _encode_sizes(decode_image(file), THUMBNAIL_LONG_EDGE)


def _encode_profile_photo(file: BinaryIO) -> ProcessedImage:
    image = decode_image(file)
    edge = min(*image.size, PROFILE_PHOTO_EDGE)
    square = ImageOps.fit(image, (edge, edge), Image.Resampling.LANCZOS)
    return _encode_sizes(square, PROFILE_THUMBNAIL_EDGE)


def _encode_sizes(image: Image.Image, thumbnail_long_edge: int) -> ProcessedImage:
    width, height = image.size
    full_jpeg = _encode_jpeg(image)
    image.thumbnail((thumbnail_long_edge, thumbnail_long_edge), Image.Resampling.LANCZOS)
    return ProcessedImage(full_jpeg, _encode_jpeg(image), width, height)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
