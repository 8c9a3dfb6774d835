import io

import pytest
from PIL import Image, ImageCms

from centroid.images.processing import process_event_photo
from tests.images.helpers import BLUE, RED, WHITE, create_jpeg, encode_image, open_image

SIZE = (64, 48)
GREY = (128, 128, 128)
JPEG_TOLERANCE = 4


def create_palette_image():
    image = Image.new("P", SIZE, 0)
    image.putpalette(RED)
    return image


def create_srgb_profile_with_red_and_blue_swapped():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"?XYZ").replace(b"bXYZ", b"rXYZ").replace(b"?XYZ", b"bXYZ")


FORMAT_CASES = {
    "baseline JPEG": (create_jpeg(), RED),
    "progressive JPEG": (create_jpeg(progressive=True), RED),
    "CMYK JPEG": (encode_image(Image.new("RGB", SIZE, RED).convert("CMYK")), RED),
    "greyscale JPEG": (encode_image(Image.new("L", SIZE, 128)), GREY),
    "multi-picture JPEG": (
        create_jpeg(
            image_format="MPO", save_all=True, append_images=[Image.new("RGB", SIZE, BLUE)]
        ),
        RED,
    ),
    "JPEG with a colour profile": (
        create_jpeg(icc_profile=create_srgb_profile_with_red_and_blue_swapped()),
        BLUE,
    ),
    "JPEG with a damaged colour profile": (create_jpeg(icc_profile=b"damaged"), RED),
    "JPEG with damaged EXIF": (create_jpeg(exif=b"Exif\x00\x00damaged!"), RED),
    "opaque RGBA PNG": (encode_image(Image.new("RGBA", SIZE, (*RED, 255)), "PNG"), RED),
    "transparent PNG": (encode_image(Image.new("RGBA", SIZE, (0, 0, 0, 0)), "PNG"), WHITE),
    "translucent greyscale PNG": (encode_image(Image.new("LA", SIZE, (0, 127)), "PNG"), GREY),
    "palette PNG": (encode_image(create_palette_image(), "PNG"), RED),
    "transparent palette PNG": (encode_image(create_palette_image(), "PNG", transparency=0), WHITE),
    "1-bit PNG": (encode_image(Image.new("1", SIZE, 1), "PNG"), WHITE),
    "16-bit PNG": (encode_image(Image.new("I;16", SIZE, 32_896), "PNG"), GREY),
    "16-bit PNG with a transparent value": (
        encode_image(Image.new("I;16", SIZE, 32_896), "PNG", transparency=0),
        GREY,
    ),
    "animated PNG": (
        encode_image(
            Image.new("RGB", SIZE, RED),
            "PNG",
            save_all=True,
            append_images=[Image.new("RGB", SIZE, BLUE)],
        ),
        RED,
    ),
}


@pytest.mark.parametrize(("content", "expected_color"), FORMAT_CASES.values(), ids=FORMAT_CASES)
async def test_format_becomes_an_rgb_jpeg_of_the_same_appearance(content, expected_color):
    processed = await process_event_photo(io.BytesIO(content))

    image = open_image(processed.full_jpeg)
    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", SIZE)
    assert image.getpixel((32, 24)) == pytest.approx(expected_color, abs=JPEG_TOLERANCE)
