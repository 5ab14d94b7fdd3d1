from io import BytesIO

from PIL import Image


def encode_image(size, image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def upload_photo(user, content):
    return await user.put("/me/photo", files={"file": ("photo.jpg", content)})
