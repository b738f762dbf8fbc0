from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.fake_push import FakePushGateway
from test.factories.announcements import create_announcement
from topset.core.push import PushPayload

PAYLOAD = PushPayload("Push day", "Starts soon", "topset://train")
DELAY = timedelta(minutes=5)


@pytest.fixture
def push(clock):
    return FakePushGateway(clock)


@pytest.fixture
async def notification_id(push, clock):
    return await push.schedule_notification(None, uuid4(), clock.get_time() + DELAY, PAYLOAD)


def test_notification_fires_when_the_clock_reaches_its_due_time(push, clock, notification_id):
    assert push.list_fired_notifications() == []

    clock.advance_time(DELAY)

    assert push.list_fired_notifications() == [push.notifications[notification_id]]


async def test_cancelled_notification_does_not_fire(push, clock, notification_id):
    await push.cancel_notification(None, notification_id)
    clock.advance_time(DELAY)

    assert push.list_fired_notifications() == []


async def test_fake_can_replace_the_real_gateway(app, push, staff, member):
    app.state.gateways = replace(app.state.gateways, push=push)

    await create_announcement(staff, sendPush=True)

    assert [item.user_ids for item in push.list_fired_notifications()] == [[member.user.id]]
