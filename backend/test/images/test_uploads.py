import asyncio
import threading
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image
from sqlalchemy import event

from test.api_client import get_error
from test.factories.images import build_upload, encode_test_image, list_media_files, upload_avatar
from test.factories.progress import create_photo
from test.socket_client import TIMEOUT_SECONDS
from topset.core.body_limit import MAX_BODY_BYTES
from topset.images.encoding import encode_image
from topset.images.schemas import MAX_UPLOAD_BYTES, ImageSize
from topset.images.service import delete_image, store_image

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
UPLOAD_COUNT_ABOVE_POOL_SIZE = 12


class EndlessUpload:
    def __init__(self):
        self.was_read = False

    async def __aiter__(self):
        self.was_read = True
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
        while True:
            yield b"0" * 65_536


def build_camera_photo():
    """A 4000 x 3000 JPEG with EXIF orientation 6, a GPS tag, and a red block at the stored top left corner."""
    image = Image.frombytes("L", (4000, 3000), Random(0).randbytes(4000 * 3000)).convert("RGB")
    image.paste("red", (0, 0, 400, 400))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return encode_test_image(image, exif=exif, quality=60)


async def test_camera_photo_is_stored_upright_without_metadata_within_2_mb(member):
    photo = build_camera_photo()

    content = (await member.get(await upload_avatar(member, photo))).content

    image = Image.open(BytesIO(content))
    assert len(photo) >= 5_000_000
    assert len(content) <= 2_000_000
    assert image.size == (1500, 2000)
    assert image.getpixel((1470, 30)) == pytest.approx((255, 0, 0), abs=5)
    assert dict(image.getexif()) == {}


async def test_thumbnail_keeps_the_aspect_ratio(member):
    url = await upload_avatar(member, encode_test_image(Image.new("RGB", (1200, 900))))

    response = await member.get(url, params={"size": "thumbnail"})

    assert Image.open(BytesIO(response.content)).size == (480, 360)


REFUSALS = {
    "text": (lambda: b"not an image", (422, "image_invalid")),
    "empty": (lambda: b"", (422, "image_invalid")),
    "truncated": (lambda: encode_test_image(Image.effect_noise((200, 200), 50))[:2000], (422, "image_invalid")),
    "unsupported format": (lambda: encode_test_image(image_format="TIFF"), (422, "image_invalid")),
    "JPEG pixels": (lambda: encode_test_image(Image.new("L", (5001, 5000)), "JPEG"), (422, "image_too_many_pixels")),
    "PNG pixels": (lambda: encode_test_image(Image.new("1", (2049, 2048)), "PNG"), (422, "image_too_many_pixels")),
    "byte limit": (lambda: bytes(MAX_UPLOAD_BYTES + 1), (413, "payload_too_large")),
}


@pytest.mark.parametrize(("build_content", "expected_error"), REFUSALS.values(), ids=REFUSALS)
async def test_refused_upload_leaves_no_file(app, member, build_content, expected_error):
    response = await member.put("/me/avatar", files=build_upload(build_content()))

    assert get_error(response) == expected_error
    assert list_media_files(app) == []


async def test_unauthenticated_upload_is_refused_unread(anonymous_client):
    upload = EndlessUpload()

    response = await anonymous_client.put("/me/avatar", content=upload, headers=MULTIPART_HEADERS)

    assert (response.status_code, upload.was_read) == (401, False)


async def test_upload_that_declares_too_many_bytes_is_refused_unread(member):
    upload = EndlessUpload()
    headers = MULTIPART_HEADERS | {"Content-Length": str(MAX_UPLOAD_BYTES + 1)}

    response = await member.put("/me/avatar", content=upload, headers=headers)

    assert (response.status_code, upload.was_read) == (413, False)


async def test_endless_upload_is_refused_at_the_limit(member):
    response = await member.put("/me/avatar", content=EndlessUpload(), headers=MULTIPART_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


async def test_json_route_beside_an_upload_keeps_the_default_limit(member):
    assert get_error(await member.patch("/me", json={"name": "a" * MAX_BODY_BYTES})) == (413, "payload_too_large")


async def test_rollback_removes_new_files_and_keeps_deleted_ones(app, database):
    settings = app.state.settings
    async with database.begin_transaction() as session:
        image = await store_image(session, settings, BytesIO(encode_test_image()))
    committed_files = list_media_files(app)

    async def replace_image_and_fail():
        async with database.begin_transaction() as session:
            await store_image(session, settings, BytesIO(encode_test_image()))
            delete_image(session, settings, image.id)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await replace_image_and_fail()

    assert list_media_files(app) == committed_files


async def test_commit_with_an_unknown_outcome_keeps_new_files(app, database):
    def raise_connection_error(_session):
        raise ConnectionResetError

    async def store_image_and_lose_commit_response():
        async with database.begin_transaction() as session:
            event.listen(session.sync_session, "after_commit", raise_connection_error)
            await store_image(session, app.state.settings, BytesIO(encode_test_image()))

    with pytest.raises(ConnectionResetError):
        await store_image_and_lose_commit_response()

    assert len(list_media_files(app)) == len(ImageSize)


async def test_malformed_multipart_body_is_invalid_input(member):
    response = await member.put("/me/avatar", content=b"not multipart", headers=MULTIPART_HEADERS)

    assert get_error(response) == (422, "invalid_input")


async def test_uploads_that_wait_for_the_encoder_leave_database_connections_free(member, monkeypatch):
    encoding_started, encoding_allowed = threading.Event(), threading.Event()

    def encode_when_allowed(file):
        encoding_started.set()
        encoding_allowed.wait()
        return encode_image(file)

    monkeypatch.setattr("topset.images.service.encode_image", encode_when_allowed)
    uploads = asyncio.gather(*(create_photo(member) for _ in range(UPLOAD_COUNT_ABOVE_POOL_SIZE)))
    try:
        await asyncio.to_thread(encoding_started.wait, TIMEOUT_SECONDS)
        response = await member.get("/me")
    finally:
        encoding_allowed.set()

    assert response.status_code == 200
    assert len(await uploads) == UPLOAD_COUNT_ABOVE_POOL_SIZE
