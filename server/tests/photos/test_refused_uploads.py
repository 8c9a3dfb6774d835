import pytest
from PIL import Image
from sqlalchemy import select

from centroid.core.body_limit import MAX_UPLOAD_BYTES
from centroid.models.photos import Photo
from tests.images.helpers import (
    HEIC_HEADER,
    create_jpeg,
    create_jpeg_declaring,
    create_png_declaring,
    encode_image,
)
from tests.photos.helpers import JPEG, list_photo_files, post_photo

GRADIENT = Image.radial_gradient("L")

REFUSED_FILES = {
    "empty": (b"", 415),
    "text": (b"This is not an image.", 415),
    "HEIC named .jpg": (HEIC_HEADER, 415),
    "GIF": (create_jpeg(image_format="GIF"), 415),
    "SVG": (b'<svg xmlns="http://www.w3.org/2000/svg"/>', 415),
    "truncated JPEG": (encode_image(GRADIENT)[:-500], 415),
    "truncated PNG": (encode_image(GRADIENT, "PNG")[:-500], 415),
    "one byte over 10 MB": (JPEG.ljust(MAX_UPLOAD_BYTES + 1, b"\x00"), 413),
    "over the request body limit": (JPEG.ljust(MAX_UPLOAD_BYTES * 2, b"\x00"), 413),
    "one row over 50 megapixels": (create_jpeg_declaring(10_000, 5_001), 413),
    "PNG one row over 12.5 megapixels": (create_png_declaring(4_000, 3_126), 413),
    "progressive JPEG one row over 12.5 megapixels": (
        create_jpeg_declaring(4_000, 3_126, progressive=True),
        413,
    ),
    "decompression bomb": (create_png_declaring(60_000, 60_000), 413),
    "one pixel high and very long": (create_png_declaring(12_000_000, 1), 413),
}


@pytest.mark.parametrize(("content", "expected_status"), REFUSED_FILES.values(), ids=REFUSED_FILES)
async def test_refused_file_leaves_no_row_or_file(
    factory, context, client, event, content, expected_status
):
    response = await post_photo(client, event, content)

    assert response.status_code == expected_status
    assert await factory.fetch_all(select(Photo)) == []
    assert list_photo_files(context) == []


async def test_missing_file_is_named(client, event):
    response = await client.post(f"/events/{event.id}/photos", data={"uploadId": "1"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["file"])


@pytest.mark.parametrize("upload_id", ["a" * 101, "a\x00"])
async def test_invalid_upload_id_is_named(client, event, upload_id):
    response = await post_photo(client, event, uploadId=upload_id)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["uploadId"])
