from contextlib import suppress
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from test.factories.jobs import run_all_jobs
from topset.core.context import open_transaction_context
from topset.core.jobs import JOB_INTERVAL_SECONDS, run_job
from topset.core.push import PushPayload
from topset.notifications.gateway import CHANGED_EVENT, DEFAULT_LIFETIME, DUE_EVENT
from topset.notifications.jobs import emit_due_notifications
from topset.notifications.models import Notification, PushToken

PAYLOAD = PushPayload("Push day", "Starts in 15 minutes", "topset://train")
REMINDER_DELAY = timedelta(minutes=5)


@pytest.fixture
async def socket(connect_socket, member):
    return await connect_socket(member.user)


async def send_notification(app, *users):
    async with open_transaction_context(app) as context:
        return await context.gateways.push.send_notification(context.session, [user.id for user in users], PAYLOAD)


async def schedule_reminder(app, user, payload=PAYLOAD):
    async with open_transaction_context(app) as context:
        due_at = context.now + REMINDER_DELAY
        return await context.gateways.push.schedule_notification(context.session, user.id, due_at, payload)


async def run_job_intervals(app, interval_count):
    for _ in range(interval_count):
        app.state.gateways.clock.advance_time(timedelta(seconds=JOB_INTERVAL_SECONDS))
        await run_job(app, emit_due_notifications)


async def test_sent_notification_is_emitted_at_once(app, socket, member):
    await send_notification(app, member.user)

    assert [item["url"] for item in await socket.drain_events(DUE_EVENT)] == [PAYLOAD.url]


async def test_rollback_discards_the_notification(app, database, socket, member):
    with suppress(RuntimeError):
        async with database.begin_transaction() as session:
            await app.state.gateways.push.send_notification(session, [member.user.id], PAYLOAD)
            raise RuntimeError("Caller failed")

    assert await socket.drain_events(DUE_EVENT) == []
    assert await member.list_items("/notifications") == []


async def test_scheduled_notification_is_emitted_only_when_due(app, clock, socket, member):
    await schedule_reminder(app, member.user)
    await run_all_jobs(app)
    assert await socket.drain_events(DUE_EVENT) == []

    clock.advance_time(REMINDER_DELAY)
    await run_all_jobs(app)

    assert len(await socket.drain_events(DUE_EVENT)) == 1


async def test_cancelled_notification_is_never_emitted(app, database, clock, socket, member):
    notification_id = await schedule_reminder(app, member.user)
    async with database.begin_transaction() as session:
        await app.state.gateways.push.cancel_notification(session, notification_id)

    clock.advance_time(REMINDER_DELAY)
    await run_all_jobs(app)

    assert await socket.drain_events(DUE_EVENT) == []


async def test_scheduling_tells_the_phone_to_sync(app, socket, member):
    notification_id = await schedule_reminder(app, member.user)

    assert await socket.drain_events(CHANGED_EVENT) == [{"id": str(notification_id)}]


async def test_expired_notification_is_neither_emitted_nor_listed(app, clock, socket, member):
    await schedule_reminder(app, member.user, replace(PAYLOAD, expires_at=clock.get_time() + REMINDER_DELAY))

    clock.advance_time(REMINDER_DELAY)
    await run_job_intervals(app, 1)

    assert await socket.drain_events(DUE_EVENT) == []
    assert await member.list_items("/notifications") == []


async def test_unacknowledged_emit_is_retried_three_times_and_then_logged(app, socket, member, caplog):
    notification_id = await send_notification(app, member.user)

    await run_job_intervals(app, 6)

    assert len(await socket.drain_events(DUE_EVENT)) == 4
    assert caplog.text.count(f"did not acknowledge notification {notification_id} after 3 retries") == 1


async def test_acknowledgement_stops_the_retries(app, socket, member):
    notification_id = await send_notification(app, member.user)

    await member.post(f"/notifications/{notification_id}/acknowledge")
    await run_job_intervals(app, 2)

    assert len(await socket.drain_events(DUE_EVENT)) == 1


async def test_acknowledgement_affects_only_its_sender(app, member, coach):
    notification_id = await send_notification(app, member.user, coach.user)

    await coach.post(f"/notifications/{notification_id}/acknowledge")

    assert await coach.list_items("/notifications") == []
    assert len(await member.list_items("/notifications")) == 1


async def test_notification_waits_for_a_disconnected_phone_without_a_log_entry(app, member, caplog):
    await send_notification(app, member.user)

    await run_job_intervals(app, 6)

    assert len(await member.list_items("/notifications")) == 1
    assert "did not acknowledge" not in caplog.text


async def test_concurrent_job_runners_emit_a_notification_once(app, clock, socket, member):
    await schedule_reminder(app, member.user)
    clock.advance_time(REMINDER_DELAY)

    async with open_transaction_context(app) as uncommitted_context:
        await emit_due_notifications(uncommitted_context)
        await run_job(app, emit_due_notifications)

    assert len(await socket.drain_events(DUE_EVENT)) == 1


async def test_list_has_due_notifications_before_upcoming_ones(app, member):
    await schedule_reminder(app, member.user)
    await send_notification(app, member.user)

    assert [item["isDue"] for item in await member.list_items("/notifications")] == [True, False]


async def test_pruning_deletes_only_expired_notifications(app, database, clock, member):
    await send_notification(app, member.user)
    clock.advance_time(DEFAULT_LIFETIME)
    recent_id = await send_notification(app, member.user)

    await run_all_jobs(app)

    async with database.begin_transaction() as session:
        assert list(await session.exec(select(Notification.id))) == [recent_id]


async def test_push_token_belongs_to_the_user_who_registered_it_last(database, member, coach):
    for client in (member, coach):
        await client.post("/push-tokens", json={"token": "installation-1", "platform": "ios"})

    async with database.begin_transaction() as session:
        assert list(await session.exec(select(PushToken.user_id))) == [coach.user.id]
