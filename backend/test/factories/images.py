from io import BytesIO

from PIL import Image


def encode_test_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(output, image_format, **save_options)
    return output.getvalue()


def build_upload(content=None):
    """Return the `files` argument of an httpx request."""
    return {"file": ("photo.jpg", encode_test_image() if content is None else content, "image/jpeg")}


async def upload_avatar(client, content=None):
    """Return the new avatar's URL."""
    response = await client.put("/me/avatar", files=build_upload(content))
    assert response.status_code == 200, response.text
    return response.json()["avatarUrl"]


def list_media_files(app):
    return sorted(path for path in app.state.settings.media_directory.rglob("*") if path.is_file())
