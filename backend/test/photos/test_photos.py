from io import BytesIO

import pytest
from PIL import ExifTags, Image

from test.api_client import get_error, get_invalid_fields
from test.factories.images import build_upload, encode_test_image, list_media_files
from test.factories.progress import create_photo
from test.factories.workouts import build_timestamp


async def test_photos_are_listed_newest_first(member):
    await create_photo(member, pose="side", takenAt=build_timestamp(1))
    await create_photo(member, pose="back", takenAt=build_timestamp(0))

    assert [photo["pose"] for photo in await member.list_items("/photos")] == ["side", "back"]


async def test_photo_is_served_upright_without_metadata(member):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = await create_photo(member, encode_test_image(Image.new("RGB", (400, 300)), exif=exif))

    image = Image.open(BytesIO((await member.get(photo["url"])).content))

    assert (image.size, dict(image.getexif())) == ((300, 400), {})


@pytest.mark.parametrize("fields", [{"pose": "seated"}, {"takenAt": "2199-01-01T00:00:00Z"}])
async def test_invalid_field_stores_no_file(app, member, fields):
    response = await member.post("/photos", files=build_upload(), data={"pose": "front"} | fields)

    assert get_invalid_fields(response) == list(fields)
    assert list_media_files(app) == []


async def test_edit_changes_only_given_fields(member):
    photo = await create_photo(member)

    await member.patch(f"/photos/{photo['id']}", json={"pose": "back"})

    assert await member.list_items("/photos") == [photo | {"pose": "back"}]


async def test_deletion_removes_stored_files(app, member):
    photo = await create_photo(member)

    await member.delete(f"/photos/{photo['id']}")

    assert list_media_files(app) == []
    assert get_error(await member.get(photo["url"])) == (404, "not_found")
