import asyncio
import subprocess
import sys

import pytest

from tests.assertions import get_error
from tests.factories.photos import encode_image, upload_photo

SIZE_59_MEGAPIXELS = (8000, 7375)
SIZE_12_MEGAPIXELS = (4032, 3024)

# Linux counts only the process's own memory in VmHWM. ru_maxrss would include the parent's.
PEAK_MEMORY_SCRIPT = r"""
import asyncio, io, re, sys
from cornerflag.photos.processing import convert_image

def read_peak_megabytes():
    return int(re.search(r"VmHWM:\s+(\d+)", open("/proc/self/status").read())[1]) // 1024

async def convert_images(content):
    await asyncio.gather(*(convert_image(io.BytesIO(content), max_edge_pixels=512) for _ in range(4)))

initial_megabytes = read_peak_megabytes()
asyncio.run(convert_images(sys.stdin.buffer.read()))
print(read_peak_megabytes() - initial_megabytes)
"""


@pytest.mark.parametrize(("image_format", "options"), [("PNG", {}), ("JPEG", {"progressive": True})])
async def test_59_megapixels_are_refused_if_decoded_at_full_size(create_user, image_format, options):
    user, content = await create_user(), encode_image(SIZE_59_MEGAPIXELS, image_format, "L", **options)

    responses = await asyncio.gather(*(upload_photo(user, content) for _ in range(4)))

    assert {get_error(response) for response in responses} == {(413, "image_too_large")}


@pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")
@pytest.mark.parametrize(
    ("size", "image_format", "mode"),
    [(SIZE_59_MEGAPIXELS, "JPEG", "RGB"), ((65_000, 900), "JPEG", "RGB"), (SIZE_12_MEGAPIXELS, "PNG", "RGBA")],
)
def test_four_concurrent_large_images_need_under_150_megabytes(size, image_format, mode):
    content = encode_image(size, image_format, mode)

    assert int(subprocess.check_output([sys.executable, "-c", PEAK_MEMORY_SCRIPT], input=content)) < 150
