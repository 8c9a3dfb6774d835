import contextlib
import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from centroid.core.body_limit import MAX_UPLOAD_BYTES
from centroid.images.decoding import decode_image
from centroid.images.errors import ImageTooLargeError, UnsupportedImageError
from centroid.images.processing import process_event_photo, process_profile_photo
from tests.images.helpers import BLUE, RED, create_exif, create_jpeg, encode_image, open_image


async def test_sideways_photo_is_stored_upright():
    image = Image.new("RGB", (4032, 3024), BLUE)
    image.paste(RED, (0, 0, 2016, 3024))
    content = encode_image(image, exif=create_exif(Orientation=6))

    processed = await process_event_photo(io.BytesIO(content))

    stored = open_image(processed.full_jpeg)
    assert stored.size == (processed.width, processed.height) == (1536, 2048)
    assert stored.getpixel((1400, 100)) == pytest.approx(RED, abs=4)


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [
        ((640, 480), (640, 480)),
        ((2049, 100), (2048, 100)),
        ((6000, 3000), (2048, 1024)),
        ((1, 9000), (1, 2048)),
        ((1, 1), (1, 1)),
    ],
)
async def test_long_edge_is_limited_to_2048_pixels(source_size, expected_size):
    processed = await process_event_photo(io.BytesIO(create_jpeg(source_size)))

    assert open_image(processed.full_jpeg).size == expected_size


async def test_thumbnail_keeps_the_aspect_ratio():
    processed = await process_event_photo(io.BytesIO(create_jpeg((1600, 1200))))

    assert open_image(processed.thumbnail_jpeg).size == (512, 384)


async def test_profile_photo_is_square():
    processed = await process_profile_photo(io.BytesIO(create_jpeg((1600, 1200))))

    assert open_image(processed.full_jpeg).size == (768, 768)
    assert open_image(processed.thumbnail_jpeg).size == (192, 192)


@pytest.mark.parametrize("process_photo", [process_event_photo, process_profile_photo])
async def test_metadata_is_stripped(process_photo):
    exif = create_exif(Artist="private", Orientation=6)
    content = create_jpeg(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")

    processed = await process_photo(io.BytesIO(content))

    assert b"private" not in processed.full_jpeg + processed.thumbnail_jpeg
    assert dict(open_image(processed.full_jpeg).getexif()) == {}


async def test_file_at_the_byte_limit_is_accepted():
    content = create_jpeg().ljust(MAX_UPLOAD_BYTES, b"\x00")

    processed = await process_event_photo(io.BytesIO(content))

    assert (processed.width, processed.height) == (64, 48)


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(mutations=st.dictionaries(st.integers(0, 10_000), st.integers(0, 255), max_size=4))
def test_corrupt_file_is_decoded_or_refused_with_an_api_error(image_format, mutations):
    exif = create_exif(Artist="Ana", Orientation=6)
    content = bytearray(create_jpeg(image_format=image_format, exif=exif))
    for index, value in mutations.items():
        content[index % len(content)] = value

    with contextlib.suppress(UnsupportedImageError, ImageTooLargeError):
        assert decode_image(io.BytesIO(content)).mode == "RGB"
