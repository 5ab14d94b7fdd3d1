from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.assertions import get_error, get_json
from tests.factories.photos import encode_image, upload_photo
from tests.factories.teams import create_team

ROTATE_90_ORIENTATION = 6


async def download_photo(user, photo_url):
    return await user.get(photo_url.removeprefix("/v1"))


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
async def stored_image(user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_ORIENTATION
    exif[ExifTags.Base.Artist] = "Sam Okafor"
    me = get_json(await upload_photo(user, encode_image((2000, 1000), exif=exif)))
    return Image.open(BytesIO((await download_photo(user, me["photoUrl"])).content))


def test_photo_is_rotated_and_resized(stored_image):
    assert stored_image.size == (256, 512)


def test_photo_has_no_metadata(stored_image):
    assert dict(stored_image.getexif()) == {}


@pytest.mark.parametrize("content", [b"", b"<svg/>", encode_image((600, 600))[:700]], ids=["empty", "svg", "truncated"])
async def test_upload_refuses_file_that_is_not_an_image(user, content):
    assert get_error(await upload_photo(user, content)) == (422, "invalid_image")


async def test_upload_refuses_more_than_60_megapixels(user):
    assert get_error(await upload_photo(user, encode_image((8000, 7501), "PNG", "1"))) == (413, "image_too_large")


async def test_upload_refuses_more_than_15_megabytes(user):
    assert get_error(await upload_photo(user, bytes(15 * 1024 * 1024 + 1))) == (413, "image_too_large")


async def test_new_photo_deletes_previous_photo(user):
    previous_url = get_json(await upload_photo(user, encode_image((10, 10))))["photoUrl"]

    await upload_photo(user, encode_image((10, 10)))

    assert (await download_photo(user, previous_url)).status_code == 404


async def test_manager_uploads_team_crest(user):
    team = await create_team(user)

    await user.put(f"/teams/{team['id']}/crest", files={"file": ("crest.png", encode_image((64, 64), "PNG", "RGBA"))})

    crest_url = get_json(await user.get(f"/teams/{team['id']}"))["crestUrl"]
    assert (await download_photo(user, crest_url)).headers["Content-Type"] == "image/jpeg"
