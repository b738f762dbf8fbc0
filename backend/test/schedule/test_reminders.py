from contextlib import aclosing
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from dev.fake_push import FakePushGateway
from test.api_client import ApiClient
from test.app import create_test_app
from test.factories.coaching import schedule_workout
from topset.core.context import open_transaction_context
from topset.core.jobs import run_job
from topset.notifications.gateway import DUE_EVENT
from topset.notifications.jobs import emit_due_notifications


async def list_due_flags(member):
    return [item["isDue"] for item in await member.list_items("/notifications")]


async def test_reminder_is_due_at_the_start_minus_its_offset(clock, member):
    await schedule_workout(member)
    assert await list_due_flags(member) == [False]

    clock.advance_time(timedelta(minutes=5))

    assert await list_due_flags(member) == [True]


async def test_offset_is_exact_across_the_berlin_clock_change(clock, member):
    clock.set_time(datetime(2027, 10, 20, tzinfo=UTC))

    await schedule_workout(member, startsAt="2027-10-31T09:00:00+01:00", reminderMinutes=1440)

    [reminder] = await member.list_items("/notifications")
    assert (reminder["dueAt"], reminder["body"]) == ("2027-10-30T08:00:00Z", "Your workout starts Sunday at 09:00.")


async def test_edit_cancels_the_reminder_and_schedules_another(app, clock, member):
    push = FakePushGateway(clock)
    app.state.gateways = replace(app.state.gateways, push=push)
    workout = await schedule_workout(member)

    await member.patch(f"/schedule/{workout['id']}", json={"reminderMinutes": 5})

    first, second = push.notifications.values()
    assert (first.is_cancelled, second.is_cancelled) == (True, False)
    assert second.due_at - first.due_at == timedelta(minutes=10)


async def test_cancelled_workout_has_no_reminder_even_after_an_edit(member):
    workout = await schedule_workout(member)

    await member.patch(f"/schedule/{workout['id']}", json={"status": "cancelled"})
    await member.patch(f"/schedule/{workout['id']}", json={"title": "Renamed"})

    assert await list_due_flags(member) == []


async def test_deleted_workout_has_no_reminder(member):
    workout = await schedule_workout(member)

    await member.delete(f"/schedule/{workout['id']}")

    assert await list_due_flags(member) == []


async def test_late_reminder_is_due_at_once_before_the_start(member):
    await schedule_workout(member, reminderMinutes=60)

    assert await list_due_flags(member) == [True]


async def test_workout_in_the_past_gets_no_reminder(member):
    await schedule_workout(member, delay=-timedelta(seconds=1), reminderMinutes=0)

    assert await list_due_flags(member) == []


async def test_undelivered_reminder_expires_at_the_start(clock, member):
    await schedule_workout(member)

    clock.advance_time(timedelta(minutes=20))

    assert await list_due_flags(member) == []


async def test_reminder_of_zero_minutes_is_due_at_the_start(clock, member):
    await schedule_workout(member, reminderMinutes=0)

    clock.advance_time(timedelta(minutes=20))

    assert await list_due_flags(member) == [True]


async def test_reminder_survives_a_server_restart(database_url, tmp_path, member):
    await schedule_workout(member)

    restarted_app = create_test_app(database_url, tmp_path)
    restarted_app.state.gateways.clock.advance_time(timedelta(minutes=5))

    async with aclosing(restarted_app.state.database):
        assert await list_due_flags(ApiClient(restarted_app, member.user)) == [True]


async def test_two_job_runners_deliver_each_reminder_once(app, clock, member, connect_socket):
    socket = await connect_socket(member.user)
    for title in ("Leg day", "Push day"):
        await schedule_workout(member, title=title)
    clock.advance_time(timedelta(minutes=5))

    async with open_transaction_context(app) as first_runner:
        await emit_due_notifications(first_runner)
        await run_job(app, emit_due_notifications)

    assert sorted(event["title"] for event in await socket.drain_events(DUE_EVENT)) == ["Leg day", "Push day"]
