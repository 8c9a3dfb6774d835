import io
import struct
import zlib

from PIL import ExifTags, Image

RED = (220, 30, 30)
BLUE = (30, 30, 220)
WHITE = (255, 255, 255)
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(64)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(64, 48), color=RED, **options):
    return encode_image(Image.new("RGB", size, color), **options)


def create_exif(**tags):
    exif = Image.Exif()
    for name, value in tags.items():
        exif[ExifTags.Base[name]] = value
    return exif


def create_png_declaring(width, height):
    """Return a tiny PNG whose header declares `width` by `height` pixels."""
    png = encode_image(Image.new("1", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def create_jpeg_declaring(width, height, **options):
    """Return a tiny JPEG whose header declares `width` by `height` pixels."""
    jpeg = create_jpeg(size=(64, 48), **options)
    return jpeg.replace(struct.pack(">HH", 48, 64), struct.pack(">HH", height, width), 1)


def open_image(content):
    return Image.open(io.BytesIO(content))
