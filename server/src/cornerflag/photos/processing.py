"""Converts an upload into an upright, resized JPEG without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from cornerflag.photos.errors import ImageTooLargeError, InvalidImageError

MAX_PIXEL_COUNT = 60_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "AVIF"]
JPEG_QUALITY = 85


def process_image(file: BinaryIO, *, max_edge_pixels: int) -> bytes:
    """Raises ImageTooLargeError or InvalidImageError."""
    too_large_error = ImageTooLargeError(f"image must not exceed {MAX_PIXEL_COUNT} pixels")
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise too_large_error
            source.thumbnail((max_edge_pixels, max_edge_pixels))
            upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidImageError("file", f"file must be one of {', '.join(ACCEPTED_FORMATS)}") from error
    # A new image has no metadata, and gives transparent pixels a white background.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
