import asyncio

from test.api_client import get_error
from test.factories.images import build_upload, list_media_files, upload_avatar
from topset.profile.avatars import build_avatar_url, parse_image_id


async def test_replaced_avatar_is_deleted(app, member):
    earlier_url = await upload_avatar(member)

    await upload_avatar(member)

    assert get_error(await member.get(earlier_url)) == (404, "not_found")
    assert len(list_media_files(app)) == 2


async def test_concurrent_uploads_leave_only_the_current_avatar(app, member):
    await asyncio.gather(*(upload_avatar(member) for _ in range(5)))

    image_id = parse_image_id((await member.get_json("/me"))["avatarUrl"])
    assert [path.name for path in list_media_files(app)] == [f"{image_id}-full.jpg", f"{image_id}-thumbnail.jpg"]


async def test_removed_avatar_leaves_no_file(app, member):
    await upload_avatar(member)

    await member.delete("/me/avatar")

    assert (await member.get_json("/me"))["avatarUrl"] is None
    assert list_media_files(app) == []


async def test_refused_upload_keeps_the_current_avatar(member):
    url = await upload_avatar(member)

    await member.put("/me/avatar", files=build_upload(b"not an image"))

    assert (await member.get(url)).status_code == 200


async def test_avatar_route_serves_no_other_image(member, create_client):
    other_image_id = parse_image_id(await upload_avatar(await create_client()))

    assert get_error(await member.get(build_avatar_url(member.user.id, other_image_id))) == (404, "not_found")
