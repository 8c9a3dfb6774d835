"""Generated pictures of community events, for the demo galleries."""

import io
import math
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont

Color = tuple[int, int, int]
Palette = tuple[Color, Color, Color, Color]
Size = tuple[int, int]

# Each palette runs from shadow to highlight.
PALETTES: list[Palette] = [
    ((14, 8, 52), (88, 36, 190), (235, 48, 128), (255, 205, 170)),
    ((5, 16, 48), (14, 92, 160), (24, 196, 180), (214, 250, 240)),
    ((34, 8, 38), (168, 20, 88), (251, 136, 60), (255, 228, 168)),
    ((10, 12, 40), (48, 62, 176), (140, 132, 255), (255, 214, 232)),
    ((26, 14, 14), (124, 58, 24), (240, 160, 56), (255, 240, 200)),
    ((6, 22, 32), (12, 98, 104), (244, 128, 104), (255, 226, 188)),
    ((20, 8, 40), (122, 30, 160), (70, 170, 255), (232, 240, 255)),
]
SIZES: list[Size] = [(1200, 900), (1200, 800), (900, 1200), (1200, 900)]
SLIDE_TITLES = ["Evals that matter", "Latency, halved", "What we shipped", "Tokens per second"]
SILHOUETTE_COLOR: Color = (8, 6, 20)


def create_demo_photo(seed: int) -> bytes:
    """Return a JPEG that depends only on `seed`. Consecutive seeds differ in scene and colour."""
    scenes = [_draw_stage, _draw_skyline, _draw_talk, _draw_bokeh, _draw_string_lights]
    draw_scene = scenes[seed % len(scenes)]
    image = draw_scene(Random(seed), SIZES[seed % len(SIZES)], PALETTES[seed % len(PALETTES)])
    output = io.BytesIO()
    image.filter(ImageFilter.BoxBlur(0.7)).save(output, "JPEG", quality=88)
    return output.getvalue()


def _draw_stage(random: Random, size: Size, palette: Palette) -> Image.Image:
    width, height = size
    image = _create_gradient(size, palette[0], palette[1], palette[2])
    beam_count = random.randint(4, 6)
    for index in range(beam_count):
        x, y = width * (index + 0.5) / beam_count, height * random.uniform(0.06, 0.14)
        target_x, spread = x + width * random.uniform(-0.4, 0.4), width * random.uniform(0.07, 0.14)
        layer = Image.new("RGB", size)
        draw = ImageDraw.Draw(layer)
        beam = [(x, y), (target_x - spread, height), (target_x + spread, height)]
        draw.polygon(beam, _scale_color(random.choice(palette[2:]), 0.45))
        draw.circle((x, y), 20, "white")
        image = _add_light(image, layer, blur_radius=8)
    return _draw_crowd(random, _add_bokeh(random, image, palette, count=24, max_radius=14), palette)


def _draw_skyline(random: Random, size: Size, palette: Palette) -> Image.Image:
    width, height = size
    layer = Image.new("RGB", size)
    sun_center = (width * random.uniform(0.2, 0.8), height * random.uniform(0.36, 0.5))
    ImageDraw.Draw(layer).circle(sun_center, 80, palette[3])
    sky = _create_gradient(size, palette[0], palette[1], palette[2], palette[3], palette[3])
    image = _add_light(_add_light(sky, layer, blur_radius=70), layer, blur_radius=4)
    draw = ImageDraw.Draw(image)
    for brightness, min_top, window_share in [(0.9, 0.44, 0), (0.5, 0.54, 0.1), (0.16, 0.66, 0.3)]:
        left = -random.randint(0, 40)
        while left < width:
            right = left + random.randint(3, 7) * 18
            top = int(height * random.uniform(min_top, min_top + 0.2))
            draw.rectangle((left, top, right, height), _scale_color(palette[1], brightness))
            for x in range(left + 10, right - 12, 16):
                for y in range(top + 14, height, 22):
                    if random.random() < window_share:
                        draw.rectangle((x, y, x + 6, y + 9), palette[3])
            left = right + random.randint(0, 8)
    return image


def _draw_talk(random: Random, size: Size, palette: Palette) -> Image.Image:
    width, height = size
    slide = _draw_slide(random, (int(width * 0.64), int(width * 0.38)), palette)
    slide_position = (int(width * 0.28), int(height * 0.6) - slide.height)
    layer = Image.new("RGB", size)
    layer.paste(
        _scale_color(palette[2], 0.7), (*slide_position, int(width * 0.92), height * 6 // 10)
    )
    image = _add_light(_create_gradient(size, *palette[:3]), layer, blur_radius=60)
    image.paste(slide, slide_position)
    _draw_person(ImageDraw.Draw(image), (width * 0.14, height * 0.5), 30, palette[0])
    return _draw_crowd(random, image, palette)


def _draw_slide(random: Random, size: Size, palette: Palette) -> Image.Image:
    width, height = size
    slide = _create_gradient(size, (255, 255, 255), palette[3])
    draw = ImageDraw.Draw(slide)
    font = ImageFont.load_default(width / 15)
    draw.text((width * 0.08, height * 0.1), random.choice(SLIDE_TITLES), palette[0], font)
    bar_heights = sorted(random.uniform(0.08, 0.55) for _ in range(7))
    for index, bar_height in enumerate(bar_heights):
        left = width * (0.08 + index * 0.124)
        bar = (left, height * (0.9 - bar_height), left + width * 0.09, height * 0.9)
        draw.rounded_rectangle(bar, 8, palette[2] if index == 6 else palette[1])
    return slide


def _draw_bokeh(random: Random, size: Size, palette: Palette) -> Image.Image:
    image = _create_gradient(size, palette[0], _scale_color(palette[1], 0.7), palette[0])
    for max_radius in (130, 90, 60, 36):
        image = _add_bokeh(random, image, palette, count=14, max_radius=max_radius)
    return image


def _draw_string_lights(random: Random, size: Size, palette: Palette) -> Image.Image:
    width, height = size
    image = _create_gradient(size, palette[0], palette[0], palette[1], palette[2])
    layer = Image.new("RGB", size)
    for row in range(3):
        top, slope = height * (0.04 + row * 0.14), random.uniform(-0.1, 0.1)
        points = [
            (x, top + slope * (x - width / 2) + height * 0.13 * math.sin(math.pi * x / width))
            for x in range(-30, width + 90, 96 - row * 20)
        ]
        ImageDraw.Draw(image).line(points, _scale_color(palette[1], 0.6), 3)
        for x, y in points:
            ImageDraw.Draw(layer).circle((x, y + 12), 15 - row * 3, (255, 214, 140))
    for blur_radius in (36, 14, 3):
        image = _add_light(image, layer, blur_radius)
    return _draw_crowd(random, image, palette)


def _draw_crowd(random: Random, image: Image.Image, palette: Palette) -> Image.Image:
    draw = ImageDraw.Draw(image)
    rows = [(0.74, 22, _scale_color(palette[1], 0.55)), (0.8, 32, palette[0])]
    for head_y, head_radius, color in [*rows, (0.88, 46, SILHOUETTE_COLOR)]:
        x = random.uniform(0, head_radius * 2)
        while x < image.width + head_radius:
            y = image.height * head_y + head_radius * random.uniform(-0.6, 0.6)
            _draw_person(draw, (x, y), head_radius * random.uniform(0.9, 1.1), color)
            x += head_radius * random.uniform(3.4, 5)
    return image


def _draw_person(
    draw: ImageDraw.ImageDraw, head_center: tuple[float, float], radius: float, color: Color
) -> None:
    x, y = head_center
    draw.ellipse((x - radius * 0.88, y - radius * 1.1, x + radius * 0.88, y + radius * 1.1), color)
    draw.rectangle((x - radius * 0.48, y, x + radius * 0.48, y + radius * 2), color)
    torso = (x - radius * 1.9, y + radius * 1.35, x + radius * 1.9, y + radius * 24)
    draw.rounded_rectangle(torso, radius * 1.4, color)


def _add_bokeh(
    random: Random, image: Image.Image, palette: Palette, count: int, max_radius: int
) -> Image.Image:
    layer = Image.new("RGB", image.size)
    draw = ImageDraw.Draw(layer, "RGBA")
    for _ in range(count):
        center = (random.uniform(0, image.width), random.gauss(0.5, 0.24) * image.height)
        color = (*random.choice(palette[1:]), random.randint(50, 150))
        draw.circle(center, max_radius * random.uniform(0.5, 1), color)
    return _add_light(image, layer, blur_radius=max_radius / 14)


def _add_light(image: Image.Image, layer: Image.Image, blur_radius: float) -> Image.Image:
    # Blurring at half the size is four times as fast and looks the same.
    blurred = layer.reduce(2).filter(ImageFilter.GaussianBlur(blur_radius / 2))
    return ImageChops.screen(image, blurred.resize(image.size, Image.Resampling.BILINEAR))


def _create_gradient(size: Size, *colors: Color) -> Image.Image:
    stops = Image.new("RGB", (1, len(colors)))
    stops.putdata(colors)
    column = stops.resize((1, size[1]), Image.Resampling.BICUBIC)
    return column.resize(size, Image.Resampling.NEAREST)


def _scale_color(color: Color, factor: float) -> Color:
    red, green, blue = color
    return int(red * factor), int(green * factor), int(blue * factor)
