from test.factories.chat import get_send_error, send_message, upload_chat_image
from test.factories.images import list_media_files
from test.factories.jobs import run_all_jobs
from topset.chat.jobs import UNATTACHED_IMAGE_LIFETIME


async def test_recipient_gets_an_image_only_once_it_is_sent(member_socket, member, coach, thread_id):
    path = await upload_chat_image(member, thread_id)
    assert (await coach.get(path)).status_code == 404

    await send_message(member_socket, thread_id, text=None, imagePath=path)

    assert (await coach.get(path)).headers["content-type"] == "image/jpeg"


async def test_image_of_another_user_is_refused(member_socket, coach, thread_id):
    error = await get_send_error(member_socket, thread_id, imagePath=await upload_chat_image(coach, thread_id))

    assert error["fieldErrors"][0]["field"] == "imagePath"


async def test_image_of_another_thread_is_refused(coach_socket, coach, thread_id, other_thread_id):
    error = await get_send_error(coach_socket, thread_id, imagePath=await upload_chat_image(coach, other_thread_id))

    assert error["fieldErrors"][0]["field"] == "imagePath"


async def test_image_is_served_only_through_its_own_thread(coach_socket, member, coach, thread_id, other_thread_id):
    path = await upload_chat_image(coach, other_thread_id)
    await send_message(coach_socket, other_thread_id, imagePath=path)

    assert (await member.get(path.replace(other_thread_id, thread_id))).status_code == 404


async def test_job_deletes_only_expired_unattached_images(app, clock, member_socket, member, thread_id):
    attached_path = await upload_chat_image(member, thread_id)
    await send_message(member_socket, thread_id, imagePath=attached_path)
    await upload_chat_image(member, thread_id)
    clock.advance_time(UNATTACHED_IMAGE_LIFETIME)
    recent_path = await upload_chat_image(member, thread_id)

    await run_all_jobs(app)

    remaining_ids = {file.name.rpartition("-")[0] for file in list_media_files(app)}
    assert remaining_ids == {path.rpartition("/")[2] for path in (attached_path, recent_path)}
