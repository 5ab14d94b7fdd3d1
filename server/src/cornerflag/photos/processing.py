"""Converts an upload into an upright, resized JPEG without metadata."""

import asyncio
import math
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from cornerflag.photos.errors import ImageTooLargeError, InvalidImageError

MAX_PIXEL_COUNT = 60_000_000
# A decoded pixel takes 4 bytes, and resizing copies it. This admits a 12-megapixel camera's 4032 x 3024.
MAX_DECODED_PIXEL_COUNT = 13_000_000
MAX_SOURCE_EDGE_PIXELS = 65_535
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "AVIF"]
JPEG_QUALITY = 85

# With one thread, concurrent uploads need the memory of one image.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


def require_size_within(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count or max(image.size) > MAX_SOURCE_EDGE_PIXELS:
        raise ImageTooLargeError(
            f"image must not exceed {max_pixel_count} pixels or {MAX_SOURCE_EDGE_PIXELS} per edge, got {image.size}"
        )


def limit_decoded_size(source: Image.Image, max_edge_pixels: int) -> None:
    """Make a baseline JPEG decode at a reduced scale, which no other image can. Raises ImageTooLargeError."""
    require_size_within(source, MAX_PIXEL_COUNT)
    # A progressive JPEG's decoder holds the full-size coefficients at any scale.
    if not source.info.get("progressive"):
        scale = max_edge_pixels / max(source.size)
        source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))
    require_size_within(source, MAX_DECODED_PIXEL_COUNT)


def process_image(file: BinaryIO, max_edge_pixels: int) -> bytes:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            limit_decoded_size(source, max_edge_pixels)
            source.thumbnail((max_edge_pixels, max_edge_pixels))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image must not exceed {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidImageError("file", f"file must be one of {', '.join(ACCEPTED_FORMATS)}") from error
    # A new image has no metadata, and gives transparent pixels a white background.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


async def convert_image(file: BinaryIO, *, max_edge_pixels: int) -> bytes:
    """Raises ImageTooLargeError or InvalidImageError."""
    return await asyncio.wrap_future(image_executor.submit(process_image, file, max_edge_pixels))
