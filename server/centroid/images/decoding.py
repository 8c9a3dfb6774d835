"""Turns an untrusted upload into upright, opaque sRGB pixels without metadata."""

import io
import math
import os
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps

from centroid.core.body_limit import MAX_UPLOAD_BYTES
from centroid.images.errors import ImageTooLargeError, UnsupportedImageError

MAX_PIXEL_COUNT = 50_000_000
# A PNG or a progressive JPEG is in memory at full size, at up to 12 bytes per pixel. The limit
# admits the 4032 by 3024 pixels of a phone camera and keeps a decode under 150 MB.
MAX_FULLY_DECODED_PIXEL_COUNT = 12_500_000
# JPEG's own limit. Resampling a longer, one-pixel-high PNG would allocate gigabytes.
MAX_SOURCE_EDGE = 65_500
MAX_LONG_EDGE = 2048

SRGB_PROFILE = ImageCms.createProfile("sRGB")


def decode_image(file: BinaryIO) -> Image.Image:
    """Return an RGB image whose long edge is at most `MAX_LONG_EDGE`."""
    if file.seek(0, os.SEEK_END) > MAX_UPLOAD_BYTES:
        raise ImageTooLargeError
    file.seek(0)
    try:
        # The JPEG plugin also opens multi-picture (MPO) files, at their primary picture.
        with Image.open(file, formats=("JPEG", "PNG")) as source:
            _check_dimensions(source)
            return _normalize_image(source)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        # Pillow reports malformed data with each of these types.
        raise UnsupportedImageError from error


def _check_dimensions(image: Image.Image) -> None:
    is_fully_decoded = image.format == "PNG" or "progressive" in image.info
    max_pixel_count = MAX_FULLY_DECODED_PIXEL_COUNT if is_fully_decoded else MAX_PIXEL_COUNT
    if image.width * image.height > max_pixel_count or max(image.size) > MAX_SOURCE_EDGE:
        raise ImageTooLargeError


def _normalize_image(source: Image.Image) -> Image.Image:
    # draft() makes the JPEG decoder downscale as it reads, so that a 48-megapixel baseline file
    # is never in memory at full size.
    scale = MAX_LONG_EDGE / max(source.size)
    source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))
    image = _convert_to_resizable_mode(source)
    image.thumbnail((MAX_LONG_EDGE, MAX_LONG_EDGE), Image.Resampling.LANCZOS)
    image = _convert_to_srgb(_flatten_alpha(image), source.info.get("icc_profile"))
    image.info.clear()
    _apply_orientation(image, source.getexif())
    return image


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples at 255 instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("L")
    if "transparency" in image.info:
        return image.convert("RGBA")
    if image.mode in ("1", "P"):
        return image.convert("RGB")
    return image


def _flatten_alpha(image: Image.Image) -> Image.Image:
    if "A" not in image.getbands():
        return image
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image.getchannel("A"))
    return background


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            ImageCms.getOpenProfile(io.BytesIO(icc_profile)), SRGB_PROFILE, image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # Editors leave damaged or mismatched profiles behind; viewers ignore them too.
        return image.convert("RGB")
    return transform.apply(image)


def _apply_orientation(image: Image.Image, exif: Image.Exif) -> None:
    # Only the orientation tag is carried over: exif_transpose() serializes every tag that it
    # is given, and fails on the malformed ones that some cameras write.
    image.getexif()[ExifTags.Base.Orientation] = exif.get(ExifTags.Base.Orientation, 1)
    ImageOps.exif_transpose(image, in_place=True)
